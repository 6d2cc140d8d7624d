import type { Adjustment, Loan, Payment } from '@ponleu/contract';
import type { IsoDate } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Divider, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { AllocationRows } from './allocation-rows';

export type LoanEntry = Payment | Adjustment;

function getEntryDate(entry: LoanEntry): IsoDate {
  return 'kind' in entry ? entry.effectiveOn : entry.receivedOn;
}

function compareNewestFirst(left: LoanEntry, right: LoanEntry): number {
  return (
    getEntryDate(right).localeCompare(getEntryDate(left)) ||
    right.recordedAt.localeCompare(left.recordedAt)
  );
}

function EntryReceipt({ entry }: { entry: LoanEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDateTime } = useFormat();
  const isAdjustment = 'kind' in entry;
  return (
    <Column gap="xs">
      <DetailRow
        isTotal
        label={t(`loan.entryKinds.${isAdjustment ? entry.kind : 'payment'}`)}
        value={formatAmount(entry.amount)}
      />
      <Row wrap justify="space-between">
        <Text variant="small" color="muted">
          {formatDate(getEntryDate(entry))}
        </Text>
        {entry.bankTxnId !== null && (
          <Text variant="small" color="muted" selectable>
            {entry.bankTxnId}
          </Text>
        )}
      </Row>
      {!isAdjustment && <AllocationRows allocation={entry.allocation} />}
      {isAdjustment && !entry.reversedAt && entry.appliedAmount !== entry.amount && (
        <Text variant="small" color="muted">
          {t('loan.waiverReduced', { amount: formatAmount(entry.appliedAmount) })}
        </Text>
      )}
      {entry.reversedAt !== null && (
        <Row>
          <StatusPill
            tone="warning"
            label={t('loan.reversedAt', { date: formatDateTime(entry.reversedAt) })}
          />
        </Row>
      )}
    </Column>
  );
}

interface EntriesCardProps {
  loan: Loan;
  /** Draws an action below each entry that is not reversed. */
  renderAction?: (entry: LoanEntry) => ReactNode;
}

/** A receipt for each payment, waiver and refund, newest first. */
export function EntriesCard({ loan, renderAction }: EntriesCardProps): ReactNode {
  const { t } = useTranslation();
  // Reversed first, because the payments of one statement have the same recordedAt.
  const entries = [...loan.payments, ...loan.adjustments].reverse().sort(compareNewestFirst);
  if (loan.disbursedAt === null && entries.length === 0) return null;
  return (
    <Card title={t('loan.payments')}>
      {entries.length === 0 && <Text color="muted">{t('loan.noPayments')}</Text>}
      {entries.map((entry) => (
        <Column key={entry.id} gap="sm">
          <Divider />
          <EntryReceipt entry={entry} />
          {entry.reversedAt === null && renderAction?.(entry)}
        </Column>
      ))}
    </Card>
  );
}
