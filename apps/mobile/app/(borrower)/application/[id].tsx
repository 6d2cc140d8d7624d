import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ApplicationScreen } from '@/components/application/application-screen';

export default function ApplicationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ApplicationScreen id={id} />;
}
