import { formatNineDigits, type Payout } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { useFormat } from '@/hooks/use-format';

export interface PayoutSheetProps {
  payout: Payout;
  /** Receives a confirmation when the payout has left the list. */
  onDone: (outcome: string) => void;
  onClose: () => void;
}

/** Restates a payout in a sheet. */
export function PayoutSummary({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <Column gap="sm">
      <DetailRow label={t('payouts.borrower')} value={payout.borrowerName} />
      {payout.account && (
        <DetailRow
          label={t('common.profile.abaAccountNo')}
          value={formatNineDigits(payout.account.abaAccountNo)}
        />
      )}
      <DetailRow label={t('common.terms.amount')} value={formatAmount(payout.principal)} isTotal />
    </Column>
  );
}
