import { formatPhone, type BorrowerContact } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Row } from '@/components/ui/layout';

export function BorrowerContactCard({
  borrower,
  applicationId,
}: {
  borrower: BorrowerContact;
  applicationId: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={borrower.fullName}>
      <DetailRow label={t('common.terms.phone')} value={formatPhone(borrower.phone)} />
      <Row wrap>
        <Button
          fill
          variant="secondary"
          icon="person"
          label={t('corrections.openBorrower')}
          onPress={() => router.navigate(`/staff/borrowers/${borrower.id}`)}
        />
        <Button
          fill
          variant="secondary"
          icon="fact-check"
          label={t('corrections.openApplication')}
          onPress={() => router.navigate(`/staff/applications/${applicationId}`)}
        />
      </Row>
    </Card>
  );
}
