import type { Loan, RouteName, RouteRequest } from '@ponleu/contract';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { sendCommand, type AgentContext } from './agent-context';
import type { ModelEntry } from './auditor/loan-model';
import { formatAmount, formatDay, parseAmount } from './auditor/units';

interface Transfer {
  loan: Pick<Loan, 'id' | 'paymentRef'>;
  day: number;
  cents: number;
  bankTxnId: string;
}

const reason = 'Simulated';

function generateBankTxnId() {
  return `SIM${randomBytes(8).toString('hex').toUpperCase()}`;
}

/** Handles one borrower's money. Records late, makes mistakes, and corrects each one days later. */
export class OfficerAgent {
  readonly disbursedLoans: Loan[] = [];
  private tasks: { day: number; run: () => Promise<unknown> }[] = [];

  constructor(private readonly context: AgentContext) {}

  hasPendingTasks() {
    return this.tasks.length > 0;
  }

  async runDueTasks() {
    const today = this.context.auditor.getToday();
    const dueTasks = this.tasks.filter(({ day }) => day <= today);
    this.tasks = this.tasks.filter(({ day }) => day > today);
    for (const task of dueTasks) await task.run();
  }

  async payOutLoan(loan: Loan, borrowerId: string) {
    const { auditor, random, eventCounts } = this.context;
    const request = { params: { id: loan.id }, body: { reason } };
    const today = auditor.getToday();
    if (random.drawChance(10)) {
      await this.recordDisbursement(loan, borrowerId, today);
      await this.sendCommand('undoDisbursement', request);
      auditor.loans.delete(loan.id);
      eventCounts.undoneDisbursement += 1;
    }
    if (random.drawChance(6)) {
      await this.sendCommand('cancelLoan', request);
      eventCounts.cancellation += 1;
      return;
    }
    auditor.bankCents -= parseAmount(loan.principal);
    eventCounts.disbursement += 1;
    this.scheduleTask(2, async () => {
      await this.recordDisbursement(loan, borrowerId, today);
      this.disbursedLoans.push(loan);
    });
  }

  receiveTransfer(loan: Loan, cents: number) {
    const { auditor, random } = this.context;
    const transfer = { loan, cents, day: auditor.getToday(), bankTxnId: generateBankTxnId() };
    auditor.addIncomingTransfer(loan.id, cents);
    this.scheduleTask(7, () => {
      if (random.drawChance(20)) return this.mistypePayment(transfer);
      return random.drawChance(40) ? this.importPayment(transfer) : this.typePayment(transfer);
    });
  }

  /** The waiver may come before a back-dated payment that removes the fees. */
  requestWaiver(loanId: string) {
    this.scheduleTask(7, () => this.waiveLateFees(loanId));
  }

  sendRefund(loan: Loan) {
    const { auditor, eventCounts } = this.context;
    this.scheduleTask(10, async () => {
      const cents = parseAmount(loan.refundDue);
      const body = { amount: loan.refundDue, bankTxnId: generateBankTxnId(), reason };
      auditor.bankCents -= cents;
      const reply = await this.sendCommand('recordRefund', { params: { id: loan.id }, body });
      auditor.addEntry(reply, { kind: 'refund', day: auditor.getToday(), cents });
      eventCounts.refund += 1;
    });
  }

  private sendCommand<Name extends RouteName>(name: Name, request: RouteRequest<Name>) {
    return sendCommand(this.context, this.context.officer, name, request);
  }

  private scheduleTask(maxDelayDays: number, run: () => Promise<unknown>) {
    const { auditor, random } = this.context;
    this.tasks.push({ day: auditor.getToday() + random.drawInteger(0, maxDelayDays), run });
  }

