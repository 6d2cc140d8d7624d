import type { ComponentProps, ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDiscardPrompt } from './use-discard-prompt';

interface FormSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'disabled'> {
  isDirty: boolean;
}

/** A ConfirmSheet that asks before it discards typed text. */
export function FormSheet({ isDirty, onClose, children, ...sheet }: FormSheetProps): ReactNode {
  const { prompt, requestClose } = useDiscardPrompt(isDirty, onClose);
  return (
    <ConfirmSheet {...sheet} onClose={requestClose} disabled={prompt !== null}>
      {prompt ?? children}
    </ConfirmSheet>
  );
}
