import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { UploadQueueRunner } from '@/components/kyc/upload-queue-runner';
import { BorrowerQueryScope } from '@/components/navigation/query-scope';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';
import { useSession } from '@/store/session';

export default function BorrowerLayout(): ReactNode {
  const userId = useSession((state) => state.user?.id);
  if (userId === undefined) return null;
  return (
    <BorrowerQueryScope key={userId} userId={userId}>
      <UploadQueueRunner userId={userId} />
      <Stack screenOptions={STACK_OPTIONS} />
    </BorrowerQueryScope>
  );
}
