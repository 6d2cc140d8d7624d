import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToStatus = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const getStatus = (): boolean => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToStatus, getStatus);
}
