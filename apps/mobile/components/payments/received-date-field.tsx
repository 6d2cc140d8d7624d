import { addDays } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Select } from '@/components/ui/select';
import { useFormat } from '@/hooks/use-format';
import { useServerTime } from '@/hooks/use-server-time';

const RECENT_DAY_COUNT = 14;
const EARLIER_OPTION = 'earlier';

interface ReceivedDateFieldProps {
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
}

/** It has no default, because "today" would charge the borrower for a delay in recording. */
export function ReceivedDateField({
  value,
  onChange,
  isInvalid,
}: ReceivedDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today } = useServerTime();
  const recentDates = Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    addDays(today, -index),
  );
  const [isEarlier, setIsEarlier] = useState(value !== '' && !recentDates.includes(value));
  const field = {
    label: t('payments.receivedOn'),
    hint: t('payments.receivedOnHint'),
    error: isInvalid ? t('payments.receivedOnMissing') : undefined,
  };
  const year = Number(today.slice(0, 4));
  if (isEarlier)
    return (
      <DateField
        {...field}
        value={value}
        onChange={onChange}
        firstYear={year}
        lastYear={year - 2}
      />
    );
  return (
    <Field {...field}>
      <Select
        label={field.label}
        options={[
          { value: '', label: t('payments.chooseDate') },
          ...recentDates.map((date) => ({ value: date, label: formatDate(date) })),
          { value: EARLIER_OPTION, label: t('payments.earlierDate') },
        ]}
        value={value}
        onChange={(option) => {
          setIsEarlier(option === EARLIER_OPTION);
          onChange(option === EARLIER_OPTION ? '' : option);
        }}
        isInvalid={isInvalid}
      />
    </Field>
  );
}
