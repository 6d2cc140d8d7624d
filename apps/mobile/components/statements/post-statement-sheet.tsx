import type { StatementReport } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { NonUsdNotice } from './report-notices';

interface PostStatementSheetProps {
  report: StatementReport;
  command: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
}

export function PostStatementSheet({ report, ...sheet }: PostStatementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { matched, unmatched } = report.totals;
  return (
    <ConfirmSheet
      {...sheet}
      title={t('statements.confirm.title')}
      confirmLabel={t('statements.confirm.action')}
    >
      <Card>
        <DetailRow
          isTotal
          label={t('statements.confirm.payments', { count: matched.count })}
          value={formatAmount(matched.amount)}
        />
        <DetailRow
          label={t('statements.confirm.receipts', { count: unmatched.count })}
          value={formatAmount(unmatched.amount)}
        />
      </Card>
      <NonUsdNotice report={report} />
      <Text>{t('statements.confirm.message')}</Text>
    </ConfirmSheet>
  );
}
