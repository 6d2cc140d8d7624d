import { wholeDollarsField } from '@ponleu/contract';
import {
  calculateIncomeShare,
  calculateQuote,
  createTerms,
  formatDecimal,
  isAmountAllowed,
  MIN_LOAN_USD,
  parseCents,
  type LoanTerms,
} from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostBreakdown } from '@/components/calculator/cost-breakdown';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { useApproveApplication } from '@/hooks/use-review';
import { formatDollars } from '@/lib/application/format-dollars';
import type { DecisionSheetProps } from './decision-sheet-props';

function OfferCost({
  terms,
  monthlyIncome,
}: {
  terms: LoanTerms;
  monthlyIncome: string;
}): ReactNode {
  const { t } = useTranslation();
  const shareBps = calculateIncomeShare(calculateQuote(terms), parseCents(monthlyIncome));
  return (
    <Column gap="sm">
      <CostBreakdown terms={terms} />
      <DetailRow
        label={t('review.incomeShare')}
        value={shareBps === null ? t('review.noIncome') : `${formatDecimal(shareBps)}%`}
      />
    </Column>
  );
}

export function ApproveSheet({ review, onDone, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const command = useApproveApplication();
  const { id, fullName: name, amountUsd: requestedUsd, termMonths } = review.application;
  const [input, setInput] = useState(String(requestedUsd));
  const { data: amountUsd = 0, error } = wholeDollarsField.safeParse(input);
  const isAllowed = isAmountAllowed(amountUsd, requestedUsd);
  const sendOffer = (): void =>
    command.sendRequest({ params: { id }, body: { amountUsd } }, () =>
      onDone(t('review.approved', { amount: formatDollars(amountUsd), name })),
    );
  return (
    <ConfirmSheet
      title={t('review.approveTitle', { name })}
      confirmLabel={t('review.confirmApprove')}
      onConfirm={sendOffer}
      onClose={onClose}
      command={command}
      disabled={!isAllowed}
    >
      <TextField
        label={t('review.approveAmount')}
        hint={t('review.approveHint', {
          min: formatDollars(MIN_LOAN_USD),
          max: formatDollars(requestedUsd),
        })}
        error={
          isAllowed
            ? undefined
            : (formatFieldError(error?.issues[0]) ?? t('review.amountOutOfRange'))
        }
        value={input}
        onChangeText={setInput}
        inputMode="numeric"
        selectTextOnFocus
      />
      {isAllowed && (
        <OfferCost
          terms={createTerms(amountUsd, termMonths)}
          monthlyIncome={review.details.monthlyIncomeUsd}
        />
      )}
    </ConfirmSheet>
  );
}
