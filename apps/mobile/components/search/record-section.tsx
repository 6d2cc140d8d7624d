import { Children, type ReactNode } from 'react';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface RecordSectionProps {
  title: string;
  /** Shown when there are no children. */
  emptyMessage?: string;
  children: ReactNode;
}

/** A heading above a few cards. */
export function RecordSection({ title, emptyMessage, children }: RecordSectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="section" role="heading">
        {title}
      </Text>
      {Children.toArray(children).length > 0 ? children : <Text color="muted">{emptyMessage}</Text>}
    </Column>
  );
}
