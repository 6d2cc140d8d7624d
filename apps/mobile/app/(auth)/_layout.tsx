import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScope } from '@/components/navigation/query-scope';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';

export default function AuthLayout(): ReactNode {
  return (
    <QueryScope>
      <Stack screenOptions={STACK_OPTIONS} />
    </QueryScope>
  );
}
