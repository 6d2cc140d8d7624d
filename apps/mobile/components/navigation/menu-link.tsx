import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkCard } from '@/components/ui/card';
import { IconBadge, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface MenuLinkProps {
  path: string;
  icon: IconName;
  label: string;
  hint?: string;
}

export function MenuLink({ path, icon, label, hint }: MenuLinkProps): ReactNode {
  return (
    <LinkCard onPress={() => router.navigate(path)}>
      <Row gap="md">
        <IconBadge name={icon} />
        <Column fill gap="none">
          <Text variant="strong">{label}</Text>
          {hint !== undefined && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </Column>
      </Row>
    </LinkCard>
  );
}
