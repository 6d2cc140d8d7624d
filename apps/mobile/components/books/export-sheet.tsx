import { EXPORT_NAMES, type ExportName, type ExportPeriod } from '@ponleu/contract';
import { addDays, getMonthStart, type IsoDate } from '@ponleu/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '@/components/ui/choice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { useSaveExport } from '@/hooks/use-books';
import { useServerTime } from '@/hooks/use-server-time';

const PERIOD_NAMES = ['thisMonth', 'lastMonth', 'all'] as const;
type PeriodName = (typeof PERIOD_NAMES)[number];

function getPeriod(periodName: PeriodName, today: IsoDate): ExportPeriod {
  switch (periodName) {
    case 'thisMonth':
      return { from: getMonthStart(today) };
    case 'lastMonth':
      return { from: getMonthStart(today, -1), to: addDays(getMonthStart(today), -1) };
    case 'all':
      return {};
  }
}

export function ExportSheet({
  initialName,
  onClose,
}: {
  initialName: ExportName;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useServerTime();
  const [name, setName] = useState(initialName);
  const [periodName, setPeriodName] = useState<PeriodName>('all');
  const saveExport = useSaveExport();
  return (
    <ConfirmSheet
      title={t('books.export.title')}
      confirmLabel={t('books.export.save')}
      command={saveExport}
      onConfirm={() =>
        saveExport.mutate({ name, period: getPeriod(periodName, today) }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <RadioGroup
        label={t('books.export.records')}
        options={EXPORT_NAMES.map((value) => ({
          value,
          label: t(`books.export.names.${value}`),
          hint: t(`books.export.hints.${value}`),
        }))}
        value={name}
        onChange={setName}
      />
      <RadioGroup
        isInline
        label={t('books.export.period')}
        options={PERIOD_NAMES.map((value) => ({
          value,
          label: t(`books.export.periods.${value}`),
        }))}
        value={periodName}
        onChange={setPeriodName}
      />
      <Text variant="small" color="muted">
        {t('books.export.privacy')}
      </Text>
    </ConfirmSheet>
  );
}
