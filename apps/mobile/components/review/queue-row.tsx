import type { StaffApplication } from '@ponleu/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { formatDollars } from '@/lib/application/format-dollars';
import { useSession } from '@/store/session';
import { DeadlinePill } from './deadline-pill';

interface QueueRowProps {
  application: StaffApplication;
  isSelected: boolean;
  onOpen: (id: string) => void;
}

export const QueueRow = memo(function QueueRow({
  application,
  isSelected,
  onOpen,
}: QueueRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, fullName, amountUsd, termMonths, retakes, reviewerId, reviewerName } = application;
  const isOwn = useSession((state) => state.user?.id === reviewerId);
  return (
    <LinkCard onPress={() => onOpen(id)} isSelected={isSelected}>
      <Text variant="strong">{fullName}</Text>
      <Text variant="small" color="muted">
        {t('search.amountAndTerm', {
          amount: formatDollars(amountUsd),
          months: termMonths,
        })}
      </Text>
      <Row wrap gap="xs">
        <DeadlinePill application={application} />
        {retakes.length > 0 && <StatusPill label={t('review.awaitingPhotos')} tone="warning" />}
        {reviewerName !== null && (
          <StatusPill
            label={
              isOwn ? t('review.openedByYou') : t('review.openedBy', { officer: reviewerName })
            }
            tone="neutral"
          />
        )}
      </Row>
    </LinkCard>
  );
});
