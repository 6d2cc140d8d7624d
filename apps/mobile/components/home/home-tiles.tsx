import type { Home } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles, type ActionTile } from '@/components/ui/action-tiles';
import type { IconName } from '@/components/ui/icon';

type TileName = 'loan' | 'calculator' | 'agreement' | 'history' | 'details' | 'support';

export function HomeTiles({ home: { loan, fullName } }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const createTile = (name: TileName, icon: IconName, href: string): ActionTile => ({
    icon,
    label: t(`home.tiles.${name}.label`),
    hint: t(`home.tiles.${name}.hint`),
    onPress: () => router.navigate(href),
  });
  const tiles = [
    loan
      ? createTile('loan', 'event-note', `/loan/${loan.id}`)
      : createTile('calculator', 'calculate', '/apply'),
    loan
      ? createTile('agreement', 'description', `/agreement/${loan.id}`)
      : createTile('history', 'history', '/history'),
    createTile('details', 'badge', fullName === null ? '/eligibility' : '/kyc'),
    createTile('support', 'support-agent', '/support'),
  ];
  return <ActionTiles tiles={tiles} />;
}
