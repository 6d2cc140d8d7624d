import type { TrialBalance } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { AccountLines } from './account-lines';

export function TrialBalanceCard({ trialBalance }: { trialBalance: TrialBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { date, lines, totalDebit, totalCredit } = trialBalance;
  const isBalanced = totalDebit === totalCredit;
  return (
    <Card title={t('books.trialBalance')}>
      <Row wrap justify="space-between">
        <Text color="muted">{formatDate(date)}</Text>
        <StatusPill
          tone={isBalanced ? 'success' : 'danger'}
          label={t(isBalanced ? 'books.balanced' : 'books.unbalanced')}
        />
      </Row>
      <AccountLines lines={lines} totals={{ debit: totalDebit, credit: totalCredit }} />
    </Card>
  );
}
