import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewScreen } from '@/components/review/review-screen';

export default function ReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewScreen applicationId={id} />;
}
