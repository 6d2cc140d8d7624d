import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useHome } from '@/hooks/use-home';
import { useLoan } from '@/hooks/use-loans';
import { goBack } from '@/lib/navigation';
import { EntriesCard } from './entries-card';
import { LateFeesCard } from './late-fees-card';
import { LatenessBanner } from './lateness-banner';
import { LoanHero } from './loan-hero';
import { LoanTermsCard } from './loan-terms-card';
import { ScheduleCard } from './schedule-card';

export function LoanScreen({ loanId }: { loanId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLoan(loanId);
  // Repay shows the oldest unsettled loan, which after a reversal may be another one.
  const isCurrentLoan = useHome().data?.loan?.id === loanId;
  return (
    <Screen title={t('loan.title')} onBack={goBack} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(loan) => (
          <>
            <LatenessBanner loan={loan} />
            <LoanHero loan={loan}>
              {isCurrentLoan && loan.nextDueDate !== null && (
                <Button
                  variant="gold"
                  label={t('loan.pay')}
                  onPress={() => router.dismissTo('/repay')}
                />
              )}
            </LoanHero>
            <ScheduleCard loan={loan} />
            <LateFeesCard loan={loan} />
            <EntriesCard loan={loan} />
            <LoanTermsCard loan={loan}>
              <Button
                variant="secondary"
                icon="description"
                label={t('loan.readAgreement')}
                onPress={() => router.navigate(`/agreement/${loan.id}`)}
              />
            </LoanTermsCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
