import { getCambodiaDate, type IsoDate } from '@ponleu/rules';
import { useEffect, useState } from 'react';
import { useServerClock } from '@/store/server-clock';

const TICK_INTERVAL_MS = 15_000;

/** The server's time and Cambodian date. The phone's own clock and zone are often wrong. */
export function useServerTime(): { now: Date; today: IsoDate } {
  const offsetMs = useServerClock((state) => state.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const now = new Date(deviceTimeMs + offsetMs);
  return { now, today: getCambodiaDate(now) };
}
