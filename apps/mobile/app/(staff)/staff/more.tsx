import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFICER_MORE_DESTINATIONS } from '@/components/navigation/destinations';
import { MenuLink } from '@/components/navigation/menu-link';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.destinations.more')}>
      <Column gap="sm">
        {OFFICER_MORE_DESTINATIONS.map(({ routeName, labelKey, icon }) => (
          <MenuLink
            key={routeName}
            path={`/${routeName}`}
            icon={icon}
            label={t(`navigation.destinations.${labelKey}`)}
          />
        ))}
      </Column>
    </Screen>
  );
}
