import { expect } from 'vitest';
import { test } from '../support/api-test';

test('lists who did what to one application and its loan, newest first', async ({ server }) => {
  const { loan } = await server.createSignedLoan();
  await server.createApplication();
  const officer = await server.createStaff('officer', 'Sample Bopha');
  await officer.callRoute('recordDisbursement', {
    params: { id: loan.id },
    body: { bankTxnId: 'SENT-1' },
  });

  const { items } = await officer.callRoute('listAuditEvents', {
    params: { id: loan.applicationId },
  });

  expect(items).toMatchObject([
    {
      action: 'disbursement_recorded',
      staffName: 'Sample Bopha',
      amount: '50.00',
      details: { bankTxnId: 'SENT-1' },
    },
    { action: 'offer_accepted', actorRole: 'borrower', staffName: null },
    { action: 'application_approved', actorRole: 'officer' },
    { action: 'application_submitted', actorRole: 'borrower' },
  ]);
});

test('names the photo that was viewed', async ({ server }) => {
  const { application } = await server.createApplication();
  const params = { id: application.id };
  const officer = await server.getOfficer();
  const { photos } = await officer.callRoute('getReview', { params });
  await officer.sendRequest('getDocumentFile', { params: { id: photos.at(-1).id } });

  const { items } = await officer.callRoute('listAuditEvents', { params });

  expect(items[0]).toMatchObject({
    action: 'photo_viewed',
    details: { kind: 'statement', monthCovered: '2026-12-01' },
  });
});

test('gives the reason for a reversal', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  const { payment } = await server.recordPayment(loan, '5.00');
  const officer = await server.getOfficer();
  await officer.callRoute('reversePayment', {
    params: { id: payment.id },
    body: { reason: 'Wrong loan' },
  });

  const { items } = await officer.callRoute('listAuditEvents', {
    params: { id: loan.applicationId },
  });

  expect(items[0].details).toMatchObject({ entryKind: 'payment', reason: 'Wrong loan' });
});

test('pages through events of the same instant', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  const params = { id: loan.applicationId };
  const officer = await server.getOfficer();
  const all = await officer.callRoute('listAuditEvents', { params });

  const first = await officer.callRoute('listAuditEvents', { params, query: { limit: 3 } });
  const second = await officer.callRoute('listAuditEvents', {
    params,
    query: { cursor: first.nextCursor },
  });

  expect([...first.items, ...second.items]).toEqual(all.items);
});
