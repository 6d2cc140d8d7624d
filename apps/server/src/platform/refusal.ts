import { renderText, type Language, type RefusalBody, type TextValues } from '@ponleu/contract';
import { refusals, type RefusalCode } from '@ponleu/contract/refusals';

export interface RefusalOptions {
  /** Values for the placeholders in the refusal's text. */
  values?: TextValues;
  /** The request field beside which a form should show the message. */
  field?: string;
  retryAfterSeconds?: number;
}

/** An expected rejection of a request. Throwing one rolls back the transaction. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    readonly options: RefusalOptions = {},
  ) {
    super(code);
  }

  get status(): number {
    return refusals[this.code].status;
  }

  renderBody(language: Language): RefusalBody {
    const { values, field } = this.options;
    const message = renderText(refusals[this.code], language, values);
    return { code: this.code, message, ...(field && { fields: { [field]: message } }) };
  }
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}
