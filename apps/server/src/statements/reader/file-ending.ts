import { Refusal } from '../../platform/refusal';
import type { Credit } from './read-credit';

/** A shorter ID may be a running number, whose length varies. */
const MIN_FIXED_ID_LENGTH = 8;

/** "100FT42" gives "000FT00". */
function getIdFormat(bankTxnId: string): string {
  return bankTxnId.replace(/\d/g, '0');
}

/** Text that is cut off inside a bank ID still parses, and the shortened ID passes for a new one. */
export class FileEnding {
  private readonly earlierIdFormats = new Set<string>();
  private lastCredit: Credit | undefined;

  /** Call it on each credit of the file, in order. */
  addCredit(credit: Credit): void {
    const earlierId = this.lastCredit?.bankTxnId;
    if (earlierId) this.earlierIdFormats.add(getIdFormat(earlierId));
    this.lastCredit = credit;
  }

  /** Refuses `text` if it stops partway through the format that all earlier IDs share. */
  checkLastId(text: string): void {
    const { line, bankTxnId } = this.lastCredit ?? {};
    if (!line || !bankTxnId || !text.endsWith(bankTxnId) || this.earlierIdFormats.size !== 1)
      return;
    const [format = ''] = this.earlierIdFormats;
    const isPrefix = format.slice(0, -1).startsWith(getIdFormat(bankTxnId));
    if (isPrefix && format.length >= MIN_FIXED_ID_LENGTH)
      throw new Refusal('statement_truncated', { values: { line, value: bankTxnId } });
  }

  /** The line of the credit whose bank ID is the last thing in `text`. */
  findEndingLine(text: string): number | undefined {
    const { line, bankTxnId } = this.lastCredit ?? {};
    return bankTxnId && text.trimEnd().endsWith(bankTxnId) ? line : undefined;
  }
}
