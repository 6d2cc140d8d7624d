import assert from 'node:assert/strict';
import { attemptCommand, type AgentContext } from './agent-context';

/** On some days, tries to contact one borrower at every hour offered, and leaves refusal to the server. */
export class CollectorAgent {
  private loanId: string | null = null;

  constructor(private readonly context: AgentContext) {}

  planDay(latestLoanId: string | undefined) {
    const { auditor, random } = this.context;
    this.loanId = null;
    if (latestLoanId === undefined || !random.drawChance(2)) return;
    if (auditor.getModel(latestLoanId).getStatus() === 'overdue' || random.drawChance(5)) {
      this.loanId = latestLoanId;
    }
  }

  async attemptContact() {
    const { auditor, random, collectors, eventCounts } = this.context;
    if (this.loanId === null) return;
    const { status } = await attemptCommand(
      this.context,
      random.drawItem(collectors),
      'logContact',
      {
        params: { id: this.loanId },
        body: { channel: random.drawItem(['call', 'sms', 'in_app']), note: 'Simulated' },
      },
    );
    assert.ok([200, 409, 422].includes(status), `Unexpected reply to a contact: status=${status}`);
    auditor.checkContactAttempt(this.loanId, status === 200);
    eventCounts[status === 200 ? 'contact' : 'refusedContact'] += 1;
  }
}
