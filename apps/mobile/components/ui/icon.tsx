import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_CODE_POINTS } from '@/constants/icons';
import { colors, radii, tones, type Tone } from '@/constants/theme';
import { fontAssets } from '@/constants/typography';

export type IconName = keyof typeof ICON_CODE_POINTS;

const FONT_FAMILY = 'MaterialIcons_400Regular';
const MaterialIcons = createIconSet(ICON_CODE_POINTS, FONT_FAMILY, fontAssets[FONT_FAMILY]);

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.navy,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
});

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
