import type { DocumentSlot } from '@ponleu/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSlotLabel } from '@/hooks/use-slot-label';
import { buildCaptureHref } from '@/lib/kyc/capture-link';

export function RetakeList({ slots }: { slots: DocumentSlot[] }): ReactNode {
  const { t } = useTranslation();
  const getSlotLabel = useSlotLabel();
  return (
    <>
      <Banner
        tone="warning"
        icon="photo-camera"
        title={t('application.retakeTitle', { count: slots.length })}
        message={t('application.retakeMessage')}
      />
      {slots.map((slot) => (
        <Button
          key={getSlotLabel(slot)}
          icon="photo-camera"
          label={getSlotLabel(slot)}
          onPress={() => router.navigate(buildCaptureHref(slot))}
        />
      ))}
    </>
  );
}
