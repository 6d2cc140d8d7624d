import { dateField } from '@ponleu/contract';
import { parseIsoDate, type IsoDate } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/date-field';
import { Column } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useBooks } from '@/hooks/use-books';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useServerTime } from '@/hooks/use-server-time';
import { ExportButton } from './export-button';
import { JournalCard } from './journal-card';
import { TrialBalanceCard } from './trial-balance-card';

const PAST_YEAR_COUNT = 10;

/** Starts at today, and calls `onChange` only with a date that exists. */
function ClosingDateField({ onChange }: { onChange: (date: IsoDate) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const { today } = useServerTime();
  const [chosenDate, setChosenDate] = useState<string>();
  const value = chosenDate ?? today;
  const year = parseIsoDate(today).year();
  return (
    <DateField
      label={t('books.date')}
      value={value}
      error={formatFieldError(dateField.safeParse(value).error?.issues[0])}
      firstYear={year}
      lastYear={year - PAST_YEAR_COUNT}
      onChange={(date) => {
        setChosenDate(date);
        if (dateField.safeParse(date).success) onChange(date);
      }}
    />
  );
}

export function BooksScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const onBack = useBackToMore();
  const [date, setDate] = useState<IsoDate>();
  const { trialBalance, journal } = useBooks(date);
  return (
    <ListScreen
      header={{
        title: t('navigation.destinations.books'),
        subtitle: t('books.subtitle'),
        onBack,
        actions: isWide && <ExportButton isOnDark initialName="journal" />,
      }}
      query={journal}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <JournalCard entry={entry} />}
      empty={{
        icon: 'menu-book',
        title: t('books.journal.emptyTitle'),
        message: t('books.journal.emptyMessage'),
      }}
    >
      <ClosingDateField onChange={setDate} />
      {journal.data && (
        <>
          <QueryView query={trialBalance}>
            {(data) => <TrialBalanceCard trialBalance={data} />}
          </QueryView>
          {!isWide && <ExportButton initialName="journal" />}
          <Column gap="none">
            <Text variant="section" role="heading">
              {t('books.journal.title')}
            </Text>
            <Text variant="small" color="muted">
              {t('books.journal.hint')}
            </Text>
          </Column>
        </>
      )}
    </ListScreen>
  );
}
