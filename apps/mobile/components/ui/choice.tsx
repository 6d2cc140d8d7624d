import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { controlStyles, Field, FieldError, type FieldProps } from './field';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

const icons = {
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
} as const;

interface ChoiceProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Choice({
  role,
  label,
  hint,
  isChecked,
  onChange,
  fill,
}: ChoiceProps & { role: keyof typeof icons; fill?: boolean }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        controlStyles.box,
        styles.choice,
        isChecked && controlStyles.selected,
        fill && styles.fill,
      ]}
    >
      <Icon
        name={icons[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? colors.navy : colors.textMuted}
      />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function Checkbox({ error, ...props }: ChoiceProps & Pick<FieldProps, 'error'>): ReactNode {
  return (
    <Column gap="xs">
      <Choice {...props} role="checkbox" />
      <FieldError error={error} />
    </Column>
  );
}

interface RadioGroupProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Puts short options side by side. */
  isInline?: boolean;
}

export function RadioGroup<Value>({
  options,
  value,
  onChange,
  isInline,
  ...field
}: RadioGroupProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.group, isInline && styles.inline]}
      >
        {options.map((option) => (
          <Choice
            key={option.label}
            role="radio"
            label={option.label}
            hint={option.hint}
            isChecked={option.value === value}
            onChange={() => onChange(option.value)}
            fill={isInline}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flexGrow: 1 },
  texts: { flexShrink: 1 },
  group: { gap: spacing.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
});
