import { useEffect, useState } from 'react';
import { getServerTimeMs } from '@/store/server-clock';

const TICK_INTERVAL_MS = 1000;

/** Whole seconds until `deadlineMs` on the server's clock, and then 0. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
