import type { ListedNotice } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useNotices } from '@/hooks/use-notices';
import { useRecentPayments, type PaymentBody } from '@/hooks/use-payments';
import { DismissNoticeSheet } from './dismiss-notice-sheet';
import { NoticeCard } from './notice-card';
import { PaymentCard } from './payment-card';
import { PaymentFormSheet } from './payment-form-sheet';

const VIEWS = ['recent', 'notices'] as const;

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('recent');
  const [formValues, setFormValues] = useState<Partial<PaymentBody> | null>(null);
  const [noticeToDismiss, setNoticeToDismiss] = useState<ListedNotice | null>(null);
  const [outcome, setOutcome] = useConfirmation();
  const payments = useRecentPayments();
  const notices = useNotices();

  const closeForm = (message: string | null): void => {
    setFormValues(null);
    setOutcome(message);
  };

  const sharedProps = {
    header: {
      title: t('payments.title'),
      subtitle: t('payments.subtitle'),
      figures: notices.data && [
        {
          label: t('payments.notices.figure'),
          value: `${notices.data.length}${notices.hasNextPage ? '+' : ''}`,
        },
      ],
    },
    getKey: ({ id }: { id: string }): string => id,
    empty: {
      icon: 'receipt-long' as const,
      title: t(`payments.${view}.emptyTitle`),
      message: t(`payments.${view}.emptyMessage`),
    },
    footer: outcome !== null && !formValues && <Banner tone="success" message={outcome} />,
    children: (
      <>
        <Button icon="add" label={t('payments.record')} onPress={() => setFormValues({})} />
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`payments.${value}.tab`) }))}
          value={view}
          onChange={setView}
        />
      </>
    ),
  };
  return (
    <>
      {view === 'recent' ? (
        <ListScreen
          {...sharedProps}
          query={payments}
          renderItem={(payment) => <PaymentCard payment={payment} />}
        />
      ) : (
        <ListScreen
          {...sharedProps}
          query={notices}
          renderItem={(notice) => (
            <NoticeCard notice={notice} onRecord={setFormValues} onDismiss={setNoticeToDismiss} />
          )}
        />
      )}
      {formValues && (
        <PaymentFormSheet
          initialValues={formValues}
          onRecorded={() => closeForm(t('payments.recorded'))}
          onClose={() => closeForm(null)}
        />
      )}
      {noticeToDismiss && (
        <DismissNoticeSheet notice={noticeToDismiss} onClose={() => setNoticeToDismiss(null)} />
      )}
    </>
  );
}
