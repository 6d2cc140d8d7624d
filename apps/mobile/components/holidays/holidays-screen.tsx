import { addDays } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useFormat } from '@/hooks/use-format';
import { useHolidays } from '@/hooks/use-holidays';
import { useServerTime } from '@/hooks/use-server-time';
import { HolidayRow, type HolidayAction } from './holiday-row';
import { HolidaySheet } from './holiday-sheet';
import { RemoveHolidaySheet } from './remove-holiday-sheet';

const VIEWS = ['upcoming', 'all'] as const;

export function HolidaysScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const onBack = useBackToMore();
  const { today } = useServerTime();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const [action, setAction] = useState<HolidayAction | null>(null);
  const [outcome, setOutcome] = useConfirmation();
  const query = useHolidays(view === 'upcoming' ? addDays(today, -1) : undefined);
  const lacksFutureDate = !query.hasNextPage && query.data?.every(({ date }) => date <= today);
  const closeSheet = (): void => setAction(null);

  return (
    <>
      <ListScreen
        header={{ title: t('holidays.title'), subtitle: t('holidays.subtitle'), onBack }}
        query={query}
        getKey={({ date }) => date}
        renderItem={(holiday) => <HolidayRow holiday={holiday} onAction={setAction} />}
        empty={{
          icon: 'event',
          title: t('holidays.emptyTitle'),
          message: t('holidays.emptyMessage'),
        }}
        footer={
          <>
            {outcome !== null && <Banner tone="success" message={outcome} />}
            <Button
              icon="add"
              label={t('holidays.add')}
              onPress={() => setAction({ kind: 'save', holiday: null })}
            />
          </>
        }
      >
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`holidays.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {lacksFutureDate && (
          <Banner
            tone="warning"
            title={t('holidays.noFutureTitle')}
            message={t('holidays.noFutureMessage')}
          />
        )}
      </ListScreen>
      {action?.kind === 'save' && (
        <HolidaySheet
          holiday={action.holiday}
          onSaved={({ date }) => {
            setOutcome(t('holidays.saved', { date: formatDate(date) }));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {action?.kind === 'remove' && (
        <RemoveHolidaySheet holiday={action.holiday} onClose={closeSheet} />
      )}
    </>
  );
}
