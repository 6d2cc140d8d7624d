import { parseIsoDate } from '@ponleu/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/date-field';
import { useServerTime } from '@/hooks/use-server-time';

// The youngest age is below the minimum, so that a minor can give a true date and read the reason.
const YOUNGEST_AGE_YEARS = 10;
const OLDEST_AGE_YEARS = 100;

interface BirthDateFieldProps {
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

export function BirthDateField(props: BirthDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const year = parseIsoDate(useServerTime().today).year();
  return (
    <DateField
      {...props}
      label={t('common.profile.dob')}
      firstYear={year - YOUNGEST_AGE_YEARS}
      lastYear={year - OLDEST_AGE_YEARS}
    />
  );
}
