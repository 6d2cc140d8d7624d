import { RECEIPT_STATUSES, type ReceiptStatus } from '@ponleu/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useReceipts } from '@/hooks/use-receipts';
import { AssignReceiptSheet } from './assign-receipt-sheet';
import { DismissReceiptSheet } from './dismiss-receipt-sheet';
import { ReceiptCard, type ReceiptAction } from './receipt-card';

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation();
  const onBack = useBackToMore();
  const [status, setStatus] = useState<ReceiptStatus>('unmatched');
  // The sheets are outside the list, so that a refetch cannot unmount one that is open.
  const [action, setAction] = useState<ReceiptAction | null>(null);
  const [outcome, setOutcome] = useConfirmation();
  const receipts = useReceipts(status);

  const openSheet = useCallback(
    (selected: ReceiptAction): void => {
      setOutcome(null);
      setAction(selected);
    },
    [setOutcome],
  );
  const closeSheet = (message: string | null): void => {
    setOutcome(message);
    setAction(null);
  };

  return (
    <>
      <ListScreen
        header={{
          title: t('statements.receipts.title'),
          subtitle: t('statements.receipts.subtitle'),
          onBack,
        }}
        query={receipts}
        getKey={(receipt) => receipt.id}
        renderItem={(receipt) => <ReceiptCard receipt={receipt} onAction={openSheet} />}
        empty={{
          icon: 'task-alt',
          title: t(`statements.receipts.emptyTitles.${status}`),
          message: t(`statements.receipts.emptyMessages.${status}`),
        }}
        footer={outcome !== null && <Banner tone="success" message={outcome} />}
      >
        <SegmentedTabs
          value={status}
          onChange={setStatus}
          options={RECEIPT_STATUSES.map((value) => ({
            value,
            label: t(`statements.receipts.tabs.${value}`),
          }))}
        />
      </ListScreen>
      {action?.kind === 'assign' && (
        <AssignReceiptSheet
          receipt={action.receipt}
          initialPaymentRef={action.paymentRef}
          onAssigned={() => closeSheet(t('statements.assign.done'))}
          onClose={() => closeSheet(null)}
        />
      )}
      {action?.kind === 'dismiss' && (
        <DismissReceiptSheet
          receipt={action.receipt}
          onDismissed={() => closeSheet(t('statements.dismiss.done'))}
          onClose={() => closeSheet(null)}
        />
      )}
    </>
  );
}
