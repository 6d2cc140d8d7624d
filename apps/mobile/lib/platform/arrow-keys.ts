import { Platform } from 'react-native';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

/** Calls `onStep` with -1 or 1, and returns the unsubscribe function. A phone has no such keys. */
export function subscribeToArrowKeys(onStep: (step: number) => void): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const handleKeyDown = ({ key }: KeyboardEvent): void => {
    const step = STEPS[key];
    if (step) onStep(step);
  };
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
