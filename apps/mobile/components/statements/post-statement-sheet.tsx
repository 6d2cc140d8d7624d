import type { StatementReport } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface PostStatementSheetProps {
  totals: StatementReport['totals'];
  command: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
}

export function PostStatementSheet({
  totals: { matched, unmatched },
  ...sheet
}: PostStatementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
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
      <Text>{t('statements.confirm.message')}</Text>
    </ConfirmSheet>
  );
}
