import { searchTextField, type SearchResult } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { PageColumn } from '@/components/ui/page-column';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { useFormat } from '@/hooks/use-format';
import { useBorrowerSearch } from '@/hooks/use-search';
import { BorrowerCard } from './borrower-card';

const ResultRow = memo(function ResultRow({ result }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation();
  const { matchedBy, loanId } = result;
  return (
    <Column gap="sm">
      <BorrowerCard borrower={result} matchKinds={matchedBy === 'name' ? [] : [matchedBy]} />
      {loanId !== null && (
        <Button
          variant="secondary"
          label={t('search.openLoan')}
          onPress={() => router.navigate(`/staff/loans/${loanId}`)}
        />
      )}
    </Column>
  );
});

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const onBack = useBackToMore();
  const [input, setInput] = useState('');
  const { data: text = '', error } = searchTextField.safeParse(input);
  const query = useBorrowerSearch(text);
  return (
    <ScreenFrame>
      <Header title={t('search.title')} onBack={onBack} />
      <PageColumn style={styles.field}>
        <TextField
          label={t('search.label')}
          hint={text === '' ? t('search.hint') : undefined}
          error={formatFieldError(error?.issues.find(({ message }) => message === 'too_long'))}
          value={input}
          onChangeText={setInput}
          autoCorrect={false}
          autoComplete="off"
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </PageColumn>
      {text !== '' && (
        <PagedList
          query={query}
          getKey={({ id }) => id}
          renderItem={(result) => <ResultRow result={result} />}
          empty={{
            icon: 'search-off',
            title: t('search.emptyTitle'),
            message: t('search.emptyMessage'),
          }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
