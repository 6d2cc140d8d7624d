import { calculateQuote, type LoanTerms } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { QuoteRows } from './quote-rows';

/** The cost of `terms`, computed on the device, as rows for a Card. */
export function CostBreakdown({ terms }: { terms: LoanTerms }): ReactNode {
  return <QuoteRows quote={calculateQuote(terms)} />;
}
