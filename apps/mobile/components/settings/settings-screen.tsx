import { formatPhone } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/store/session';
import { LanguageChoice } from './language-choice';

/** The part of Settings that every role has. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const user = useSession((state) => state.user);
  if (!user) return null;
  return (
    <Screen
      title={t('navigation.destinations.settings')}
      subtitle={t(`settings.signedInAs.${user.role}`, { phone: formatPhone(user.phone) })}
    >
      <Card>
        <LanguageChoice />
      </Card>
      {children}
    </Screen>
  );
}
