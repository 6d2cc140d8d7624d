import { useEffect, useState } from 'react';

const DEFAULT_DURATION_MS = 8_000;

/** State for a text that confirms an action. It returns to null after `durationMs`. */
export function useConfirmation(
  durationMs = DEFAULT_DURATION_MS,
): [string | null, (text: string | null) => void] {
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => setText(null), durationMs);
    return () => clearTimeout(timer);
  }, [text, durationMs]);

  return [text, setText];
}
