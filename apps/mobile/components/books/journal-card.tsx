import type { JournalEntry } from '@ponleu/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { AccountLines } from './account-lines';

export const JournalCard = memo(function JournalCard({
  entry,
}: {
  entry: JournalEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { loanId, paymentRef, bankTxnId } = entry;
  const content = (
    <>
      <Row wrap justify="space-between">
        <Text variant="strong">{t(`books.journal.kinds.${entry.kind}`)}</Text>
        {paymentRef !== null && <StatusPill tone="neutral" label={paymentRef} />}
      </Row>
      <Text variant="caption" color="muted">
        {[formatDateTime(entry.postedAt), bankTxnId].filter(Boolean).join(' · ')}
      </Text>
      <AccountLines lines={entry.lines} />
    </>
  );
  if (loanId === null) return <Card>{content}</Card>;
  return <LinkCard onPress={() => router.navigate(`/staff/loans/${loanId}`)}>{content}</LinkCard>;
});
