import { isSameSlot, type DocumentSlot } from '@ponleu/rules';
import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useSlotLabel } from '@/hooks/use-slot-label';
import { goBack } from '@/lib/navigation';
import { CameraRefused } from './camera-refused';
import { PhotoPreview } from './photo-preview';
import { Viewfinder } from './viewfinder';

interface CameraFlowProps {
  slot: DocumentSlot;
  subtitle?: string;
  /** Saves the photo, then changes `slot` or leaves. Throws when the photo cannot be saved. */
  onAccept: (base64: string) => void;
  /** Shown below the viewfinder. */
  children?: ReactNode;
}

/** Permission, viewfinder and preview for one slot. */
export function CameraFlow({ slot, subtitle, onAccept, children }: CameraFlowProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const [capture, setCapture] = useState<{ slot: DocumentSlot; base64: string } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const header = { title: useSlotLabel()(slot), subtitle, onBack: goBack };

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (capture && isSameSlot(capture.slot, slot)) {
    return (
      <PhotoPreview
        header={header}
        kind={slot.kind}
        base64={capture.base64}
        onRetake={() => setCapture(null)}
        onAccept={onAccept}
      />
    );
  }
  // A camera that stays mounted on a hidden screen comes back black.
  if (!isFocused) return <Screen {...header}>{null}</Screen>;
  if (!permission) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="photo-camera"
          title={t('kyc.camera.opening')}
          message={t(`kyc.advice.${slot.kind}`)}
        />
      </Screen>
    );
  }
  if (!permission.granted) {
    return (
      <CameraRefused
        header={header}
        onAskAgain={permission.canAskAgain ? () => void requestPermission() : undefined}
      />
    );
  }
  return (
    <Viewfinder
      header={header}
      kind={slot.kind}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onCapture={(base64) => setCapture({ slot, base64 })}
    >
      {children}
    </Viewfinder>
  );
}
