import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';
import { useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

/** A link into a protected group falls back to index, which leads to the user's own home. */
export default function RootLayout(): ReactNode {
  const role = useSession((state) => state.user?.role);
  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={role === undefined}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'borrower'}>
          <Stack.Screen name="(borrower)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'officer' || role === 'collector'}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
