import { useEffect, useState } from 'react';

const CONFIRMATION_DURATION_MS = 8_000;

/** A success message that clears itself, so that it gives its room back to the list. */
export function useConfirmation(): [string | null, (message: string) => void] {
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return [message, setMessage];
}
