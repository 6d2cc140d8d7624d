import { hasConflict, type StatementRow } from '@ponleu/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { CreditHeading } from './credit-heading';

export const StatementRowCard = memo(function StatementRowCard({
  row,
}: {
  row: StatementRow;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const line = t('statements.report.line', { line: row.line });
  const date = row.receivedOn === null ? t('statements.noDate') : formatDate(row.receivedOn);
  const title = [row.senderName, row.paymentRef].filter(Boolean).join(' · ');
  const needsAttention = row.outcome === 'unmatched' || hasConflict(row);
  return (
    <Card>
      <Column gap="xs">
        <CreditHeading
          title={title || t('statements.receipts.unknownSender')}
          credit={row}
          facts={[line, date, row.bankTxnId]}
        />
        {row.explanation !== null && (
          <Text variant="small" color={needsAttention ? 'warning' : 'muted'}>
            {row.explanation}
          </Text>
        )}
      </Column>
    </Card>
  );
});
