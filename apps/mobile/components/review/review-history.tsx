import type { Review } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationCard, LoanCard } from '@/components/search/record-cards';
import { RecordSection } from '@/components/search/record-section';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

export function ReviewHistory({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { borrower, loan, earlierLoans, previous } = review;
  return (
    <>
      {loan && (
        <RecordSection title={t('review.loan')}>
          <LoanCard loan={loan} />
        </RecordSection>
      )}
      {previous && (
        <RecordSection title={t('review.lastApplication')}>
          <ApplicationCard application={previous.application} />
          {previous.changes.length === 0 && <Text color="muted">{t('review.noChanges')}</Text>}
        </RecordSection>
      )}
      {earlierLoans.length > 0 && (
        <RecordSection title={t('review.earlierLoans')}>
          {earlierLoans.map((earlier) => (
            <LoanCard key={earlier.id} loan={earlier} />
          ))}
        </RecordSection>
      )}
      <Button
        variant="secondary"
        icon="person"
        label={t('review.openBorrower')}
        onPress={() => router.navigate(`/staff/borrowers/${borrower.id}`)}
      />
    </>
  );
}
