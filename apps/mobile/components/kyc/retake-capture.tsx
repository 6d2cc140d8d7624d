import { isSameSlot, type DocumentSlot } from '@ponleu/rules';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api-query';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { addLocalPhoto, removeLocalPhoto } from '@/lib/kyc/local-photos';
import { goBack } from '@/lib/navigation';
import { CameraFlow } from './camera-flow';
import { SlotList } from './slot-list';

/** Takes one photo that an officer asked for, and returns once the server has it. */
export function RetakeCapture({ slot }: { slot: DocumentSlot }): ReactNode {
  const { t } = useTranslation();
  const homeQuery = useApiQuery('getHome', {}, { refetchOnMount: 'always' });
  const { userId, draft } = useKycDraft();
  const unsentPhoto = draft.photos.find(
    (photo) => isSameSlot(photo.slot, slot) && photo.status !== 'sent',
  );
  const [isAccepted, setIsAccepted] = useState(unsentPhoto !== undefined);
  const isDelivered = isAccepted && !unsentPhoto;
  const isRequested = homeQuery.data?.application?.retakes.some((retake) =>
    isSameSlot(retake, slot),
  );

  useEffect(() => {
    if (isDelivered) goBack();
  }, [isDelivered]);

  function acceptPhoto(base64: string): void {
    addLocalPhoto(userId, base64, { slot, isKeptAfterUpload: false });
    setIsAccepted(true);
  }

  function discardPhoto(photoId: string): void {
    setIsAccepted(false);
    removeLocalPhoto(userId, photoId);
  }

  if (isAccepted) {
    return (
      <Screen title={t('kyc.retake.title')} onBack={goBack}>
        <SlotList
          title={t('kyc.upload.title')}
          hint={t('kyc.retake.sendingHint')}
          states={[{ slot, status: unsentPhoto?.status ?? 'sent', photo: unsentPhoto }]}
        />
        {unsentPhoto?.status === 'failed' && (
          <Button
            label={t('kyc.camera.retake')}
            variant="secondary"
            onPress={() => discardPhoto(unsentPhoto.id)}
          />
        )}
      </Screen>
    );
  }
  if (isRequested)
    return <CameraFlow slot={slot} subtitle={t('kyc.retake.subtitle')} onAccept={acceptPhoto} />;
  return (
    <Screen title={t('kyc.retake.title')} onBack={goBack}>
      {homeQuery.isFetchedAfterMount && homeQuery.isSuccess ? (
        <EmptyState
          icon="check-circle-outline"
          title={t('kyc.retake.notNeededTitle')}
          message={t('kyc.retake.notNeededMessage')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      ) : (
        <QueryFallback query={homeQuery} />
      )}
    </Screen>
  );
}
