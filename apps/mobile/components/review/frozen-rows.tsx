import { formatNineDigits, type FrozenDetails, type Review } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

type FrozenField = keyof FrozenDetails;

/** The typed details, each with its value on the previous application if that differs. */
export function FrozenRows({
  review,
  fields,
}: {
  review: Review;
  fields: FrozenField[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const formatters: Partial<Record<FrozenField, (value: string) => string>> = {
    dob: formatDate,
    idExpiry: formatDate,
    idNumber: formatNineDigits,
    abaAccountNo: formatNineDigits,
    monthlyIncomeUsd: formatAmount,
  };
  return fields.map((field) => {
    const formatValue = formatters[field] ?? String;
    const change = review.previous?.changes.find((item) => item.field === field);
    return (
      <Column key={field} gap="none">
        <DetailRow
          label={t(`common.profile.${field}`)}
          value={formatValue(review.details[field])}
        />
        {change && (
          <Text variant="label" color="warning" align="right">
            {t('review.was', { value: formatValue(change.before) })}
          </Text>
        )}
      </Column>
    );
  });
}
