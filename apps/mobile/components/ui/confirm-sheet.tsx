import type { ReactNode } from 'react';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  onConfirm: () => void;
  /** The useCommand result that onConfirm runs. */
  command: { isPending: boolean; error: Error | null };
  disabled?: boolean;
  isDestructive?: boolean;
}

/** Restates an action that moves money or cannot be undone, and shows its failure. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  command,
  disabled,
  isDestructive,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <ErrorBanner error={command.error} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            disabled={disabled}
            isPending={command.isPending}
            needsConnection
          />
        </>
      }
    />
  );
}
