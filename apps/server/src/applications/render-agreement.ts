import {
  formatNineDigits,
  renderText,
  type Agreement,
  type Language,
  type TextValues,
} from '@ponleu/contract';
import {
  calculateInterest,
  calculateQuote,
  CONTACT_END_HOUR,
  CONTACT_START_HOUR,
  formatDecimal,
  formatUsd,
  MAX_CONTACTS_PER_DAY,
  type LoanTerms,
  type Quote,
} from '@ponleu/rules';
import { hash } from 'node:crypto';
import { maskAccountNo } from '../payouts/hidden-accounts';
import type { Services } from '../platform/services';
import { AGREEMENT_SECTIONS, INSTALLMENT_LINE, PAYOFF_LINE } from './agreement-text';
import type { ApplicationRecord } from './tables';

const NO_BREAK_SPACE = '\u00a0';

interface AgreementInput {
  lender: Services['lender'];
  application: Pick<
    ApplicationRecord,
    'id' | 'fullName' | 'idNumber' | 'abaAccountNo' | 'abaHolderName'
  >;
  terms: LoanTerms;
}

function renderInstallmentLines(quote: Quote, language: Language): string {
  return quote.installments
    .map(({ seq, dueDay, amountDueCents }) =>
      renderText(INSTALLMENT_LINE, language, { seq, dueDay, amount: formatUsd(amountDueCents) }),
    )
    .join('\n');
}

function renderPayoffLines(terms: LoanTerms, quote: Quote, language: Language): string {
  return quote.installments
    .map(({ seq, dueDay }, index) => {
      const previous = quote.installments[index - 1];
      const payoffCents =
        quote.principalCents + quote.serviceFeeCents + calculateInterest(terms, seq);
      return renderText(PAYOFF_LINE, language, {
        firstDay: previous ? previous.dueDay + 1 : 0,
        lastDay: dueDay,
        amount: formatUsd(payoffCents),
      });
    })
    .join('\n');
}

function buildValues(
  { lender, application, terms }: AgreementInput,
  language: Language,
): TextValues {
  const { pricing } = terms;
  const quote = calculateQuote(terms);
  return {
    applicationId: application.id,
    lenderName: lender.name,
    lenderAccountNo: formatNineDigits(lender.payTo.accountNo, NO_BREAK_SPACE),
    lenderAccountName: lender.payTo.accountName,
    fullName: application.fullName,
    idNumber: formatNineDigits(application.idNumber, NO_BREAK_SPACE),
    abaAccountNo: formatNineDigits(application.abaAccountNo, NO_BREAK_SPACE),
    abaHolderName: application.abaHolderName,
    principal: formatUsd(quote.principalCents),
    termMonths: terms.termMonths,
    termDays: quote.termDays,
    interest: formatUsd(quote.interestCents),
    monthlyInterestPct: formatDecimal(pricing.monthlyInterestBps),
    serviceFee: formatUsd(quote.serviceFeeCents),
    serviceFeePct: formatDecimal(pricing.serviceFeeBps),
    totalCost: formatUsd(quote.totalCostCents),
    totalRepayable: formatUsd(quote.totalRepayableCents),
    aprPct: formatDecimal(quote.aprBps),
    installmentLines: renderInstallmentLines(quote, language),
    payoffLines: renderPayoffLines(terms, quote, language),
    graceDays: pricing.graceDays,
    firstLateDay: pricing.graceDays + 1,
    firstLateFee: formatUsd(pricing.firstLateFeeCents),
    dailyLateFee: formatUsd(pricing.dailyLateFeeCents),
    lateFeeCap: formatUsd(quote.lateFeeCapCents),
    contactStartHour: CONTACT_START_HOUR,
    contactEndHour: CONTACT_END_HOUR,
    maxContactCount: MAX_CONTACTS_PER_DAY,
  };
}

/** Deterministic, so the text that is stored at signing equals the text that was shown before. */
export function renderAgreement(input: AgreementInput, language: Language): Agreement {
  const values = buildValues(input, language);
  const text = AGREEMENT_SECTIONS.map((section) => renderText(section, language, values)).join(
    '\n\n',
  );
  return { language, text, sha256: hash('sha256', text) };
}

export function maskAgreementAccount(text: string, accountNo: string): string {
  return text.replaceAll(formatNineDigits(accountNo, NO_BREAK_SPACE), maskAccountNo(accountNo));
}
