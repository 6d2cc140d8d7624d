import { useIsWide } from '@/hooks/use-is-wide';
import { goBack } from '@/lib/navigation';

/** `onBack` for a screen that More lists. On a wide screen it is in the sidebar, and has none. */
export function useBackToMore(): (() => void) | undefined {
  return useIsWide() ? undefined : goBack;
}
