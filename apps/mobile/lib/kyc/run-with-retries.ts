/** Runs `attempt`, and again after each of `delaysMs` for as long as it fails with a retryable error. */
export async function runWithRetries<Result>(
  attempt: () => Promise<Result>,
  delaysMs: readonly number[],
  isRetryable: (error: unknown) => boolean,
): Promise<Result> {
  for (const delayMs of delaysMs) {
    try {
      return await attempt();
    } catch (error) {
      if (!isRetryable(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return attempt();
}
