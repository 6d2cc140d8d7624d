import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { cacheStorage } from '@/lib/platform/storage';

/** The server's clock minus the phone's, measured on each reply and kept for an offline start. */
export const useServerClock = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'ponleu.server-clock',
    storage: createJSONStorage(() => cacheStorage),
    skipHydration: true,
  }),
);

/** Smaller changes are network latency, and would redraw the screen on every reply. */
const MIN_CHANGE_MS = 5000;

export function recordServerTime(serverTime: Date): void {
  const offsetMs = serverTime.getTime() - Date.now();
  if (Math.abs(offsetMs - useServerClock.getState().offsetMs) > MIN_CHANGE_MS)
    useServerClock.setState({ offsetMs });
}

export function getServerTimeMs(): number {
  return Date.now() + useServerClock.getState().offsetMs;
}
