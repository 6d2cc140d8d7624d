import { isSameSlot, type DocumentSlot } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useRequestRetakes } from '@/hooks/use-review';
import { useSlotLabel } from '@/hooks/use-slot-label';
import type { DecisionSheetProps } from './decision-sheet-props';

export function RetakeSheet({ review, onDone, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const getSlotLabel = useSlotLabel();
  const command = useRequestRetakes();
  const [slots, setSlots] = useState<DocumentSlot[]>([]);
  const { id, fullName: name, retakes } = review.application;
  const changeSlot = (slot: DocumentSlot, isChecked: boolean): void =>
    setSlots(isChecked ? [...slots, slot] : slots.filter((other) => !isSameSlot(other, slot)));
  return (
    <ConfirmSheet
      title={t('review.retakeTitle')}
      confirmLabel={t('review.confirmRetake')}
      onConfirm={() =>
        command.sendRequest({ params: { id }, body: { slots } }, () =>
          onDone(t('review.retakeSent', { name })),
        )
      }
      onClose={onClose}
      command={command}
      disabled={slots.length === 0}
    >
      <Text color="muted">{t('review.retakeMessage', { name })}</Text>
      <Column gap="sm">
        {review.photos.map((photo) => (
          <Checkbox
            key={photo.id}
            label={getSlotLabel(photo)}
            hint={
              retakes.some((slot) => isSameSlot(slot, photo))
                ? t('review.retakeRequested')
                : undefined
            }
            isChecked={slots.some((slot) => isSameSlot(slot, photo))}
            onChange={(isChecked) =>
              changeSlot({ kind: photo.kind, monthCovered: photo.monthCovered }, isChecked)
            }
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
}
