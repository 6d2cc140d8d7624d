import type { DocumentKind } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { HeaderProps } from '@/components/ui/header';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/hooks/use-back-button';
import { buildJpegDataUri } from '@/lib/platform/photo-files';
import { PhotoView } from './photo-box';

interface PhotoPreviewProps {
  header: HeaderProps;
  kind: DocumentKind;
  base64: string;
  onRetake: () => void;
  /** Throws when the photo cannot be saved. */
  onAccept: (base64: string) => void;
}

export function PhotoPreview({
  header,
  kind,
  base64,
  onRetake,
  onAccept,
}: PhotoPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saved' | 'failed'>('idle');
  useBackButton(onRetake);

  function acceptPhoto(): void {
    try {
      onAccept(base64);
      setSaveStatus('saved');
    } catch {
      setSaveStatus('failed');
    }
  }

  return (
    <Screen
      {...header}
      onBack={onRetake}
      footer={
        <Row wrap align="stretch">
          <Button label={t('kyc.camera.retake')} variant="secondary" onPress={onRetake} fill />
          <Button
            label={t('kyc.camera.accept')}
            icon="check"
            onPress={acceptPhoto}
            isPending={saveStatus === 'saved'}
            fill
          />
        </Row>
      }
    >
      {saveStatus === 'failed' && <Banner tone="danger" message={t('kyc.camera.saveFailed')} />}
      <Text align="center">
        {t(kind === 'selfie' ? 'kyc.camera.checkFace' : 'kyc.camera.checkText')}
      </Text>
      <PhotoView uri={buildJpegDataUri(base64)} label={header.title} />
    </Screen>
  );
}
