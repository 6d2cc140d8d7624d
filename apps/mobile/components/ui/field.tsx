import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, tones } from '@/constants/theme';
import { Column } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  if (error === undefined) return null;
  return (
    <Text variant="small" color="danger" role="alert" aria-live="polite">
      {error}
    </Text>
  );
}

/** The label, hint and error around one control. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.danger.text },
  selected: { borderColor: colors.navy, backgroundColor: colors.navyTint },
});
