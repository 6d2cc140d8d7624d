import type { Cents } from './money';
import {
  calculateInterest,
  calculateQuote,
  type LoanTerms,
  type Quote,
  type ScheduledInstallment,
} from './quote';

export interface InstallmentAccount extends ScheduledInstallment {
  /** Paid toward amountDueCents. */
  duePaidCents: Cents;
  lateFeeCents: Cents;
  lateFeePaidCents: Cents;
}

/** How one payment or waiver was split. */
export interface Allocation {
  lateFeesCents: Cents;
  installments: { seq: number; amountCents: Cents }[];
  overpaidCents: Cents;
}

export interface LateFeeCharge {
  day: number;
  seq: number;
  amountCents: Cents;
}

/** The mutable state of one replay. Days count from disbursement and only move forward. */
export class LoanAccount {
  readonly quote: Quote;
  readonly installments: InstallmentAccount[];
  readonly lateFeeCharges: LateFeeCharge[] = [];
  day = 0;
  settledDay: number | null = null;
  wasEverLate = false;
  lateFeesCents: Cents = 0;
  waivedCents: Cents = 0;
  /** Payments applied to the debt. The rest of what was received is overpaidCents. */
  appliedCents: Cents = 0;
  overpaidCents: Cents = 0;
  refundedCents: Cents = 0;

  constructor(readonly terms: LoanTerms) {
    this.quote = calculateQuote(terms);
    this.installments = this.quote.installments.map(({ seq, dueDay, amountDueCents }) => ({
      seq,
      dueDay,
      amountDueCents,
      duePaidCents: 0,
      lateFeeCents: 0,
      lateFeePaidCents: 0,
    }));
  }

  /** The first period begins on day 0, and each later one on the day after a due date. */
  countInterestPeriods(): number {
    const lastAccrualDay = this.settledDay ?? this.day;
    const endedCount = this.installments.filter(({ dueDay }) => dueDay < lastAccrualDay).length;
    return Math.min(endedCount + 1, this.terms.termMonths);
  }

  getInterest(): Cents {
    return calculateInterest(this.terms, this.countInterestPeriods());
  }

  getPayoff(): Cents {
    const { principalCents, serviceFeeCents } = this.quote;
    const chargedCents = principalCents + serviceFeeCents + this.getInterest() + this.lateFeesCents;
    return chargedCents - this.waivedCents - this.appliedCents;
  }

  getUnpaid(installment: InstallmentAccount): Cents {
    if (this.settledDay !== null) return 0;
    const { amountDueCents, duePaidCents, lateFeeCents, lateFeePaidCents } = installment;
    return amountDueCents - duePaidCents + lateFeeCents - lateFeePaidCents;
  }

  getFirstLateDay(installment: InstallmentAccount): number {
    return installment.dueDay + this.terms.pricing.graceDays + 1;
  }

  /** One charge for each installment that is late on `day`. The cap may reduce it to zero. */
  calculateLateFees(day: number): { installment: InstallmentAccount; amountCents: Cents }[] {
    const { firstLateFeeCents, dailyLateFeeCents } = this.terms.pricing;
    let remainingCapCents = this.quote.lateFeeCapCents - this.lateFeesCents;
    const charges = [];
    for (const installment of this.installments) {
      const firstLateDay = this.getFirstLateDay(installment);
      if (day < firstLateDay || this.getUnpaid(installment) === 0) continue;
      const feeCents = day === firstLateDay ? firstLateFeeCents : dailyLateFeeCents;
      const amountCents = Math.min(feeCents, remainingCapCents);
      remainingCapCents -= amountCents;
      charges.push({ installment, amountCents });
    }
    return charges;
  }

  /** The first day after the current one on which an installment is late, if nothing is paid. */
  findNextLateDay(): number | null {
    const oldestUnpaid = this.installments.find((installment) => this.getUnpaid(installment) > 0);
    return oldestUnpaid ? Math.max(this.day + 1, this.getFirstLateDay(oldestUnpaid)) : null;
  }

  isLateFeeCapReached(): boolean {
    return this.lateFeesCents >= this.quote.lateFeeCapCents;
  }

  /** Charges the late fees of each day up to and including `targetDay`. */
  advanceTo(targetDay: number): void {
    let lateDay = this.findNextLateDay();
    while (lateDay !== null && lateDay <= targetDay) {
      this.wasEverLate = true;
      if (this.isLateFeeCapReached()) break;
      this.day = lateDay;
      this.chargeLateFees();
      lateDay = this.findNextLateDay();
    }
    this.day = Math.max(this.day, targetDay);
  }

  applyPayment(amountCents: Cents): Allocation {
    const creditCents = Math.min(amountCents, this.getPayoff());
    const overpaidCents = amountCents - creditCents;
    this.appliedCents += creditCents;
    this.overpaidCents += overpaidCents;
    return this.allocateCredit(creditCents, overpaidCents);
  }

  getWaivable(): Cents {
    return Math.min(this.lateFeesCents - this.waivedCents, this.getPayoff());
  }

  /** The excess over getWaivable() is discarded, so that a waiver never becomes a refund. */
  applyWaiver(amountCents: Cents): Allocation {
    const creditCents = Math.min(amountCents, this.getWaivable());
    this.waivedCents += creditCents;
    return this.allocateCredit(creditCents, 0);
  }

  applyRefund(amountCents: Cents): void {
    this.refundedCents += amountCents;
  }

  private chargeLateFees(): void {
    for (const { installment, amountCents } of this.calculateLateFees(this.day)) {
      if (amountCents === 0) continue;
      installment.lateFeeCents += amountCents;
      this.lateFeesCents += amountCents;
      this.lateFeeCharges.push({ day: this.day, seq: installment.seq, amountCents });
    }
  }

  private allocateCredit(creditCents: Cents, overpaidCents: Cents): Allocation {
    const allocation: Allocation = { lateFeesCents: 0, installments: [], overpaidCents };
    let remainingCents = creditCents;
    for (const installment of this.installments) {
      const amountCents = Math.min(
        remainingCents,
        installment.lateFeeCents - installment.lateFeePaidCents,
      );
      installment.lateFeePaidCents += amountCents;
      allocation.lateFeesCents += amountCents;
      remainingCents -= amountCents;
    }
    for (const installment of this.installments) {
      const amountCents = Math.min(
        remainingCents,
        installment.amountDueCents - installment.duePaidCents,
      );
      if (amountCents === 0) continue;
      installment.duePaidCents += amountCents;
      allocation.installments.push({ seq: installment.seq, amountCents });
      remainingCents -= amountCents;
    }
    if (this.getPayoff() === 0) this.settledDay ??= this.day;
    return allocation;
  }
}
