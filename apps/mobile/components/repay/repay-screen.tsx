import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/home/last-updated';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useHome } from '@/hooks/use-home';
import { RepayForm } from './repay-form';

export function RepayScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHome();
  return (
    <Screen title={t('repay.title')} subtitle={t('repay.subtitle')} onRefresh={query.refetch}>
      <LastUpdated query={query} />
      <QueryView query={query}>
        {({ loan, payTo, notice }) =>
          loan?.nextDueDate ? (
            <RepayForm
              key={loan.id}
              loan={loan}
              nextDueDate={loan.nextDueDate}
              payTo={payTo}
              notice={notice}
            />
          ) : (
            <EmptyState
              icon="task-alt"
              title={t('repay.emptyTitle')}
              message={t(loan ? 'repay.emptyBeforePayout' : 'repay.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
