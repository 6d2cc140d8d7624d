import {
  calculateQuote,
  createTerms,
  MIN_LOAN_USD,
  TERM_MONTHS,
  type TermMonths,
} from '@ponleu/rules';
import { termMonthsField } from '@ponleu/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/field';
import { Select } from '@/components/ui/select';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface TermFieldProps {
  termMonths: TermMonths;
  onChange: (termMonths: TermMonths) => void;
}

/** Memoized, so that a step of the amount slider does not update the native picker. */
export const TermField = memo(function TermField({
  termMonths,
  onChange,
}: TermFieldProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const options = TERM_MONTHS.map((months) => {
    const { termDays } = calculateQuote(createTerms(MIN_LOAN_USD, months));
    // A picker truncates its label to one line. The cost rows also give the last due day.
    const label = isLargeText
      ? t('common.months', { count: months })
      : t('calculator.termOption', { months, days: termDays });
    return { value: String(months), label };
  });
  return (
    <Field label={t('common.terms.term')}>
      <Select
        label={t('common.terms.term')}
        options={options}
        value={String(termMonths)}
        onChange={(value) => onChange(termMonthsField.parse(Number(value)))}
      />
    </Field>
  );
});
