import { expect } from 'vitest';
import { test } from '../support/loan-test';

const buildRequest = ({ id }, amount = '17.75') => ({ params: { id }, body: { amount } });

test('a notice reaches staff and changes no balance', async ({
  officer,
  borrower,
  loan,
  reloadLoan,
}) => {
  await borrower.callRoute('createNotice', buildRequest(loan));
  expect((await officer.callRoute('listNotices', {})).items).toMatchObject([
    { amount: '17.75', paymentRef: loan.paymentRef },
  ]);
  expect(await reloadLoan()).toEqual(loan);
});

test('a second notice replaces the first', async ({ officer, borrower, loan }) => {
  await borrower.callRoute('createNotice', buildRequest(loan));
  await borrower.callRoute('createNotice', buildRequest(loan, '20'));
  expect((await officer.callRoute('listNotices', {})).items).toMatchObject([{ amount: '20.00' }]);
});

test('a recorded payment closes the notice', async ({ server, borrower, loan }) => {
  const notice = await borrower.callRoute('createNotice', buildRequest(loan));
  expect((await borrower.callRoute('getHome', {})).notice).toEqual(notice);
  await server.recordPayment(loan, '17.75');
  expect((await borrower.callRoute('getHome', {})).notice).toBeNull();
});

test('an officer can dismiss a notice', async ({ officer, borrower, loan }) => {
  const { id } = await borrower.callRoute('createNotice', buildRequest(loan));
  await officer.callRoute('dismissNotice', { params: { id } });
  expect((await officer.callRoute('listNotices', {})).items).toEqual([]);
});

test('a settled loan takes no notice', async ({ server, borrower, loan }) => {
  await server.recordPayment(loan, loan.payoffAmount);
  expect(await borrower.getRefusal('createNotice', buildRequest(loan))).toMatchObject({
    status: 409,
    code: 'nothing_to_pay',
  });
});
