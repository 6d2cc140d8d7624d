import type { SignedAgreement } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Divider } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLoanAgreement, useSaveAgreementPdf } from '@/hooks/use-agreement';
import { useFormat } from '@/hooks/use-format';
import { goBack } from '@/lib/navigation';
import { AgreementText } from './agreement-text';

function SavePdfButton({ agreement }: { agreement: SignedAgreement }): ReactNode {
  const { t } = useTranslation();
  const { mutate: savePdf, isPending, isError } = useSaveAgreementPdf();
  return (
    <>
      {isError && <Banner tone="danger" message={t('offer.agreement.saveFailed')} />}
      <Button
        icon="picture-as-pdf"
        label={t('offer.agreement.savePdf')}
        onPress={() => savePdf(agreement)}
        isPending={isPending}
      />
    </>
  );
}

function SignedAgreementView({ agreement }: { agreement: SignedAgreement }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <>
      <Card title={t('offer.agreement.signature')}>
        <DetailRow label={t('offer.agreement.signedBy')} value={agreement.signedName} />
        <DetailRow
          label={t('offer.agreement.signedAt')}
          value={formatDateTime(agreement.signedAt)}
        />
        <DetailRow label={t('common.terms.reference')} value={agreement.paymentRef} />
      </Card>
      <Card>
        <AgreementText text={agreement.text} />
        <Divider />
        <Column gap="none">
          <Text variant="badge" color="muted">
            {t('offer.agreement.checksum')}
          </Text>
          <Text variant="caption" color="muted" selectable>
            {agreement.sha256}
          </Text>
        </Column>
      </Card>
    </>
  );
}

export function AgreementScreen({ loanId }: { loanId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLoanAgreement(loanId);
  return (
    <Screen
      title={t('offer.agreement.title')}
      subtitle={t('offer.agreement.subtitle')}
      onBack={goBack}
      footer={query.data && <SavePdfButton agreement={query.data} />}
    >
      <QueryView query={query}>
        {(agreement) => <SignedAgreementView agreement={agreement} />}
      </QueryView>
    </Screen>
  );
}
