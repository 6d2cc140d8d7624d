import type { DocumentKind } from '@ponleu/rules';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconBadge, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import type { SlotState } from '@/lib/kyc/slot-states';
import { photoFiles } from '@/lib/platform/photo-files';
import { UploadFailure, UploadProgress } from './upload-status';

const kindIcons: Record<DocumentKind, IconName> = {
  id_front: 'badge',
  id_back: 'credit-card',
  selfie: 'face',
  work_id: 'work-outline',
  statement: 'receipt-long',
};

const statusColors = { missing: 'muted', sent: 'success', failed: 'danger' } as const;

function SlotThumbnail({ slot, status, photo }: SlotState): ReactNode {
  const { userId } = useKycDraft();
  const uri = photo && photoFiles.findPhotoUri(userId, photo.id);
  if (uri)
    return (
      <Image source={{ uri }} cachePolicy="none" alt="" aria-hidden style={styles.thumbnail} />
    );
  if (status === 'sent') return <IconBadge name="check" tone="success" />;
  return <IconBadge name={kindIcons[slot.kind]} />;
}

interface SlotRowProps {
  state: SlotState;
  label: string;
  onPress?: () => void;
}

export function SlotRow({ state, label, onPress }: SlotRowProps): ReactNode {
  const { t } = useTranslation();
  // With large text, the label needs the thumbnail's width, or it breaks inside a word.
  const hasThumbnail = !useIsLargeText();
  const { status, photo } = state;
  const content = (
    <>
      {hasThumbnail && <SlotThumbnail {...state} />}
      <Column fill gap="none">
        <Text variant="strong">{label}</Text>
        {status === 'queued' ? (
          photo && <UploadProgress photo={photo} />
        ) : (
          <Text variant="small" color={statusColors[status]}>
            {t(`kyc.slotStatus.${status}`)}
          </Text>
        )}
      </Column>
    </>
  );
  return (
    <Column gap="sm">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.row}>
          {content}
          <Icon
            name={status === 'missing' ? 'photo-camera' : 'chevron-right'}
            color={colors.textMuted}
          />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {photo?.status === 'failed' && <UploadFailure photo={photo} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 44, height: 44, borderRadius: radii.control },
});
