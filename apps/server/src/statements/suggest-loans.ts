import type { LoanSuggestion } from '@ponleu/contract';
import { formatDecimal, isUnsettled } from '@ponleu/rules';
import { loadSnapshots, type LoanSnapshot } from '../loans/snapshot';
import type { LoanRecord } from '../loans/tables';
import type { Context } from '../platform/context';
import { findPaymentRefs, findSimilarPaymentRefs } from './references';
import type { TransferDetails } from './statement-details';

const MAX_SUGGESTIONS = 3;

type Evidence = LoanSuggestion['evidence'][number];

/** A sender's unsettled loans, or else their newest one, which they may have paid twice. */
function selectSenderLoans(loans: LoanRecord[]): LoanRecord[] {
  const unsettled = loans.filter(({ status }) => isUnsettled(status));
  if (unsettled.length > 0) return unsettled;
  return loans
    .toSorted((left, right) => right.signedAt.getTime() - left.signedAt.getTime())
    .slice(0, 1);
}

function isDisbursed(loan: LoanRecord): boolean {
  return loan.disbursedAt !== null;
}

/** Merges the candidates by loan. More evidence ranks first, and then the order of `candidates`. */
function rankSuggestions(candidates: [Evidence, LoanSnapshot[]][]): LoanSuggestion[] {
  return [...new Set(candidates.flatMap(([, snapshots]) => snapshots))]
    .map((snapshot) => ({
      loanId: snapshot.loan.id,
      paymentRef: snapshot.loan.paymentRef,
      borrowerName: snapshot.loan.borrowerName,
      status: snapshot.state.status,
      nextPaymentAmount: formatDecimal(snapshot.state.nextPaymentCents),
      evidence: candidates
        .filter(([, snapshots]) => snapshots.includes(snapshot))
        .map(([evidence]) => evidence),
    }))
    .sort((left, right) => right.evidence.length - left.evidence.length)
    .slice(0, MAX_SUGGESTIONS);
}

/** For each of `transfers`, the disbursed loans that it may belong to. Uses three queries. */
export async function suggestLoans(
  context: Context,
  transfers: TransferDetails[],
): Promise<LoanSuggestion[][]> {
  const { stores } = context;
  const lookups = transfers.map(({ remark, senderAccountNo }) => {
    const exactRefs = findPaymentRefs(remark);
    const similarRefs = findSimilarPaymentRefs(remark).filter((ref) => !exactRefs.includes(ref));
    return { exactRefs, similarRefs, senderAccountNo };
  });
  const [referencedLoans, accountLoans] = await Promise.all([
    stores.loans.findLoans({
      paymentRefs: lookups.flatMap(({ exactRefs, similarRefs }) => [...exactRefs, ...similarRefs]),
    }),
    stores.statements.findAccountLoans(lookups.flatMap((lookup) => lookup.senderAccountNo ?? [])),
  ]);
  const senderLoans = lookups.map(({ senderAccountNo }) =>
    selectSenderLoans(
      accountLoans
        .filter(({ accountNo }) => accountNo === senderAccountNo)
        .map(({ loan }) => loan)
        .filter(isDisbursed),
    ),
  );
  const candidates = [...referencedLoans.filter(isDisbursed), ...new Set(senderLoans.flat())];
  const snapshots = await loadSnapshots(context, candidates);
  const snapshotsByRef = new Map(snapshots.map((snapshot) => [snapshot.loan.paymentRef, snapshot]));
  const getSnapshots = (paymentRefs: string[]): LoanSnapshot[] =>
    paymentRefs.flatMap((paymentRef) => snapshotsByRef.get(paymentRef) ?? []);

  return lookups.map(({ exactRefs, similarRefs }, index) => {
    const senderRefs = senderLoans[index]?.map(({ paymentRef }) => paymentRef) ?? [];
    return rankSuggestions([
      ['reference', getSnapshots(exactRefs)],
      ['similar_reference', getSnapshots(similarRefs)],
      ['sender_account', getSnapshots(senderRefs)],
    ]);
  });
}
