import { Children, memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, tones } from '@/constants/theme';
import { getTextStyle, type TextVariant } from '@/constants/typography';

// At a larger scale, an amount or a one-word title would break across lines on a small phone.
const MAX_DISPLAY_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof typeof colorStyles;
  align?: keyof typeof alignStyles;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'default',
  align = 'left',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'hero' || variant === 'title' ? MAX_DISPLAY_FONT_SCALE : undefined
      }
      {...props}
      style={[getTextStyle(variant, text), colorStyles[color], alignStyles[align], style]}
    >
      {children}
    </NativeText>
  );
});

const colorStyles = StyleSheet.create({
  default: { color: colors.text },
  muted: { color: colors.textMuted },
  navy: { color: colors.navy },
  onDark: { color: colors.onDark },
  onDarkMuted: { color: colors.onDarkMuted },
  goldOnDark: { color: colors.gold },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  danger: { color: tones.danger.text },
});

// Without flexShrink, text in a row overflows on a phone, although it wraps in a browser.
const alignStyles = StyleSheet.create({
  left: { flexShrink: 1 },
  center: { flexShrink: 1, textAlign: 'center' },
  right: { flexShrink: 1, textAlign: 'right' },
});
