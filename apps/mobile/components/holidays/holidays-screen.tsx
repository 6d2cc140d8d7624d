import { addDays, type IsoDate } from '@ponleu/rules';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/paged-list';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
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
  const { today } = useServerTime();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const [action, setAction] = useState<HolidayAction | null>(null);
  const [savedDate, setSavedDate] = useState<IsoDate | null>(null);
  const query = useHolidays(view === 'upcoming' ? addDays(today, -1) : undefined);
  const lacksFutureDate = !query.hasNextPage && query.data?.every(({ date }) => date <= today);
  const startAction = useCallback((next: HolidayAction) => {
    setSavedDate(null);
    setAction(next);
  }, []);
  const closeSheet = (): void => setAction(null);

  return (
    <>
      <ListScreen
        header={{ title: t('holidays.title'), subtitle: t('holidays.subtitle') }}
        query={query}
        getKey={({ date }) => date}
        renderItem={(holiday) => <HolidayRow holiday={holiday} onAction={startAction} />}
        empty={{
          icon: 'event',
          title: t('holidays.emptyTitle'),
          message: t('holidays.emptyMessage'),
        }}
        footer={
          <>
            {savedDate !== null && (
              <Banner
                tone="success"
                message={t('holidays.saved', { date: formatDate(savedDate) })}
              />
            )}
            <Button
              icon="add"
              label={t('holidays.add')}
              onPress={() => startAction({ kind: 'save', holiday: null })}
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
            setSavedDate(date);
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
