import { isSameSlot, type DocumentSlot } from '@ponleu/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useDocuments } from '@/hooks/use-kyc';
import { useKycDraft } from '@/hooks/use-kyc-draft';
import { useServerTime } from '@/hooks/use-server-time';
import { addLocalPhoto } from '@/lib/kyc/local-photos';
import { listSlotStates } from '@/lib/kyc/slot-states';
import { goBack } from '@/lib/navigation';
import { CameraFlow } from './camera-flow';
import { SlotList } from './slot-list';

/** Takes each missing photo in turn, while the earlier ones upload. */
export function WizardCapture({ slot }: { slot: DocumentSlot }): ReactNode {
  const { t } = useTranslation();
  const documentsQuery = useDocuments();
  const { userId, draft } = useKycDraft();
  const { today } = useServerTime();
  if (!documentsQuery.data) {
    return (
      <Screen title={t('kyc.photos.title')} onBack={goBack}>
        <QueryFallback query={documentsQuery} />
      </Screen>
    );
  }
  const states = listSlotStates(documentsQuery.data.items, draft.photos, today);
  const index = states.findIndex((state) => isSameSlot(state.slot, slot));

  function acceptPhoto(base64: string): void {
    addLocalPhoto(userId, base64, { slot, isKeptAfterUpload: true });
    const next = states.find(
      (state) => state.status === 'missing' && !isSameSlot(state.slot, slot),
    );
    if (next)
      router.setParams({ kind: next.slot.kind, month: next.slot.monthCovered ?? undefined });
    else router.dismissTo('/kyc?step=photos');
  }

  return (
    <CameraFlow
      slot={slot}
      subtitle={
        index < 0
          ? undefined
          : t('kyc.camera.position', { number: index + 1, total: states.length })
      }
      onAccept={acceptPhoto}
    >
      <SlotList
        title={t('kyc.upload.title')}
        states={states.filter(({ status }) => status === 'queued' || status === 'failed')}
      />
    </CameraFlow>
  );
}
