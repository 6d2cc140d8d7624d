import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePortfolio } from '@/hooks/use-books';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { goBack } from '@/lib/navigation';
import { CashFlowChart } from './cash-flow-chart';
import { ExportButton } from './export-button';
import { DecisionsCard, DueThisWeekCard, RiskCard } from './portfolio-cards';
import { WrappingColumns } from './wrapping-columns';

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const isWide = useIsWide();
  const query = usePortfolio();
  const portfolio = query.data;
  return (
    <Screen
      isFullWidth
      title={t('navigation.destinations.portfolio')}
      subtitle={portfolio && formatDate(portfolio.today)}
      onBack={isWide ? undefined : goBack}
      actions={isWide && <ExportButton isOnDark initialName="loans" />}
      figures={
        portfolio && [
          {
            label: t('books.portfolio.outstanding'),
            value: formatAmount(portfolio.outstandingPrincipal),
          },
          {
            label: t('books.portfolio.loanCount'),
            value: portfolio.loanCount.toLocaleString('en-US'),
          },
          {
            label: t('books.portfolio.dueThisWeek'),
            value: formatAmount(portfolio.dueThisWeek.amount),
          },
        ]
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ atRisk, dueThisWeek, decisions, weeks }) => (
          <WrappingColumns
            left={
              <>
                <RiskCard atRisk={atRisk} />
                <DueThisWeekCard dueThisWeek={dueThisWeek} />
                <DecisionsCard decisions={decisions} />
              </>
            }
            right={<CashFlowChart weeks={weeks} />}
          />
        )}
      </QueryView>
      {!isWide && portfolio && <ExportButton initialName="loans" />}
    </Screen>
  );
}
