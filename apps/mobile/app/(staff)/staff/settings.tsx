import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Button } from '@/components/ui/button';
import { useSignOut } from '@/hooks/use-account';

export default function StaffSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { signOut, isPending } = useSignOut();
  return (
    <SettingsScreen>
      <Button
        variant="secondary"
        icon="logout"
        label={t('settings.signOut')}
        onPress={signOut}
        isPending={isPending}
      />
    </SettingsScreen>
  );
}
