import type { Holiday } from '@ponleu/contract';
import { isWeekend } from '@ponleu/rules';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export type HolidayAction =
  { kind: 'save'; holiday: Holiday | null } | { kind: 'remove'; holiday: Holiday };

interface HolidayRowProps {
  holiday: Holiday;
  onAction: (action: HolidayAction) => void;
}

export const HolidayRow = memo(function HolidayRow({
  holiday,
  onAction,
}: HolidayRowProps): ReactNode {
  const { t } = useTranslation();
  const date = useFormat().formatDate(holiday.date);
  return (
    <Card>
      <Row>
        <Column fill gap="xs">
          <Row wrap>
            <Text variant="strong">{date}</Text>
            {isWeekend(holiday.date) && <StatusPill label={t('holidays.weekend')} tone="neutral" />}
          </Row>
          <Text variant="small" color="muted">
            {holiday.name}
          </Text>
        </Column>
        <IconButton
          icon="edit"
          label={t('holidays.editDate', { date })}
          onPress={() => onAction({ kind: 'save', holiday })}
        />
        <IconButton
          icon="delete-outline"
          label={t('holidays.removeDate', { date })}
          onPress={() => onAction({ kind: 'remove', holiday })}
        />
      </Row>
    </Card>
  );
});
