import type { DocumentSlot } from '@ponleu/rules';
import { Fragment, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useSlotLabel } from '@/hooks/use-slot-label';
import { getSlotKey, type SlotState } from '@/lib/kyc/slot-states';
import { SlotRow } from './slot-row';

interface SlotListProps {
  title: string;
  hint?: string;
  states: SlotState[];
  /** Names each statement by its month alone. */
  hasShortLabels?: boolean;
  onSelect?: (state: SlotState) => void;
}

export function SlotList({
  title,
  hint,
  states,
  hasShortLabels,
  onSelect,
}: SlotListProps): ReactNode {
  const { formatMonth } = useFormat();
  const getSlotLabel = useSlotLabel();
  const getLabel = (slot: DocumentSlot): string =>
    hasShortLabels && slot.monthCovered ? formatMonth(slot.monthCovered) : getSlotLabel(slot);
  if (states.length === 0) return null;
  return (
    <Card title={title}>
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      {states.map((state) => (
        <Fragment key={getSlotKey(state.slot)}>
          <Divider />
          <SlotRow
            state={state}
            label={getLabel(state.slot)}
            onPress={onSelect && (() => onSelect(state))}
          />
        </Fragment>
      ))}
    </Card>
  );
}
