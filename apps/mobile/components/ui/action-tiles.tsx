import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { cardStyle } from './card';
import { Icon, IconBadge, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ActionTile {
  icon: IconName;
  label: string;
  hint: string;
  onPress: () => void;
}

export function ActionTiles({ tiles }: { tiles: ActionTile[] }): ReactNode {
  const isSingleColumn = useIsLargeText();
  return (
    <Row wrap gap="md" align="stretch">
      {tiles.map(({ icon, label, hint, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[cardStyle, isSingleColumn ? styles.fullTile : styles.halfTile]}
        >
          <Row justify="space-between">
            <IconBadge name={icon} />
            <Icon name="chevron-right" color={colors.textMuted} />
          </Row>
          <Column gap="none">
            <Text variant="strong">{label}</Text>
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfTile: { flexGrow: 1, flexBasis: '40%' },
  fullTile: { width: '100%' },
});
