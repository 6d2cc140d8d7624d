import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BorrowerScreen } from '@/components/search/borrower-screen';

export default function BorrowerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BorrowerScreen key={id} borrowerId={id} />;
}
