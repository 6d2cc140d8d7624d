import type { ReviewPhoto } from '@ponleu/contract';
import { useCallback, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { usePhoto } from '@/hooks/use-photo';
import { useSlotLabel } from '@/hooks/use-slot-label';
import { subscribeToArrowKeys } from '@/lib/platform/arrow-keys';
import { PhotoStage, type PhotoStageHandle } from './photo-stage';

const ZOOM_FACTOR = 1.5;

interface LoadedPhotoProps {
  photo: ReviewPhoto;
  stageRef: Ref<PhotoStageHandle>;
  onSwipe: (step: number) => void;
}

function LoadedPhoto({ photo, stageRef, onSwipe }: LoadedPhotoProps): ReactNode {
  const label = useSlotLabel()(photo);
  const query = usePhoto(photo.id);
  if (query.data !== undefined)
    return <PhotoStage ref={stageRef} uri={query.data} label={label} onSwipe={onSwipe} />;
  return (
    <View style={styles.fallback}>
      <QueryFallback query={query} />
    </View>
  );
}

interface PhotoViewerProps {
  photos: ReviewPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const getSlotLabel = useSlotLabel();
  const insets = useSafeAreaInsets();
  const stageRef = useRef<PhotoStageHandle>(null);
  const [index, setIndex] = useState(initialIndex);
  const total = photos.length;
  const movePhoto = useCallback(
    (step: number) => setIndex((current) => (current + step + total) % total),
    [total],
  );
  useEffect(() => subscribeToArrowKeys(movePhoto), [movePhoto]);
  const photo = photos[index];
  if (!photo) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('review.viewer.title')}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <Column fill gap="none" aria-live="polite">
            <Text variant="section" color="onDark" role="heading">
              {getSlotLabel(photo)}
            </Text>
            <Text variant="small" color="onDarkMuted">
              {t('review.viewer.position', { position: index + 1, total })}
            </Text>
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} isOnDark />
        </Row>
        <LoadedPhoto key={photo.id} photo={photo} stageRef={stageRef} onSwipe={movePhoto} />
        <Row justify="center" style={styles.bar}>
          <IconButton
            icon="chevron-left"
            label={t('review.viewer.previous')}
            onPress={() => movePhoto(-1)}
            isOnDark
          />
          <IconButton
            icon="zoom-out"
            label={t('review.viewer.zoomOut')}
            onPress={() => stageRef.current?.multiplyScale(1 / ZOOM_FACTOR)}
            isOnDark
          />
          <IconButton
            icon="zoom-in"
            label={t('review.viewer.zoomIn')}
            onPress={() => stageRef.current?.multiplyScale(ZOOM_FACTOR)}
            isOnDark
          />
          <IconButton
            icon="rotate-right"
            label={t('review.viewer.rotate')}
            onPress={() => stageRef.current?.rotatePhoto()}
            isOnDark
          />
          <IconButton
            icon="chevron-right"
            label={t('review.viewer.next')}
            onPress={() => movePhoto(1)}
            isOnDark
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.deepNavy },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  fallback: { flex: 1, justifyContent: 'center', backgroundColor: colors.canvas },
});
