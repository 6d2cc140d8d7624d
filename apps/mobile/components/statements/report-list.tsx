import {
  hasConflict,
  STATEMENT_OUTCOMES,
  type StatementOutcome,
  type StatementReport,
} from '@ponleu/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Header } from '@/components/ui/header';
import { PageColumn } from '@/components/ui/page-column';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { ReportNotices } from './report-notices';
import { StatementRowCard } from './statement-row-card';

/** A statement's totals, and a virtualized list of the credits that have one outcome. */
export function ReportList({ report }: { report: StatementReport }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { isCommitted, totals, skippedRowCount } = report;
  const [selectedOutcome, setSelectedOutcome] = useState<StatementOutcome>(
    STATEMENT_OUTCOMES.find((outcome) => totals[outcome].count > 0) ?? 'matched',
  );
  const rows = useMemo(() => {
    const selected = report.rows.filter((row) => row.outcome === selectedOutcome);
    return [...selected.filter(hasConflict), ...selected.filter((row) => !hasConflict(row))];
  }, [report, selectedOutcome]);

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => (
        <PageColumn style={styles.row}>
          <StatementRowCard row={item} />
        </PageColumn>
      )}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListHeaderComponent={
        <>
          <Header
            title={t(
              isCommitted ? 'statements.report.resultTitle' : 'statements.report.previewTitle',
            )}
            subtitle={isCommitted ? undefined : t('statements.report.previewSubtitle')}
            figures={STATEMENT_OUTCOMES.map((outcome) => ({
              label: t(`statements.outcomes.${outcome}`),
              value: formatAmount(totals[outcome].amount),
            }))}
          />
          <PageColumn style={styles.section}>
            <ReportNotices report={report} />
            <SegmentedTabs
              value={selectedOutcome}
              onChange={setSelectedOutcome}
              options={STATEMENT_OUTCOMES.map((outcome) => ({
                value: outcome,
                label: t('statements.report.tab', {
                  outcome: t(`statements.outcomes.${outcome}`),
                  total: totals[outcome].count,
                }),
              }))}
            />
          </PageColumn>
        </>
      }
      ListFooterComponent={
        <PageColumn style={styles.section}>
          {rows.length === 0 && <Text align="center">{t('statements.report.emptyTab')}</Text>}
          {skippedRowCount > 0 && (
            <Text variant="small" color="muted" align="center">
              {t('statements.report.skipped', { count: skippedRowCount })}
            </Text>
          )}
        </PageColumn>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.md },
  row: { paddingBottom: spacing.sm },
});
