import { expect, test } from 'vitest';
import { PLAIN_HEADER, readCredits, readRefusal } from './fixtures';

const FIRST_ID = '100FT31234567890';
const LAST_ID = '100FT31298765432';

function buildFile(...bankTxnIds: string[]) {
  return [PLAIN_HEADER, ...bankTxnIds.map((id) => `2027-03-02,5.00,x,${id}`)].join('\n');
}

test('a file that is cut anywhere inside its last ID is refused', async () => {
  for (let length = 1; length < LAST_ID.length; length += 1) {
    const value = LAST_ID.slice(0, length);
    expect(await readRefusal(buildFile(FIRST_ID, value))).toEqual({
      code: 'statement_truncated',
      line: 3,
      value,
    });
  }
});

test('a file that is cut inside an ID in a middle column is refused', async () => {
  const file = `Date,Amount,Transaction ID,Remark\n2027-03-02,5,${FIRST_ID},x\n2027-03-02,5,100FT312`;
  expect((await readRefusal(file)).code).toBe('statement_truncated');
});

test.each([
  ['no final line break', buildFile(FIRST_ID, LAST_ID), LAST_ID],
  ['a line break after a shorter ID', `${buildFile(FIRST_ID, '100FT312')}\n`, '100FT312'],
  ['a closing quote after a shorter ID', buildFile(FIRST_ID, '"100FT312"'), '100FT312'],
  ['a last ID of another format', buildFile(FIRST_ID, 'CASH-7'), 'CASH-7'],
  ['IDs of several lengths', buildFile(FIRST_ID, '100FT31234', '100FT312'), '100FT312'],
  ['running numbers, newest first', buildFile('T11', 'T10', 'T9'), 'T9'],
])('a file with %s is read', async (_name, file, expectedId) => {
  expect((await readCredits(file)).at(-1)?.bankTxnId).toBe(expectedId);
});
