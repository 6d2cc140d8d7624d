import { KantumruyPro_400Regular } from '@expo-google-fonts/kantumruy-pro/400Regular';
import { KantumruyPro_600SemiBold } from '@expo-google-fonts/kantumruy-pro/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';
import Inter_400Regular from '@/assets/fonts/Inter_400Regular.ttf';
import Inter_600SemiBold from '@/assets/fonts/Inter_600SemiBold.ttf';
import MaterialIcons_400Regular from '@/assets/fonts/MaterialIcons_400Regular.ttf';
import Poppins_600SemiBold from '@/assets/fonts/Poppins_600SemiBold.ttf';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  KantumruyPro_400Regular,
  KantumruyPro_600SemiBold,
  MaterialIcons_400Regular,
  Poppins_600SemiBold,
};

type ScriptStyles = Record<'latin' | 'khmer', TextStyle>;

// Khmer stacks marks above and below the line, and a tighter line height clips them.
const KHMER_LINE_HEIGHT = 1.7;
const LATIN_LINE_HEIGHT = 1.4;
const KHMER_PATTERN = /[\u1780-\u17ff]/;

function createVariant(fontFamily: keyof typeof fontAssets, fontSize: number): ScriptStyles {
  const khmerFamily =
    fontFamily === 'Inter_400Regular' ? 'KantumruyPro_400Regular' : 'KantumruyPro_600SemiBold';
  // Khmer letters have finer detail, so they need one more point to read as easily.
  const khmerSize = fontSize + 1;
  return StyleSheet.create({
    latin: { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * LATIN_LINE_HEIGHT) },
    khmer: {
      fontFamily: khmerFamily,
      fontSize: khmerSize,
      lineHeight: Math.ceil(khmerSize * KHMER_LINE_HEIGHT),
    },
  });
}

const variants = {
  hero: createVariant('Poppins_600SemiBold', 32),
  title: createVariant('Poppins_600SemiBold', 22),
  section: createVariant('Poppins_600SemiBold', 17),
  strong: createVariant('Inter_600SemiBold', 15),
  body: createVariant('Inter_400Regular', 15),
  label: createVariant('Inter_600SemiBold', 13),
  small: createVariant('Inter_400Regular', 13),
  caption: createVariant('Inter_400Regular', 12),
  badge: createVariant('Inter_600SemiBold', 12),
};
export type TextVariant = keyof typeof variants;

/** The font follows the text and not the language, because a name or note can be in either script. */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  return variants[variant][KHMER_PATTERN.test(text) ? 'khmer' : 'latin'];
}
