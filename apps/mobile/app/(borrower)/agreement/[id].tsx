import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AgreementScreen } from '@/components/offer/agreement-screen';

export default function AgreementRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AgreementScreen loanId={id} />;
}
