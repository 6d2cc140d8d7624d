import type { LoanRecord } from '../../loans/tables';

type Value = string | number | boolean | null;

export interface Difference {
  /** Null when the difference belongs to no single loan. */
  loan: Pick<LoanRecord, 'id' | 'paymentRef'> | null;
  /** Such as "loan.payoffCents" or "installment[2].status". */
  field: string;
  stored: Value;
  expected: Value;
}

/** Compares the named fields of one record. A record that only one side has is one difference. */
export function compareRecords<Name extends string>(
  loan: Difference['loan'],
  recordName: string,
  fieldNames: readonly Name[],
  { stored, expected }: Record<'stored' | 'expected', Record<NoInfer<Name>, Value> | undefined>,
): Difference[] {
  if (!stored || !expected) {
    return [
      {
        loan,
        field: recordName,
        stored: stored ? 'present' : 'absent',
        expected: expected ? 'present' : 'absent',
      },
    ];
  }
  return fieldNames
    .filter((name) => stored[name] !== expected[name])
    .map((name) => ({
      loan,
      field: `${recordName}.${name}`,
      stored: stored[name],
      expected: expected[name],
    }));
}

export function formatDifference({ loan, field, stored, expected }: Difference): string {
  const subject = loan ? `Loan ${loan.id} (${loan.paymentRef})` : 'Books';
  return `${subject}: ${field}: stored=${stored}, expected=${expected}`;
}
