import type { StatementReport } from '@ponleu/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/lib/services';

const MUTATION_KEY = ['importStatement'];

interface StatementImport {
  /** Ignored while an import is in flight. A failure is stored in `error`. */
  sendText: (text: string, onSuccess: (report: StatementReport) => void) => void;
  isPending: boolean;
  error: Error | null;
}

/** Needs no Idempotency-Key, because the server posts each credit once however often it is sent. */
export function useStatementImport({ commit }: { commit: boolean }): StatementImport {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationKey: MUTATION_KEY,
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (text: string) =>
      api.callRoute('importStatement', { query: { commit: commit ? 'true' : 'false' } }, { text }),
    // A commit that failed may have posted some batches.
    onSettled() {
      if (commit) void queryClient.invalidateQueries();
    },
  });
  return {
    sendText(text, onSuccess) {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
      mutate(text, { onSuccess: (report) => onSuccess(report) });
    },
    isPending,
    error,
  };
}
