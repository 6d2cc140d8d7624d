import type { StatementReport } from '@ponleu/contract';
import Papa from 'papaparse';
import type { UserClient } from '../../dev/scenario/user-client';

const DEFAULT_CREDIT = {
  bankTxnId: '700FT1',
  remark: '',
  amount: '17.75',
  currency: 'USD',
  /** On the date of START_TIME, and before it. */
  time: 'Jan 11, 2027 09:30 AM',
  sender: 'SAMPLE DARA (000 246 810)',
};

type CreditInput = Partial<typeof DEFAULT_CREDIT>;

/** A statement with ABA's columns and wording. */
export function buildStatement(credits: CreditInput[], delimiter = ',') {
  const rows = credits.map((credit) => {
    const { bankTxnId, remark, amount, currency, time, sender } = { ...DEFAULT_CREDIT, ...credit };
    const details = `FUNDS RECEIVED FROM ${sender} ORIGINAL AMOUNT ${amount} ${currency} REF# ${bankTxnId} ON ${time} REMARK: ${remark}`;
    return [time.slice(0, 12), details, amount, currency, '', ''];
  });
  const fields = ['Date', 'Transaction Details', 'Money In', 'Ccy', 'Money Out', 'Ccy'];
  return Papa.unparse([fields, ...rows], { delimiter });
}

/** Credits of one cent, with distinct bank IDs, that take their remarks from `remarks` in turn. */
export function buildCredits(creditCount: number, remarks: string[]): CreditInput[] {
  return Array.from({ length: creditCount }, (_, index) => ({
    bankTxnId: `701FT${index}`,
    amount: '0.01',
    remark: remarks[index % remarks.length],
  }));
}

export function previewStatement(officer: UserClient, credits: CreditInput[]) {
  return officer.callRoute('importStatement', {}, { rawBody: buildStatement(credits) });
}

export function commitStatement(officer: UserClient, credits: CreditInput[]) {
  return officer.callRoute(
    'importStatement',
    { query: { commit: 'true' } },
    { rawBody: buildStatement(credits) },
  );
}

/** "matched", or "outcome: reason", for each row. */
export function listOutcomes({ rows }: StatementReport) {
  return rows.map(({ outcome, reason }) => (reason ? `${outcome}: ${reason}` : outcome));
}

export async function listReceipts(officer: UserClient, status?: 'dismissed') {
  return (await officer.callRoute('listReceipts', { query: { status } })).items;
}
