import { listMonthNames } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import type { Option } from './choice';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { Select } from './select';

const PART_NAMES = ['day', 'month', 'year'] as const;
type PartName = (typeof PART_NAMES)[number];

/** Android's picker reserves about 56 points for its padding and arrow. */
const MIN_WIDTHS: Record<PartName, number> = { day: 84, month: 120, year: 102 };

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. A part that is not yet chosen is empty, which the contract's dateField rejects. */
  value: string;
  onChange: (value: string) => void;
  /** The years on offer, in this order. */
  firstYear: number;
  lastYear: number;
}

function createOption(value: number, label = String(value)): Option<string> {
  return { value: String(value).padStart(2, '0'), label };
}

function listNumberOptions(first: number, last: number): Option<string>[] {
  return Array.from({ length: Math.abs(last - first) + 1 }, (_, index) =>
    createOption(first + index * Math.sign(last - first)),
  );
}

export function DateField({
  value,
  onChange,
  firstYear,
  lastYear,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const [year = '', month = '', day = ''] = value.split('-');
  const parts = { year, month, day };
  const options = {
    day: listNumberOptions(1, 31),
    month: listMonthNames(language).map((name, index) => createOption(index + 1, name)),
    year: listNumberOptions(firstYear, lastYear),
  };
  const changePart = (name: PartName, part: string): void => {
    const next = { ...parts, [name]: part };
    onChange(`${next.year}-${next.month}-${next.day}`);
  };
  return (
    <Field {...field}>
      <Row wrap gap="xs">
        {PART_NAMES.map((name) => (
          <View
            key={name}
            style={[styles.part, { minWidth: MIN_WIDTHS[name] * Math.min(fontScale, 1.7) }]}
          >
            <Select
              label={`${field.label}: ${t(`common.dateParts.${name}`)}`}
              options={[{ value: '', label: t(`common.dateParts.${name}`) }, ...options[name]]}
              value={parts[name]}
              onChange={(part) => changePart(name, part)}
              isInvalid={field.error !== undefined}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  part: { flexGrow: 1 },
});
