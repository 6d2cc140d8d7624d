import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { useSlotLabel } from '@/hooks/use-slot-label';
import type { SlotState } from '@/lib/kyc/slot-states';
import { photoFiles } from '@/lib/platform/photo-files';
import { PhotoView } from './photo-box';

interface PhotoSheetProps {
  state: SlotState;
  onRetake: () => void;
  onClose: () => void;
}

export function PhotoSheet({
  state: { slot, photo },
  onRetake,
  onClose,
}: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useKycDraft();
  const label = useSlotLabel()(slot);
  const uri = photo && photoFiles.findPhotoUri(userId, photo.id);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Button
          label={t('kyc.camera.retake')}
          icon="photo-camera"
          variant="secondary"
          onPress={onRetake}
        />
      }
    >
      {uri ? (
        <PhotoView uri={uri} label={label} />
      ) : (
        <Banner tone="success" message={t('kyc.photos.storedOnly')} />
      )}
    </Sheet>
  );
}
