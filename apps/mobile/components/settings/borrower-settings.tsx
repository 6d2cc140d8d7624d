import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink } from '@/components/navigation/menu-link';
import { Button } from '@/components/ui/button';
import { DeleteAccountSheet, SignOutSheet } from './account-sheets';
import { SettingsScreen } from './settings-screen';

export function BorrowerSettings(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <SettingsScreen>
      <MenuLink
        path="/kyc"
        icon="badge"
        label={t('settings.details')}
        hint={t('settings.detailsHint')}
      />
      <MenuLink
        path="/support"
        icon="support-agent"
        label={t('settings.support')}
        hint={t('settings.supportHint')}
      />
      <Button
        variant="secondary"
        icon="logout"
        label={t('settings.signOut')}
        onPress={() => setOpenSheet('signOut')}
      />
      <Button
        variant="dangerTint"
        icon="delete-outline"
        label={t('settings.deletion.title')}
        onPress={() => setOpenSheet('deletion')}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </SettingsScreen>
  );
}
