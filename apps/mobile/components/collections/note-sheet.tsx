import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

type NoteSheetProps = ComponentProps<typeof ConfirmSheet> & { hasUnsavedNote: boolean };

/** A ConfirmSheet that asks before it discards a typed note. The prompt replaces its content. */
export function NoteSheet({
  hasUnsavedNote,
  onClose,
  children,
  ...sheet
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  if (!isPromptOpen) {
    return (
      <ConfirmSheet {...sheet} onClose={hasUnsavedNote ? () => setIsPromptOpen(true) : onClose}>
        {children}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet {...sheet} onClose={onClose} disabled>
      <Banner tone="warning" icon="edit-note" message={t('collections.discardPrompt')} />
      <Button
        variant="secondary"
        label={t('collections.keepNote')}
        onPress={() => setIsPromptOpen(false)}
      />
      <Button variant="dangerTint" label={t('collections.discardNote')} onPress={onClose} />
    </ConfirmSheet>
  );
}
