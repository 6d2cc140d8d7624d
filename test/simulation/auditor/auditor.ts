import type { Loan, TrialBalance } from '@ponleu/contract';
import assert from 'node:assert/strict';
import { LoanModel, type ModelEntry, type ModelLoan } from './loan-model';
import { formatAmount, getLocalTime, parseAmount } from './units';

interface AuditedLoan extends ModelLoan {
  borrowerId: string;
  signedTotalCents: number;
  /** What the borrower sent, whatever staff recorded. */
  transferredCents: number;
  contactDays: number[];
}

function isContactHour(hour: number) {
  return hour >= 8 && hour < 18;
}

function readBalances({ lines }: TrialBalance) {
  return Object.fromEntries(
    lines.map(({ account, debit, credit }) => [account, parseAmount(debit) - parseAmount(credit)]),
  );
}

/** Keeps its own record of every disbursed loan, and throws when the server disagrees with it. */
export class Auditor {
  readonly loans = new Map<string, AuditedLoan>();
  /** The lender's real balance, which changes only with a transfer. */
  bankCents = 0;
  unmatchedCents = 0;

  constructor(private readonly getNow: () => Date) {}

  getToday() {
    return getLocalTime(this.getNow()).day;
  }

  addLoan(
    loanId: string,
    terms: Omit<AuditedLoan, 'entries' | 'transferredCents' | 'contactDays'>,
  ) {
    this.loans.set(loanId, { ...terms, entries: new Set(), transferredCents: 0, contactDays: [] });
  }

  addIncomingTransfer(loanId: string, cents: number) {
    this.bankCents += cents;
    this.loans.get(loanId).transferredCents += cents;
  }

  /** `reply` is the server's loan after it stored the entry. */
  addEntry(reply: Loan, entry: ModelEntry) {
    this.loans.get(reply.id).entries.add(entry);
    this.checkLoan(reply);
  }

  removeEntry(reply: Loan, entry: ModelEntry) {
    this.loans.get(reply.id).entries.delete(entry);
    this.checkLoan(reply);
  }

  getModel(loanId: string) {
    return new LoanModel(this.loans.get(loanId), this.getToday());
  }

  checkLoan(reply: Loan) {
    const model = this.getModel(reply.id);
    const { status, totalRepayable, payoffAmount, lateFeesTotal, paidTotal, refundDue } = reply;
    assert.deepEqual(
      { status, totalRepayable, payoffAmount, lateFeesTotal, paidTotal, refundDue },
      {
        status: model.getStatus(),
        totalRepayable: formatAmount(model.totalCents),
        payoffAmount: formatAmount(model.payoffCents),
        lateFeesTotal: formatAmount(model.lateFeesCents),
        paidTotal: formatAmount(model.paidCents),
        refundDue: formatAmount(model.refundDueCents),
      },
    );
    const keptCents = model.paidCents - model.refundedCents - parseAmount(refundDue);
    const chargedCents = keptCents + parseAmount(reply.balance);
    const maxCents = this.loans.get(reply.id).signedTotalCents + model.capCents;
    assert.ok(
      chargedCents <= maxCents,
      `Overcharge: chargedCents=${chargedCents}, maxCents=${maxCents}`,
    );
  }

  checkCreditLimit(borrowerId: string, creditLimitUsd: number) {
    const onTimeCount = [...this.loans.keys()]
      .filter((loanId) => this.loans.get(loanId).borrowerId === borrowerId)
      .map((loanId) => this.getModel(loanId))
      .filter((model) => model.payoffCents === 0 && !model.wasEverLate).length;
    assert.equal(creditLimitUsd, Math.min(150, 50 + 25 * onTimeCount));
  }

  checkTrialBalance(trialBalance: TrialBalance) {
    const expected = {
      bank: this.unmatchedCents,
      loansReceivable: 0,
      interestIncome: 0,
      serviceFeeIncome: 0,
      lateFeeIncome: 0,
      refundsOwed: 0,
      unmatchedReceipts: 0 - this.unmatchedCents,
    };
    for (const [loanId, { principalCents }] of this.loans) {
      const model = this.getModel(loanId);
      expected.bank += model.paidCents - model.refundedCents - principalCents;
      expected.loansReceivable += model.payoffCents;
      expected.interestIncome -= model.interestCents;
      expected.serviceFeeIncome -= model.serviceFeeCents;
      expected.lateFeeIncome -= model.lateFeesCents - model.waivedCents;
      expected.refundsOwed -= model.refundDueCents;
    }
    assert.deepEqual(readBalances(trialBalance), expected);
  }

  /** The server must accept an attempt exactly when the rules allow it. */
  checkContactAttempt(loanId: string, isAccepted: boolean) {
    const { day, hour } = getLocalTime(this.getNow());
    const { contactDays } = this.loans.get(loanId);
    const contactCount = contactDays.filter((contactDay) => contactDay === day).length;
    const status = this.getModel(loanId).getStatus();
    assert.equal(
      isAccepted,
      status === 'overdue' && isContactHour(hour) && contactCount < 3,
      `Wrong contact decision: isAccepted=${isAccepted}, status=${status}, hour=${hour}, contactCount=${contactCount}`,
    );
    if (isAccepted) contactDays.push(day);
  }

  /** Apart from sign-in codes, an SMS goes in contact hours and has no figure in it. */
  checkSms({ text, sentAt }: { text: string; sentAt: string }) {
    if (/\b\d{6}\b/.test(text)) return;
    assert.ok(
      isContactHour(getLocalTime(new Date(sentAt)).hour),
      `SMS outside contact hours: sentAt=${sentAt}`,
    );
    assert.doesNotMatch(text, /[\d$]/);
  }

  /** Holds once every transfer is recorded and every mistake is corrected. */
  checkReconciledLoan(reply: Loan, loggedContactCount: number) {
    const { transferredCents, contactDays } = this.loans.get(reply.id);
    this.checkLoan(reply);
    assert.equal(parseAmount(reply.paidTotal), transferredCents);
    assert.equal(loggedContactCount, contactDays.length);
  }

  checkReconciledBank(trialBalance: TrialBalance) {
    assert.equal(readBalances(trialBalance).bank, this.bankCents);
  }
}
