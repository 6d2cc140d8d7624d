import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { useSlotLabel } from '@/hooks/use-slot-label';
import { updateLocalPhoto } from '@/lib/kyc/local-photos';
import type { LocalPhoto } from '@/store/kyc-draft';
import { useUploadProgress } from '@/store/upload-progress';

export function UploadProgress({ photo }: { photo: LocalPhoto }): ReactNode {
  const { t } = useTranslation();
  const getSlotLabel = useSlotLabel();
  const isOnline = useIsOnline();
  const percent = useUploadProgress(({ photoId, fraction }) =>
    photoId === photo.id ? Math.round(fraction * 100) : null,
  );
  if (!isOnline || percent === null) {
    return (
      <Text variant="small" color="muted">
        {t(isOnline ? 'kyc.upload.queued' : 'kyc.upload.waitingForSignal')}
      </Text>
    );
  }
  return (
    <Column gap="xs">
      <Text variant="small" color="navy">
        {t('kyc.upload.sending', { percent })}
      </Text>
      <ProgressBar
        role="progressbar"
        aria-label={getSlotLabel(photo.slot)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        percent={percent}
      />
    </Column>
  );
}

export function UploadFailure({ photo }: { photo: LocalPhoto }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useKycDraft();
  return (
    <Column gap="xs" role="alert">
      {photo.refusalMessage !== undefined && (
        <Text variant="small" color="danger">
          {photo.refusalMessage}
        </Text>
      )}
      <Button
        label={t('kyc.upload.failed')}
        icon="refresh"
        variant="dangerTint"
        onPress={() => updateLocalPhoto(userId, photo.id, { status: 'queued' })}
        needsConnection
      />
    </Column>
  );
}
