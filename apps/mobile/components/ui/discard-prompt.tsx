import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';
import { Button } from './button';

interface DiscardPromptProps {
  onCancel: () => void;
  onDiscard: () => void;
}

export function DiscardPrompt({ onCancel, onDiscard }: DiscardPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" icon="edit-note" message={t('common.discard.prompt')} />
      <Button variant="secondary" label={t('common.discard.cancel')} onPress={onCancel} />
      <Button variant="dangerTint" label={t('common.discard.confirm')} onPress={onDiscard} />
    </>
  );
}
