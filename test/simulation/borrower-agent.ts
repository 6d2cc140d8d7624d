import type { UserClient } from '../../dev/scenario/user-client';
import { sendCommand, type AgentContext } from './agent-context';
import { parseAmount, parseDay } from './auditor/units';
import type { OfficerAgent } from './officer-agent';
import type { RepaymentPattern } from './repayment-patterns';

/** Borrows and repays in one pattern, loan after loan. In its generators, `yield` waits one day. */
export class BorrowerAgent {
  private readonly days = this.generateDays();
  private client: UserClient;

  constructor(
    private readonly context: AgentContext,
    private readonly officerAgent: OfficerAgent,
    private readonly pattern: RepaymentPattern,
  ) {}

  async runDay() {
    await this.days.next();
  }

  private async *generateDays() {
    const { server, auditor, random } = this.context;
    this.client = await server.createApplicant();
    for (;;) {
      yield* this.waitUntil(auditor.getToday() + random.drawInteger(0, 60));
      const loan = await this.signLoan();
      await this.officerAgent.payOutLoan(loan, this.client.id);
      yield* this.waitForOfficer();
      if (auditor.loans.has(loan.id)) yield* this.repayLoan(loan.id);
    }
  }

  private *waitUntil(day: number) {
    while (this.context.auditor.getToday() < day) yield;
  }

  private *waitForOfficer() {
    while (this.officerAgent.hasPendingTasks()) yield;
  }

  private async signLoan() {
    const { context, client } = this;
    const { server, officer, auditor, random } = context;
    const { creditLimitUsd } = await client.callRoute('getHome', {});
    auditor.checkCreditLimit(client.id, creditLimitUsd);
    await server.uploadMissingPhotos(client);
    const amountUsd = random.drawInteger(20, creditLimitUsd);
    const { id, fullName } = await sendCommand(context, client, 'submitApplication', {
      body: { amountUsd, termMonths: random.drawItem([2, 3]) },
    });
    await sendCommand(context, officer, 'approveApplication', {
      params: { id },
      body: { amountUsd },
    });
    return sendCommand(context, client, 'acceptOffer', {
      params: { id },
      body: { signedName: fullName },
    });
  }

  private async *repayLoan(loanId: string) {
    const { random } = this.context;
    let loan = await this.readLoan(loanId);
    while (loan.nextDueDate !== null) {
      yield* this.waitUntil(
        parseDay(loan.nextDueDate) + random.drawInteger(...this.pattern.delayDays),
      );
      loan = await this.readLoan(loanId);
      const shown = {
        nextCents: parseAmount(loan.nextPaymentAmount),
        payoffCents: parseAmount(loan.payoffAmount),
      };
      for (const cents of this.pattern.listTransfers(shown, random)) {
        this.officerAgent.receiveTransfer(loan, cents);
      }
      if (random.drawChance(40)) this.officerAgent.requestWaiver(loanId);
      yield* this.waitForOfficer();
      loan = await this.readLoan(loanId);
    }
    if (loan.refundDue !== '0.00') this.officerAgent.sendRefund(loan);
    yield* this.waitForOfficer();
  }

  private async readLoan(id: string) {
    const loan = await this.client.callRoute('getLoan', { params: { id } });
    this.context.auditor.checkLoan(loan);
    return loan;
  }
}
