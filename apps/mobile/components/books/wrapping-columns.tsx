import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';

/** Two columns side by side where both fit, and otherwise one above the other. */
export function WrappingColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      <Column style={styles.column}>{left}</Column>
      <Column style={styles.column}>{right}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
});
