import type { DocumentKind } from '@ponleu/rules';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { HeaderProps } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import { takePhoto } from '@/lib/kyc/take-photo';
import { PhotoBox } from './photo-box';

const frameShapes = {
  id_front: 'card',
  id_back: 'card',
  selfie: 'face',
  work_id: 'badge',
  statement: 'page',
} as const;

interface ViewfinderProps {
  header: HeaderProps;
  kind: DocumentKind;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onCapture: (base64: string) => void;
  children?: ReactNode;
}

export function Viewfinder({
  header,
  kind,
  isTorchOn,
  onToggleTorch,
  onCapture,
  children,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [captureStatus, setCaptureStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isSelfie = kind === 'selfie';

  function capturePhoto(): void {
    if (!camera.current) return;
    setCaptureStatus('pending');
    takePhoto(camera.current, kind).then(onCapture, () => setCaptureStatus('failed'));
  }

  function restartCamera(): void {
    setIsReady(false);
    setHasMountError(false);
  }

  if (hasMountError) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="no-photography"
          title={t('kyc.camera.unavailableTitle')}
          message={t('kyc.camera.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: restartCamera }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Row wrap align="stretch">
          {!isSelfie && (
            <IconButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
              label={t(isTorchOn ? 'kyc.camera.torchOff' : 'kyc.camera.torchOn')}
              onPress={onToggleTorch}
            />
          )}
          <Button
            label={t('kyc.camera.shutter')}
            icon="photo-camera"
            onPress={capturePhoto}
            disabled={!isReady}
            isPending={captureStatus === 'pending'}
            needsConnection
            fill
          />
        </Row>
      }
    >
      {captureStatus === 'failed' && (
        <Banner tone="danger" message={t('kyc.camera.captureFailed')} />
      )}
      <Text align="center">{t(`kyc.advice.${kind}`)}</Text>
      <PhotoBox>
        <CameraView
          ref={camera}
          facing={isSelfie ? 'front' : 'back'}
          ratio="4:3"
          enableTorch={isTorchOn && !isSelfie}
          onCameraReady={() => setIsReady(true)}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.frame, styles[frameShapes[kind]]]} />
      </PhotoBox>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 3, borderColor: colors.gold, borderRadius: radii.control },
  card: { width: '90%', aspectRatio: 85.6 / 54 },
  // Work IDs are printed both upright and sideways.
  badge: { width: '90%', aspectRatio: 1 },
  face: { width: '64%', aspectRatio: 3 / 4, borderRadius: radii.pill },
  page: { width: '88%', aspectRatio: 210 / 297 },
});
