import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

interface DiscardPrompt {
  /** Replaces the sheet's content while it is not null. */
  prompt: ReactNode;
  requestClose: () => void;
}

/** Asks before closing a sheet discards what was typed in it. */
export function useDiscardPrompt(isDirty: boolean, onClose: () => void): DiscardPrompt {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return { prompt: null, requestClose: isDirty ? () => setIsOpen(true) : onClose };
  return {
    prompt: (
      <>
        <Banner tone="warning" icon="edit-note" message={t('common.discard.prompt')} />
        <Button
          variant="secondary"
          label={t('common.discard.cancel')}
          onPress={() => setIsOpen(false)}
        />
        <Button variant="dangerTint" label={t('common.discard.confirm')} onPress={onClose} />
      </>
    ),
    requestClose: onClose,
  };
}
