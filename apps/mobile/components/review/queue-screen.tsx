import type { StaffApplication } from '@ponleu/contract';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/paged-list';
import { colors, spacing } from '@/constants/theme';
import { useQueue } from '@/hooks/use-review';
import { useReviewFlow } from '@/hooks/use-review-flow';
import { QueueRow } from './queue-row';
import { ReviewDetail } from './review-detail';

/** The narrowest window that fits the sidebar, the list and a readable detail. */
const SPLIT_VIEW_WIDTH = 1100;

function getApplicationId({ id }: StaffApplication): string {
  return id;
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const isSplit = useWindowDimensions().width >= SPLIT_VIEW_WIDTH;
  const queue = useQueue();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { previousOutcome, isQueueExhausted, openNext, resetFlow } = useReviewFlow(
    queue,
    setSelectedId,
  );
  const openApplication = useCallback(
    (id: string) => {
      resetFlow();
      if (isSplit) setSelectedId(id);
      else router.navigate(`/staff/applications/${id}`);
    },
    [isSplit, resetFlow],
  );
  const renderRow = useCallback(
    (application: StaffApplication) => (
      <QueueRow
        application={application}
        isSelected={isSplit && application.id === selectedId}
        onOpen={openApplication}
      />
    ),
    [isSplit, openApplication, selectedId],
  );
  // Flagged rows come first, so either count is exact unless it covers every loaded row.
  const formatCount = (count: number): string =>
    `${count}${queue.hasNextPage && count === queue.data?.length ? '+' : ''}`;
  const figures = queue.data && [
    { label: t('review.waiting'), value: formatCount(queue.data.length) },
    {
      label: t('review.flagged'),
      value: formatCount(queue.data.filter(({ flagged }) => flagged).length),
    },
  ];

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.pane}>
        <ListScreen
          header={{ title: t('review.queueTitle'), subtitle: t('review.queueSubtitle'), figures }}
          query={queue}
          getKey={getApplicationId}
          renderItem={renderRow}
          recyclesRows
          empty={{
            icon: 'task-alt',
            title: t('review.emptyTitle'),
            message: t('review.emptyMessage'),
          }}
        />
      </View>
      {isSplit && (
        <View style={styles.pane}>
          {selectedId === null ? (
            <EmptyState
              icon="fact-check"
              title={t('review.chooseTitle')}
              message={t('review.chooseMessage')}
            />
          ) : (
            <ReviewDetail
              key={selectedId}
              applicationId={selectedId}
              previousOutcome={previousOutcome}
              isQueueExhausted={isQueueExhausted}
              onDone={openNext}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xs, backgroundColor: colors.canvas },
  listPane: { width: 320 },
  pane: { flex: 1, justifyContent: 'center' },
});
