import type { Holiday } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useDeleteHoliday } from '@/hooks/use-holidays';

interface RemoveHolidaySheetProps {
  holiday: Holiday;
  onClose: () => void;
}

export function RemoveHolidaySheet({ holiday, onClose }: RemoveHolidaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const command = useDeleteHoliday();
  return (
    <ConfirmSheet
      title={t('holidays.removeTitle')}
      confirmLabel={t('holidays.remove')}
      onConfirm={() => command.sendRequest({ params: { date: holiday.date } }, onClose)}
      onClose={onClose}
      command={command}
      isDestructive
    >
      <DetailRow label={t('holidays.date')} value={formatDate(holiday.date)} />
      <DetailRow label={t('holidays.name')} value={holiday.name} />
      <Text color="muted">{t('holidays.removeMessage')}</Text>
    </ConfirmSheet>
  );
}
