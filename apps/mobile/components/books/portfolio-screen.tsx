import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WrappingColumns } from '@/components/ui/wrapping-columns';
import { useBackToMore } from '@/hooks/use-back-to-more';
import { usePortfolio } from '@/hooks/use-books';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { CashFlowChart } from './cash-flow-chart';
import { ExportButton } from './export-button';
import { DecisionsCard, DueThisWeekCard, RiskCard } from './portfolio-cards';

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const isWide = useIsWide();
  const onBack = useBackToMore();
  const query = usePortfolio();
  const portfolio = query.data;
  return (
    <Screen
      isFullWidth
      title={t('navigation.destinations.portfolio')}
      subtitle={portfolio && formatDate(portfolio.today)}
      onBack={onBack}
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
