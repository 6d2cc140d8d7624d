import type { ReviewPhoto } from '@ponleu/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { usePhoto } from '@/hooks/use-photo';
import { useSlotLabel } from '@/hooks/use-slot-label';

interface PhotoTileProps {
  photo: ReviewPhoto;
  isRetakeRequested: boolean;
  onOpen: () => void;
  style: ViewStyle;
}

export function PhotoTile({ photo, isRetakeRequested, onOpen, style }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const label = useSlotLabel()(photo);
  const { data: uri, isFetching, isError, refetch } = usePhoto(photo.id);
  const isPortrait = photo.kind === 'selfie' || photo.kind === 'statement';
  const placeholder = isFetching ? (
    <ActivityIndicator color={colors.navy} />
  ) : (
    <Icon name={isError ? 'refresh' : 'cloud-off'} />
  );
  return (
    <Touchable onPress={isError ? () => void refetch() : onOpen} style={[styles.tile, style]}>
      <View aria-hidden style={[styles.frame, isPortrait && styles.portrait]}>
        {uri === undefined ? (
          placeholder
        ) : (
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Row wrap gap="xs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {photo.isNew && <StatusPill label={t('review.newPhoto')} tone="info" />}
        {isRetakeRequested && <StatusPill label={t('review.retakeRequested')} tone="warning" />}
        {isError && <StatusPill label={t('review.photoFailed')} tone="danger" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.navyTint,
  },
  portrait: { aspectRatio: 3 / 4 },
});
