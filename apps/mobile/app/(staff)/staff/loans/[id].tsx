import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffLoanScreen } from '@/components/corrections/staff-loan-screen';

export default function StaffLoanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffLoanScreen key={id} loanId={id} />;
}
