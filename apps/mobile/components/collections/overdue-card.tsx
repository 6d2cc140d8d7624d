import type { OverdueLoan } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { WrappingColumns } from '@/components/ui/wrapping-columns';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/store/session';
import { ContactEntry } from './contact-entry';
import { OverdueSummary } from './overdue-summary';

const MIN_COLUMN_WIDTH = 320;

export interface SheetSelection {
  sheet: 'call' | 'text' | 'log';
  loan: OverdueLoan;
}

interface OverdueCardProps {
  loan: OverdueLoan;
  onOpenSheet: (selection: SheetSelection) => void;
}

function BlockNotice({ loan }: { loan: OverdueLoan }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (loan.isBorrowerDeleted)
    return <Banner tone="neutral" message={t('collections.borrowerDeleted')} />;
  if (!loan.contactBlock) return null;
  return (
    <Banner
      tone="neutral"
      icon="schedule"
      title={t(`collections.blocks.${loan.contactBlock.reason}`)}
      message={t('collections.allowedAt', { time: formatDateTime(loan.contactBlock.allowedAt) })}
    />
  );
}

function ContactActions({ loan, onOpenSheet }: OverdueCardProps): ReactNode {
  const { t } = useTranslation();
  const isOfficer = useSession((state) => state.user?.role === 'officer');
  const isBlocked = loan.contactBlock !== null || loan.isBorrowerDeleted;
  return (
    <Column gap="xs">
      <Row wrap align="stretch">
        <Button
          fill
          icon="call"
          label={t('collections.call')}
          onPress={() => onOpenSheet({ sheet: 'call', loan })}
          disabled={isBlocked}
          needsConnection
        />
        <Button
          fill
          variant="secondary"
          icon="sms"
          label={t('collections.sendText')}
          onPress={() => onOpenSheet({ sheet: 'text', loan })}
          disabled={isBlocked}
          needsConnection
        />
      </Row>
      <Row wrap align="stretch">
        <Button
          fill
          variant="text"
          label={t('collections.log')}
          onPress={() => onOpenSheet({ sheet: 'log', loan })}
        />
        {isOfficer && (
          <Button
            fill
            variant="text"
            label={t('collections.openLoan')}
            onPress={() => router.navigate(`/staff/loans/${loan.id}`)}
          />
        )}
      </Row>
    </Column>
  );
}

export const OverdueCard = memo(function OverdueCard({
  loan,
  onOpenSheet,
}: OverdueCardProps): ReactNode {
  return (
    <Card>
      <WrappingColumns
        minColumnWidth={MIN_COLUMN_WIDTH}
        left={<OverdueSummary loan={loan} />}
        right={
          <Column gap="sm">
            {loan.lastContact && <ContactEntry contact={loan.lastContact} />}
            <BlockNotice loan={loan} />
            <ContactActions loan={loan} onOpenSheet={onOpenSheet} />
          </Column>
        }
      />
    </Card>
  );
});
