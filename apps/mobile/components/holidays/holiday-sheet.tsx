import { zodResolver } from '@hookform/resolvers/zod';
import { routes, type Holiday } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DateField } from '@/components/ui/date-field';
import { DetailRow } from '@/components/ui/detail-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { useFormat } from '@/hooks/use-format';
import { useSaveHoliday } from '@/hooks/use-holidays';
import { useServerTime } from '@/hooks/use-server-time';

const holidayForm = routes.saveHoliday.params.extend(routes.saveHoliday.body.shape);

interface HolidaySheetProps {
  /** Null for a new holiday. */
  holiday: Holiday | null;
  onSaved: (holiday: Holiday) => void;
  onClose: () => void;
}

export function HolidaySheet({ holiday, onSaved, onClose }: HolidaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatFieldError } = useFormat();
  const year = Number(useServerTime().today.slice(0, 4));
  const command = useSaveHoliday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(holidayForm),
    defaultValues: holiday ?? { date: `${year}--`, name: '' },
  });
  const { field, fieldState } = useController({ control, name: 'date' });
  const saveHoliday = handleSubmit(({ date, name }) =>
    command.sendRequest({ params: { date }, body: { name } }, onSaved),
  );
  return (
    <ConfirmSheet
      title={t(holiday ? 'holidays.edit' : 'holidays.add')}
      confirmLabel={t('common.save')}
      onConfirm={() => void saveHoliday()}
      onClose={onClose}
      command={command}
      isDirty={formState.isDirty}
    >
      {holiday ? (
        <DetailRow label={t('holidays.date')} value={formatDate(holiday.date)} />
      ) : (
        <DateField
          label={t('holidays.date')}
          hint={t('holidays.dateHint')}
          error={formatFieldError(fieldState.error)}
          value={field.value}
          onChange={field.onChange}
          firstYear={year - 1}
          lastYear={year + 2}
        />
      )}
      <FormTextField control={control} name="name" label={t('holidays.name')} />
    </ConfirmSheet>
  );
}
