import { expect } from 'vitest';
import { test } from '../support/api-test';

test('starts with the holidays of 2027', async ({ server }) => {
  const officer = await server.getOfficer();

  const { items } = await officer.callRoute('listHolidays', {});

  expect(items).toHaveLength(22);
  expect(items[2]).toEqual({ date: '2027-03-08', name: "ទិវានារីអន្តរជាតិ / Women's Day" });
});

test('saving a listed date renames it', async ({ server }) => {
  const officer = await server.getOfficer();
  await officer.callRoute('saveHoliday', {
    params: { date: '2027-12-29' },
    body: { name: 'Sample Day' },
  });

  const { items } = await officer.callRoute('listHolidays', { query: { after: '2027-12-01' } });

  expect(items).toEqual([{ date: '2027-12-29', name: 'Sample Day' }]);
});

test('pages by date', async ({ server }) => {
  const officer = await server.getOfficer();
  const all = await officer.callRoute('listHolidays', {});

  const first = await officer.callRoute('listHolidays', { query: { limit: 11 } });
  const second = await officer.callRoute('listHolidays', {
    query: { limit: 11, cursor: first.nextCursor },
  });

  expect([...first.items, ...second.items]).toEqual(all.items);
  expect(second.nextCursor).toBeNull();
});

test.for([
  { date: '2027-02-29', name: 'Sample Day', field: 'date' },
  { date: '2027-02-26', name: ' \u200b', field: 'name' },
])('refuses a malformed $field', async ({ date, name, field }, { server }) => {
  const officer = await server.getOfficer();

  const refusal = await officer.getRefusal('saveHoliday', { params: { date }, body: { name } });

  expect(refusal).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
});

test('removing an unlisted date answers 404', async ({ server }) => {
  const officer = await server.getOfficer();

  const refusal = await officer.getRefusal('deleteHoliday', { params: { date: '2027-02-02' } });

  expect(refusal.status).toBe(404);
});
