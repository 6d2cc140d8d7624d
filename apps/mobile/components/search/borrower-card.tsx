import { formatPhone, type BorrowerSummary, type SearchResult } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';

export type MatchKind = Exclude<SearchResult['matchedBy'], 'name'>;

interface BorrowerCardProps {
  borrower: BorrowerSummary;
  matchKinds: MatchKind[];
}

export function BorrowerCard({ borrower, matchKinds }: BorrowerCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkCard onPress={() => router.navigate(`/staff/borrowers/${borrower.id}`)}>
      <Text variant="strong">{borrower.fullName ?? t('search.noName')}</Text>
      <Row wrap>
        <Text color="muted">{formatPhone(borrower.phone)}</Text>
        {matchKinds.map((kind) => (
          <StatusPill key={kind} label={t(`search.matchedBy.${kind}`)} tone="info" />
        ))}
        {borrower.isDeleted && <StatusPill label={t('search.deleted')} tone="neutral" />}
      </Row>
    </LinkCard>
  );
}
