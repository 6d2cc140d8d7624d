import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { getTextStyle } from '@/constants/typography';
import { controlStyles, Field, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactNode {
  const { fontFamily } = getTextStyle('body', input.value || (input.placeholder ?? ''));
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...input}
        style={[
          controlStyles.box,
          styles.input,
          { fontFamily },
          input.multiline && styles.multiline,
          error !== undefined && controlStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
