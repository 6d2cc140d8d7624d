import { countNonUsdCredits, hasConflict, type StatementReport } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';

export function hasNewCredits({ totals }: StatementReport): boolean {
  return totals.matched.count + totals.unmatched.count > 0;
}

export function NonUsdNotice({ report }: { report: StatementReport }): ReactNode {
  const { t } = useTranslation();
  const count = countNonUsdCredits(report.rows);
  return count > 0 && <Banner tone="neutral" message={t('statements.report.notUsd', { count })} />;
}

/** What an import did, and what is left for the officer. */
export function ReportNotices({ report }: { report: StatementReport }): ReactNode {
  const { t } = useTranslation();
  const { matched, unmatched } = report.totals;
  const conflictCount = report.rows.filter(hasConflict).length;
  return (
    <>
      {!hasNewCredits(report) && <Banner message={t('statements.report.nothingNew')} />}
      {report.isCommitted && matched.count > 0 && (
        <Banner tone="success" message={t('statements.report.posted', { count: matched.count })} />
      )}
      {report.isCommitted && unmatched.count > 0 && (
        <Banner
          message={t('statements.report.waiting', { count: unmatched.count })}
          action={{
            label: t('statements.report.openReceipts'),
            onPress: () => router.navigate('/staff/receipts'),
          }}
        />
      )}
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-amber"
          message={t('statements.report.conflicts', { count: conflictCount })}
        />
      )}
      <NonUsdNotice report={report} />
    </>
  );
}
