import type { Review } from '@ponleu/contract';

export interface DecisionSheetProps {
  review: Review;
  /** Receives a sentence that says what was done. */
  onDone: (outcome: string) => void;
  onClose: () => void;
}
