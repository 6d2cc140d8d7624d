import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useNotices } from '@/hooks/use-notices';
import { useRecentPayments, type PaymentBody } from '@/hooks/use-payments';
import { NoticeCard } from './notice-card';
import { PaymentCard } from './payment-card';
import { PaymentFormSheet } from './payment-form-sheet';

const VIEWS = ['recent', 'notices'] as const;

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('recent');
  const [formValues, setFormValues] = useState<Partial<PaymentBody> | null>(null);
  const [wasRecorded, setWasRecorded] = useState(false);
  const payments = useRecentPayments();
  const notices = useNotices();

  const closeForm = (isRecorded: boolean): void => {
    setFormValues(null);
    setWasRecorded(isRecorded);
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
    children: (
      <>
        {wasRecorded && !formValues && <Banner tone="success" message={t('payments.recorded')} />}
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
          renderItem={(notice) => <NoticeCard notice={notice} onRecord={setFormValues} />}
        />
      )}
      {formValues && (
        <PaymentFormSheet
          initialValues={formValues}
          onRecorded={() => closeForm(true)}
          onClose={() => closeForm(false)}
        />
      )}
    </>
  );
}
