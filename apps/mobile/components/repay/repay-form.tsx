import type { Home, Loan } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LateFeesNote } from '@/components/loan/late-fees-note';
import { LatenessBanner } from '@/components/loan/lateness-banner';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { HeroCard } from '@/components/ui/hero-card';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { NoticeBanner } from './notice-banner';
import { NoticeSheet } from './notice-sheet';
import { TransferCard } from './transfer-card';

const CHOICES = ['installment', 'payoff'] as const;
type Choice = (typeof CHOICES)[number];

interface RepayFormProps extends Pick<Home, 'payTo' | 'notice'> {
  loan: Loan;
  nextDueDate: string;
}

export function RepayForm({ loan, nextDueDate, payTo, notice }: RepayFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const [choice, setChoice] = useState<Choice>('installment');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPayoff = choice === 'payoff';
  const amount = isPayoff ? loan.payoffAmount : loan.nextPaymentAmount;
  return (
    <>
      <LatenessBanner loan={loan} />
      <SegmentedTabs
        options={CHOICES.map((value) => ({ value, label: t(`repay.choices.${value}`) }))}
        value={choice}
        onChange={setChoice}
      />
      <HeroCard
        label={t(isPayoff ? 'common.terms.payoff' : 'repay.amountToPay')}
        amount={formatAmount(amount)}
        note={<LateFeesNote loan={loan} />}
      >
        {!isPayoff && (
          <DetailRow
            isOnDark
            label={t(loan.daysPastDue > 0 ? 'loan.dueSince' : 'common.terms.dueDate')}
            value={formatDate(nextDueDate)}
          />
        )}
        {isPayoff && loan.payoffValidUntil !== null && (
          <DetailRow
            isOnDark
            label={t('repay.validUntil')}
            value={formatDate(loan.payoffValidUntil)}
          />
        )}
        {isPayoff && (
          <Text variant="small" color="goldOnDark">
            {loan.payoffSaving === '0.00'
              ? t('repay.noPenalty')
              : t('repay.saving', { amount: formatAmount(loan.payoffSaving) })}
          </Text>
        )}
      </HeroCard>
      <TransferCard payTo={payTo} amount={amount} paymentRef={loan.paymentRef} />
      {notice && <NoticeBanner notice={notice} />}
      <Button
        variant={notice ? 'secondary' : 'primary'}
        label={t(notice ? 'repay.changeNotice' : 'repay.havePaid')}
        onPress={() => setIsSheetOpen(true)}
        needsConnection
      />
      {isSheetOpen && (
        <NoticeSheet
          loanId={loan.id}
          amount={notice?.amount ?? amount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
