import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';

interface WrappingColumnsProps {
  left: ReactNode;
  right: ReactNode;
  minColumnWidth?: number;
}

/** Two columns side by side where both fit, and otherwise one above the other. */
export function WrappingColumns({
  left,
  right,
  minColumnWidth = 380,
}: WrappingColumnsProps): ReactNode {
  const style = [styles.column, { flexBasis: minColumnWidth }];
  return (
    <Row wrap gap="md" align="flex-start">
      <Column style={style}>{left}</Column>
      <Column style={style}>{right}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
