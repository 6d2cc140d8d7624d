import { MIN_LOAN_USD, type TermMonths } from '@ponleu/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

export interface LoanChoice {
  amountUsd: number;
  termMonths: TermMonths;
}

/** The smallest amount and the term with the lowest total cost. */
export const DEFAULT_LOAN_CHOICE: LoanChoice = { amountUsd: MIN_LOAN_USD, termMonths: 2 };

interface LoanDraft {
  userId: string | undefined;
  choice: LoanChoice;
}

const EMPTY_DRAFT: LoanDraft = { userId: undefined, choice: DEFAULT_LOAN_CHOICE };

const useDraftStore = create<LoanDraft>()(
  persist(() => EMPTY_DRAFT, {
    name: 'ponleu.loan-draft',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getUserChoice(draft: LoanDraft, userId: string | undefined): LoanChoice {
  return draft.userId === userId ? draft.choice : DEFAULT_LOAN_CHOICE;
}

/** The amount is capped, because the limit may have dropped since the draft was saved. */
export function useLoanDraft(creditLimitUsd: number): LoanChoice {
  const userId = useSession((session) => session.user?.id);
  const choice = useDraftStore((draft) => getUserChoice(draft, userId));
  return { ...choice, amountUsd: Math.min(choice.amountUsd, creditLimitUsd) };
}

export function updateLoanDraft(changes: Partial<LoanChoice>): void {
  const userId = useSession.getState().user?.id;
  useDraftStore.setState((draft) => ({
    userId,
    choice: { ...getUserChoice(draft, userId), ...changes },
  }));
}

export function clearLoanDraft(): void {
  useDraftStore.setState(EMPTY_DRAFT);
  useDraftStore.persist.clearStorage();
}
