import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDeleteAccount, useSignOut } from '@/hooks/use-account';
import { DeletionEffects } from './deletion-effects';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { signOut, isPending } = useSignOut();
  return (
    <Sheet
      title={t('settings.signOutTitle')}
      onClose={onClose}
      footer={<Button label={t('settings.signOut')} onPress={signOut} isPending={isPending} />}
    >
      <Text>{t('settings.signOutMessage')}</Text>
    </Sheet>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  return (
    <ConfirmSheet
      isDestructive
      title={t('settings.deletion.question')}
      confirmLabel={t('settings.deletion.confirm')}
      command={deletion}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      <DeletionEffects />
    </ConfirmSheet>
  );
}
