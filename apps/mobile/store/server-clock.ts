import { create } from 'zustand';

/** The server's clock minus the phone's, measured on each reply. */
export const useServerClock = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

/** Smaller changes are network latency, and would redraw the screen on every reply. */
const MIN_CHANGE_MS = 5000;

export function recordServerTime(serverTime: Date): void {
  const offsetMs = serverTime.getTime() - Date.now();
  if (Math.abs(offsetMs - useServerClock.getState().offsetMs) > MIN_CHANGE_MS)
    useServerClock.setState({ offsetMs });
}
