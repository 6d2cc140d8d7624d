import { RECEIPT_STATUSES, type ReceiptStatus } from '@ponleu/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useIsWide } from '@/hooks/use-is-wide';
import { useReceipts } from '@/hooks/use-receipts';
import { goBack } from '@/lib/navigation';
import { AssignReceiptSheet } from './assign-receipt-sheet';
import { DismissReceiptSheet } from './dismiss-receipt-sheet';
import { ReceiptCard, type ReceiptAction } from './receipt-card';

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [status, setStatus] = useState<ReceiptStatus>('unmatched');
  // The sheets are outside the list, so that a refetch cannot unmount one that is open.
  const [action, setAction] = useState<ReceiptAction | null>(null);
  const [completedKind, setCompletedKind] = useState<ReceiptAction['kind'] | null>(null);
  const receipts = useReceipts(status);
  useFocusEffect(useCallback(() => () => setCompletedKind(null), []));
  const openSheet = useCallback((selected: ReceiptAction): void => {
    setCompletedKind(null);
    setAction(selected);
  }, []);
  const closeSheet = (kind: ReceiptAction['kind'] | null): void => {
    setCompletedKind(kind);
    setAction(null);
  };

  return (
    <>
      <ListScreen
        header={{
          title: t('statements.receipts.title'),
          subtitle: t('statements.receipts.subtitle'),
          onBack: isWide ? undefined : goBack,
        }}
        query={receipts}
        getKey={(receipt) => receipt.id}
        renderItem={(receipt) => <ReceiptCard receipt={receipt} onAction={openSheet} />}
        empty={{
          icon: 'task-alt',
          title: t(`statements.receipts.emptyTitles.${status}`),
          message: t(`statements.receipts.emptyMessages.${status}`),
        }}
      >
        {completedKind && <Banner tone="success" message={t(`statements.${completedKind}.done`)} />}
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
          onAssigned={() => closeSheet(action.kind)}
          onClose={() => closeSheet(null)}
        />
      )}
      {action?.kind === 'dismiss' && (
        <DismissReceiptSheet
          receipt={action.receipt}
          onDismissed={() => closeSheet(action.kind)}
          onClose={() => closeSheet(null)}
        />
      )}
    </>
  );
}
