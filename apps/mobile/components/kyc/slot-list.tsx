import { Fragment, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { getSlotKey, type SlotState } from '@/lib/kyc/slot-states';
import { SlotRow } from './slot-row';

interface SlotListProps {
  title: string;
  hint?: string;
  states: SlotState[];
  onSelect?: (state: SlotState) => void;
}

export function SlotList({ title, hint, states, onSelect }: SlotListProps): ReactNode {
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
          <SlotRow state={state} onPress={onSelect && (() => onSelect(state))} />
        </Fragment>
      ))}
    </Card>
  );
}
