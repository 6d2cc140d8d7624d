import type { RouteReply } from '@ponleu/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditTrail } from '@/components/audit/audit-trail';
import { EntriesCard } from '@/components/loan/entries-card';
import { LateFeesCard } from '@/components/loan/late-fees-card';
import { LoanHero } from '@/components/loan/loan-hero';
import { LoanTermsCard } from '@/components/loan/loan-terms-card';
import { ScheduleCard } from '@/components/loan/schedule-card';
import { Banner } from '@/components/ui/banner';
import { DetailRow } from '@/components/ui/detail-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WrappingColumns } from '@/components/ui/wrapping-columns';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useFormat } from '@/hooks/use-format';
import { useLoan } from '@/hooks/use-loans';
import { goBack } from '@/lib/navigation';
import { BorrowerContactCard } from './borrower-contact-card';
import type { Correction } from './correction';
import { CorrectionsCard, ReverseButton } from './correction-buttons';
import { CorrectionSheet } from './correction-sheet';

interface LoanDetailsProps {
  loan: RouteReply<'getLoan'>;
  onSelect: (correction: Correction) => void;
}

function LoanDetails({ loan, onSelect }: LoanDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { borrower, applicationId, bankTxnId } = loan;
  return (
    <WrappingColumns
      left={
        <>
          <LoanHero loan={loan}>
            {loan.nextDueDate !== null && (
              <DetailRow
                isOnDark
                label={t('common.terms.payoff')}
                value={formatAmount(loan.payoffAmount)}
              />
            )}
          </LoanHero>
          {loan.status === 'awaiting_disbursement' && (
            <Banner
              message={t('corrections.awaitingPayout')}
              action={{
                label: t('corrections.openPayouts'),
                onPress: () => router.navigate('/staff/payouts'),
              }}
            />
          )}
          <CorrectionsCard loan={loan} onSelect={onSelect} />
          <EntriesCard
            loan={loan}
            renderAction={(entry) => <ReverseButton entry={entry} onSelect={onSelect} />}
          />
          <ScheduleCard loan={loan} />
          <LateFeesCard loan={loan} />
        </>
      }
      right={
        <>
          {borrower && <BorrowerContactCard borrower={borrower} applicationId={applicationId} />}
          <LoanTermsCard loan={loan}>
            {bankTxnId !== null && (
              <DetailRow label={t('corrections.payoutBankTxnId')} value={bankTxnId} />
            )}
          </LoanTermsCard>
          <AuditTrail applicationId={applicationId} />
        </>
      }
    />
  );
}

export function StaffLoanScreen({ loanId }: { loanId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useLoan(loanId);
  const [correction, setCorrection] = useState<Correction | null>(null);
  const [outcome, setOutcome] = useConfirmation();
  const openCorrection = (selected: Correction): void => {
    setOutcome(null);
    setCorrection(selected);
  };
  return (
    <Screen
      isFullWidth
      title={t('corrections.title')}
      subtitle={
        query.data?.borrower && `${query.data.paymentRef} · ${query.data.borrower.fullName}`
      }
      onBack={goBack}
      onRefresh={query.refetch}
      footer={outcome !== null && <Banner tone="success" message={outcome} />}
    >
      <QueryView query={query}>
        {(loan) => (
          <>
            <LoanDetails loan={loan} onSelect={openCorrection} />
            {correction && (
              <CorrectionSheet
                loan={loan}
                correction={correction}
                onSuccess={() => {
                  setOutcome(t(`corrections.kinds.${correction.kind}.done`));
                  setCorrection(null);
                }}
                onClose={() => setCorrection(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
