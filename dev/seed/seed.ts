import type { Loan } from '@ponleu/contract';
import { addDays, getCambodiaDate, HOUR_MS } from '@ponleu/rules';
import { buildApi } from '@ponleu/server/build-api';
import { sendDueSms } from '@ponleu/server/messages/send-due-sms';
import { runNightlyJob } from '@ponleu/server/platform/jobs/nightly-job';
import { Scenario } from '../scenario/scenario';
import type { UserClient } from '../scenario/user-client';
import { createManualClock } from '../stand-ins/clock';
import { createDevServices, type DevServices } from '../stand-ins/services';
import { LOGINS, type Login } from './logins';
import { renderSamplePhoto } from './sample-photos';

/** Plays five months of lending, so that each login is in its state at `endTime`. */
async function playHistory(scenario: Scenario, endTime: Date): Promise<void> {
  const moveToDaysAgo = async (dayCount: number): Promise<void> => {
    await sendDueSms(scenario.services);
    scenario.setTime(`${addDays(getCambodiaDate(endTime), -dayCount)}T10:00:00`);
    await runNightlyJob(scenario.services);
  };
  const createStaff = ({
    role,
    label,
    phone,
  }: Login & { role: 'officer' | 'collector' }): Promise<UserClient> =>
    scenario.createStaff(role, label, phone);
  const createApplicant = ({ phone }: Login, name: string): Promise<UserClient> =>
    scenario.createApplicant({ fullName: `SAMPLE ${name}` }, phone);
  const createLoan = async (
    borrower: UserClient,
    amountUsd: number,
    termMonths: 2 | 3,
  ): Promise<Loan> => (await scenario.createActiveLoan({ borrower, amountUsd, termMonths })).loan;

  await moveToDaysAgo(140);
  const officer = await createStaff(LOGINS.officer);
  scenario.setOfficer(officer);
  await createStaff(LOGINS.secondOfficer);
  const collector = await createStaff(LOGINS.collector);
  await createStaff(LOGINS.secondCollector);
  const paidOff = await createApplicant(LOGINS.paidOff, 'DARA');
  const firstLoan = await createLoan(paidOff, 50, 2);
  await moveToDaysAgo(110);
  await scenario.recordPayment(firstLoan, '26.25');
  await moveToDaysAgo(79);
  await scenario.recordPayment(firstLoan, '26.25');
  await moveToDaysAgo(70);
  const secondLoan = await createLoan(paidOff, 70, 2);
  const capped = await createApplicant(LOGINS.capped, 'VISAL');
  const cappedLoan = await createLoan(capped, 30, 3);
  await moveToDaysAgo(40);
  await scenario.recordPayment(secondLoan, '36.75');
  const active = await createApplicant(LOGINS.active, 'BOPHA');
  const activeLoan = await createLoan(active, 50, 3);
  await moveToDaysAgo(36);
  const overdueLoan = await createLoan(await createApplicant(LOGINS.overdue, 'RITHY'), 50, 2);
  await moveToDaysAgo(32);
  const inGrace = await createApplicant(LOGINS.inGrace, 'MALIS');
  await createLoan(inGrace, 40, 3);
  await moveToDaysAgo(20);
  await scenario.recordPayment(cappedLoan, '5.00');
  await moveToDaysAgo(11);
  await scenario.recordPayment(activeLoan, '17.75');
  await scenario.recordPayment(secondLoan, '38.00');

  await moveToDaysAgo(8);
  await scenario.createApplication({
    borrower: await createApplicant(LOGINS.flagged, 'KOSAL'),
    amountUsd: 45,
  });
  const declined = await scenario.createApplication({
    borrower: await createApplicant(LOGINS.declined, 'NARY'),
  });
  await officer.callRoute('declineApplication', {
    params: { id: declined.application.id },
    body: { reason: 'documents_unclear' },
  });

  await moveToDaysAgo(1);
  await scenario.createOffer({
    borrower: await createApplicant(LOGINS.offered, 'SOPHEA'),
    amountUsd: 40,
  });
  await scenario.createSignedLoan({
    borrower: await createApplicant(LOGINS.signed, 'PISEY'),
    amountUsd: 35,
  });
  await collector.callRoute('logContact', {
    params: { id: overdueLoan.id },
    body: { channel: 'call', note: 'Will pay on payday.' },
  });
  await capped.callRoute('createNotice', {
    params: { id: cappedLoan.id },
    body: { amount: '12.00' },
  });
  const { abaAccountNo } = await capped.callRoute('getProfile', {});
  const statement = `Date,Transaction Details,Money In\n${scenario.getToday()},FUNDS RECEIVED FROM SAMPLE VISAL (${abaAccountNo}) REF# ${scenario.generateBankTxnId()} REMARK: loan,12.00`;
  await officer.callRoute('importStatement', { query: { commit: 'true' } }, { rawBody: statement });
  await inGrace.callRoute('createTicket', {
    body: { message: 'ខ្ញុំបើកប្រាក់ខែយឺត។ តើខ្ញុំអាចសងនៅថ្ងៃស្អែកបានទេ?' },
  });
  const ticket = await active.callRoute('createTicket', {
    body: { message: 'Does paying off early cost anything?' },
  });
  await officer.callRoute('replyToTicket', {
    params: { id: ticket.id },
    body: {
      message: 'No. You also save the interest of the months that have not begun.',
      closesTicket: true,
    },
  });
  await sendDueSms(scenario.services);

  // Over an hour ago, so that the seed's sign-ins use up no number's hourly allowance.
  scenario.services.clock.setNow(new Date(endTime.getTime() - 2 * HOUR_MS));
  await scenario.createBorrower(LOGINS.newcomer.phone);
  await createApplicant(LOGINS.ready, 'CHANTHA');
  const { application } = await scenario.createApplication({
    borrower: await createApplicant(LOGINS.underReview, 'SOKHA'),
  });
  await officer.callRoute('getApplication', { params: { id: application.id } });
}

/** Fills an empty database through the real routes, on a private server with a clock of its own. */
export async function seedDatabase({ database, files, clock }: DevServices): Promise<void> {
  const endTime = clock.getNow();
  const services = { ...createDevServices(database, createManualClock(endTime)), files };
  const app = await buildApi(services, {
    allowedOrigins: [],
    trustedProxies: false,
    addressLimits: null,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  try {
    await playHistory(new Scenario(url, services, renderSamplePhoto), endTime);
  } finally {
    await app.close();
  }
}
