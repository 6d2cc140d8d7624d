import { formatUsd, parseCents, sumBy } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ListScreen } from '@/components/ui/paged-list';
import { useConfirmation } from '@/hooks/use-confirmation';
import { usePayouts } from '@/hooks/use-payouts';
import { CancelPayoutSheet } from './cancel-payout-sheet';
import { ReleaseSheet, TakeOverSheet } from './claim-sheets';
import { MarkSentSheet } from './mark-sent-sheet';
import { PayoutCard, type PayoutAction } from './payout-card';

const SHEETS = {
  markSent: MarkSentSheet,
  release: ReleaseSheet,
  cancel: CancelPayoutSheet,
  takeOver: TakeOverSheet,
};

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePayouts();
  const [action, setAction] = useState<PayoutAction | null>(null);
  const [outcome, setOutcome] = useConfirmation();
  const ActionSheet = action && SHEETS[action.kind];
  // An open sheet keeps the claim that it warns about, but loses the account on a take-over.
  const account =
    query.data?.find(({ loanId }) => loanId === action?.payout.loanId)?.account ?? null;
  const suffix = query.hasNextPage ? '+' : '';
  const figures = query.data && [
    { label: t('payouts.waiting'), value: query.data.length + suffix },
    {
      label: t('payouts.toSend'),
      value: formatUsd(sumBy(query.data, ({ principal }) => parseCents(principal))) + suffix,
    },
  ];
  return (
    <>
      <ListScreen
        header={{ title: t('payouts.title'), subtitle: t('payouts.subtitle'), figures }}
        query={query}
        getKey={({ loanId }) => loanId}
        renderItem={(payout) => <PayoutCard payout={payout} onAction={setAction} />}
        empty={{
          icon: 'outbox',
          title: t('payouts.emptyTitle'),
          message: t('payouts.emptyMessage'),
        }}
        footer={outcome !== null && <Banner tone="success" message={outcome} />}
      />
      {ActionSheet && (
        <ActionSheet
          payout={{ ...action.payout, account }}
          onDone={(message) => {
            setOutcome(message);
            setAction(null);
          }}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
