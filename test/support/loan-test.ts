import { test as apiTest } from './api-test';

/** Adds an officer, and a US$50 loan over 3 months that was disbursed on 11 January 2027. */
export const test = apiTest.extend({
  officer: async ({ server }, provide) => provide(await server.getOfficer()),
  activeLoan: async ({ server }, provide) => provide(await server.createActiveLoan()),
  loan: ({ activeLoan }, provide) => provide(activeLoan.loan),
  borrower: ({ activeLoan }, provide) => provide(activeLoan.borrower),
  reloadLoan: ({ borrower, loan }, provide) =>
    provide(() => borrower.callRoute('getLoan', { params: { id: loan.id } })),
});
