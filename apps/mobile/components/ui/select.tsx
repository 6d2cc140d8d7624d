import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { getTextStyle } from '@/constants/typography';
import type { Option } from './choice';
import { controlStyles } from './field';

interface SelectProps {
  /** Read by screen readers. Wrap the Select in a Field to show it. */
  label: string;
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

/** The platform's own picker: a dialog on Android, a wheel on iOS and a select in a browser. */
export function Select({ label, options, value, onChange, isInvalid }: SelectProps): ReactNode {
  const { fontFamily } = getTextStyle('body', options.map((option) => option.label).join(''));
  return (
    <View style={[controlStyles.box, styles.box, isInvalid && controlStyles.invalid]}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selected) => onChange(selected)}
        dropdownIconColor={colors.navy}
        style={[styles.picker, { fontFamily }]}
        itemStyle={[styles.wheelItem, { fontFamily }]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', justifyContent: 'center', paddingHorizontal: spacing.xs },
  picker: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    borderWidth: 0,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheelItem: { height: 132, fontSize: 16, color: colors.text },
});