  private async recordDisbursement(loan: Loan, borrowerId: string, disbursedDay: number) {
    const { auditor } = this.context;
    const body = { bankTxnId: generateBankTxnId(), sentAt: formatDay(disbursedDay) };
    const reply = await this.sendCommand('recordDisbursement', { params: { id: loan.id }, body });
    auditor.addLoan(loan.id, {
      borrowerId,
      disbursedDay,
      principalCents: parseAmount(loan.principal),
      termMonths: loan.termMonths,
      signedTotalCents: parseAmount(loan.totalRepayable),
    });
    auditor.checkLoan(reply);
  }

  private async typePayment({ loan: { paymentRef }, day, cents, bankTxnId }: Transfer) {
    const entry = { kind: 'payment', day, cents } as const;
    const { payment, loan } = await this.sendCommand('recordPayment', {
      body: { paymentRef, bankTxnId, amount: formatAmount(cents), receivedAt: formatDay(day) },
    });
    this.context.auditor.addEntry(loan, entry);
    this.context.eventCounts.typedPayment += 1;
    return { entryId: payment.id, entry };
  }

  private async mistypePayment(transfer: Transfer) {
    const { auditor, random } = this.context;
    const mistake = random.drawItem<Partial<Transfer>>([
      { cents: transfer.cents * 10 },
      { cents: Math.ceil(transfer.cents / 10) },
      { day: auditor.getToday() },
      { bankTxnId: generateBankTxnId() },
      { loan: this.disbursedLoans[0] },
    ]);
    const { entryId, entry } = await this.typePayment({ ...transfer, ...mistake });
    this.scheduleTask(10, async () => {
      await this.reverseEntry(entryId, entry);
      await this.typePayment(transfer);
    });
  }

  private async importPayment(transfer: Transfer) {
    const { auditor, random, officer, eventCounts } = this.context;
    const { loan, day, cents, bankTxnId } = transfer;
    const remark = random.drawChance(70) ? loan.paymentRef : 'loan';
    const rawBody = `Date,Amount,Reference,Transaction ID\n${formatDay(day)},${formatAmount(cents)},${remark},${bankTxnId}`;
    const importStatement = async () => {
      const report = await officer.callRoute(
        'importStatement',
        { query: { commit: 'true' } },
        { rawBody },
      );
      return report.rows[0].outcome;
    };

    if ((await importStatement()) === 'matched') {
      const reply = await officer.callRoute('getLoan', { params: { id: loan.id } });
      auditor.addEntry(reply, { kind: 'payment', day, cents });
      eventCounts.importedPayment += 1;
    } else {
      auditor.unmatchedCents += cents;
      eventCounts.unmatchedReceipt += 1;
      this.scheduleTask(10, async () => {
        await this.typePayment(transfer);
        auditor.unmatchedCents -= cents;
      });
    }
    // A later statement overlaps this one.
    this.scheduleTask(3, async () => assert.equal(await importStatement(), 'duplicate'));
  }

  private async waiveLateFees(id: string) {
    const { auditor, random, officer, eventCounts } = this.context;
    const loan = await officer.callRoute('getLoan', { params: { id } });
    if (loan.waivableAmount === '0.00') return;
    const cents = random.drawInteger(1, parseAmount(loan.waivableAmount));
    const entry = { kind: 'waiver', day: auditor.getToday(), cents } as const;
    const reply = await this.sendCommand('waiveLateFees', {
      params: { id },
      body: { amount: formatAmount(cents), reason },
    });
    auditor.addEntry(reply, entry);
    eventCounts.waiver += 1;
    if (random.drawChance(25))
      this.scheduleTask(5, () => this.reverseEntry(reply.adjustments.at(-1).id, entry));
  }

  private async reverseEntry(id: string, entry: ModelEntry) {
    const request = { params: { id }, body: { reason } };
    const reply =
      entry.kind === 'payment'
        ? (await this.sendCommand('reversePayment', request)).loan
        : await this.sendCommand('reverseAdjustment', request);
    this.context.auditor.removeEntry(reply, entry);
    this.context.eventCounts.reversal += 1;
  }
}
