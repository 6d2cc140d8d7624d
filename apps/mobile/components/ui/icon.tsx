import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = colors.navy,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconBadge({ name, tone = 'info' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
