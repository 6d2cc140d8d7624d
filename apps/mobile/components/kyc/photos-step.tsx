import type { DocumentSlot } from '@ponleu/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { buildCaptureHref } from '@/lib/kyc/capture-link';
import type { SlotState } from '@/lib/kyc/slot-states';
import { PhotoSheet } from './photo-sheet';
import { SlotList } from './slot-list';
import { WizardFrame, type StepProps } from './wizard-frame';

function PhotosSummary({ states }: { states: SlotState[] }): ReactNode {
  const { t } = useTranslation();
  const countSlots = (status: SlotState['status']): number =>
    states.filter((state) => state.status === status).length;
  if (countSlots('failed') > 0)
    return (
      <Banner tone="danger" message={t('kyc.photos.failed', { count: countSlots('failed') })} />
    );
  if (countSlots('missing') > 0)
    return (
      <Banner
        icon="photo-camera"
        message={t('kyc.photos.missing', { count: countSlots('missing') })}
      />
    );
  if (countSlots('queued') > 0)
    return (
      <Banner tone="warning" message={t('kyc.photos.queued', { count: countSlots('queued') })} />
    );
  return <Banner tone="success" message={t('kyc.photos.complete')} />;
}

export function PhotosStep({ states, goToStep }: StepProps & { states: SlotState[] }): ReactNode {
  const { t } = useTranslation();
  const [viewedState, setViewedState] = useState<SlotState | null>(null);
  const firstMissing = states.find(({ status }) => status === 'missing');

  function openCamera(slot: DocumentSlot): void {
    setViewedState(null);
    router.navigate(buildCaptureHref(slot, 'wizard'));
  }

  function selectSlot(state: SlotState): void {
    if (state.status === 'missing') openCamera(state.slot);
    else setViewedState(state);
  }

  return (
    <WizardFrame
      step="photos"
      goToStep={goToStep}
      action={
        firstMissing
          ? {
              label: t('kyc.photos.openCamera'),
              icon: 'photo-camera',
              onPress: () => openCamera(firstMissing.slot),
            }
          : {
              onPress: () => goToStep('review'),
              disabled: states.some(({ status }) => status !== 'sent'),
            }
      }
    >
      <PhotosSummary states={states} />
      <SlotList
        title={t('kyc.photos.identityTitle')}
        states={states.filter(({ slot }) => slot.kind !== 'statement')}
        onSelect={selectSlot}
      />
      <SlotList
        title={t('kyc.photos.statementsTitle')}
        hint={t('kyc.photos.statementsHint')}
        hasShortLabels
        states={states.filter(({ slot }) => slot.kind === 'statement')}
        onSelect={selectSlot}
      />
      {viewedState && (
        <PhotoSheet
          state={viewedState}
          onRetake={() => openCamera(viewedState.slot)}
          onClose={() => setViewedState(null)}
        />
      )}
    </WizardFrame>
  );
}
