import { sendDueSms } from '@ponleu/server/messages/send-due-sms';
import { runNightlyJob } from '@ponleu/server/platform/jobs/nightly-job';
import assert from 'node:assert/strict';
import { listDifferences } from '../support/books';
import { startTestServer } from '../support/test-server';
import { EVENT_NAMES, type AgentContext } from './agent-context';
import { Auditor } from './auditor/auditor';
import { formatDay } from './auditor/units';
import { BorrowerAgent } from './borrower-agent';
import { CollectorAgent } from './collector-agent';
import { OfficerAgent } from './officer-agent';
import { Random } from './random';
import { REPAYMENT_PATTERNS } from './repayment-patterns';

const DAY_COUNT = 365;
const AUDIT_INTERVAL_DAYS = 7;
const CONCURRENCY = 4;

interface Agents {
  borrower: BorrowerAgent;
  officer: OfficerAgent;
  collector: CollectorAgent;
}

type AgentStep = (agents: Agents) => Promise<void> | void;

const attemptContact: AgentStep = ({ collector }) => collector.attemptContact();

/** Four contact attempts fall within contact hours, and three outside them. */
const DAILY_STEPS: [localTime: string, step: AgentStep][] = [
  ['00:10:00', ({ collector, officer }) => collector.planDay(officer.disbursedLoans.at(-1)?.id)],
  ['07:59:59', attemptContact],
  ['08:00:00', attemptContact],
  ['10:00:00', ({ borrower }) => borrower.runDay()],
  ['10:00:00', attemptContact],
  ['17:59:59', attemptContact],
  ['17:59:59', attemptContact],
  ['18:00:00', attemptContact],
  ['18:30:00', ({ officer }) => officer.runDueTasks()],
  ['23:59:59', attemptContact],
];

function createAgents(context: AgentContext, index: number): Agents {
  const patterns = Object.values(REPAYMENT_PATTERNS);
  const officer = new OfficerAgent(context);
  const borrower = new BorrowerAgent(context, officer, patterns[index % patterns.length]);
  return { borrower, officer, collector: new CollectorAgent(context) };
}

async function runStep(allAgents: Agents[], step: AgentStep) {
  const queue = allAgents.entries();
  const runWorker = async () => {
    for (const [index, agents] of queue) {
      try {
        await step(agents);
      } catch (cause) {
        throw new Error(`Agent step failed: borrowerIndex=${index}`, { cause });
      }
    }
  };
  const workers = Array.from({ length: CONCURRENCY }, runWorker);
  // Every worker finishes before a failure closes the server.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

async function runDay(context: AgentContext, allAgents: Agents[], day: number) {
  const { server, random, eventCounts } = context;
  server.setTime(`${formatDay(day)}T00:05:00`);
  if (random.drawChance(20)) eventCounts.missedNight += 1;
  else await runNightlyJob(server.services);
  for (const [localTime, step] of DAILY_STEPS) {
    server.setTime(`${formatDay(day)}T${localTime}`);
    await runStep(allAgents, step);
    if (random.drawChance(30)) await sendDueSms(server.services);
  }
}

async function auditBooks({ server, officer, auditor }: AgentContext) {
  assert.deepEqual(await listDifferences(server), []);
  auditor.checkTrialBalance(await officer.callRoute('getTrialBalance', {}));
}

/** Lets the officers finish, then compares the records with the transfers that really took place. */
async function reconcileBooks(context: AgentContext, allAgents: Agents[]) {
  const { server, officer, auditor } = context;
  while (allAgents.some((agents) => agents.officer.hasPendingTasks())) {
    server.advanceDays(1);
    await runStep(allAgents, (agents) => agents.officer.runDueTasks());
  }
  await auditBooks(context);
  auditor.checkReconciledBank(await officer.callRoute('getTrialBalance', {}));
  await runStep(allAgents, async (agents) => {
    for (const { id } of agents.officer.disbursedLoans) {
      const loan = await officer.callRoute('getLoan', { params: { id } });
      const contacts = await officer.callRoute('listContacts', {
        params: { id },
        query: { limit: 200 },
      });
      auditor.checkReconciledLoan(loan, contacts.items.length);
    }
  });
  for (const sms of server.services.sms.messages) auditor.checkSms(sms);
}

/** Takes `borrowerCount` borrowers through a year over HTTP. Returns how often each event occurred. */
export async function runSimulation({
  seed,
  borrowerCount,
}: {
  seed: string;
  borrowerCount: number;
}) {
  const server = await startTestServer({ backend: 'postgres' });
  const { clock } = server.services;
  try {
    const context: AgentContext = {
      server,
      officer: await server.getOfficer(),
      collectors: [await server.createStaff('collector'), await server.createStaff('collector')],
      auditor: new Auditor(() => clock.getNow()),
      eventCounts: Object.fromEntries(
        EVENT_NAMES.map((name) => [name, 0]),
      ) as AgentContext['eventCounts'],
      random: new Random(seed),
    };
    const allAgents = Array.from({ length: borrowerCount }, (_, index) =>
      createAgents({ ...context, random: new Random(`${seed}/${index}`) }, index),
    );
    for (let day = 0; day < DAY_COUNT; day += 1) {
      await runDay(context, allAgents, day);
      if (day % AUDIT_INTERVAL_DAYS === 0) await auditBooks(context);
    }
    await reconcileBooks(context, allAgents);
    return context.eventCounts;
  } catch (cause) {
    const command = `npm run simulate -- --seed ${seed} --borrowers ${borrowerCount}`;
    throw new Error(
      `Simulation failed at ${clock.getNow().toISOString()}. Repeat it with: ${command}`,
      { cause },
    );
  } finally {
    await server.close();
  }
}
