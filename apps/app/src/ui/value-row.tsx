import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

interface ValueRowProps {
  label: string;
  value: string;
  /** Emphasises a total. */
  bold?: boolean;
}

/** A label with an amount or another short value at the end of the line. */
export function ValueRow({ label, value, bold }: ValueRowProps): ReactNode {
  return (
    <Row
      role="group"
      aria-label={label}
      wrap
      justify="flex-end"
      align="baseline"
      style={styles.row}
    >
      <Text bold={bold} color={bold ? 'text' : 'secondaryText'} style={styles.label}>
        {label}
      </Text>
      <Text bold={bold} numeric>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, rowGap: 0 },
  label: { flexGrow: 1, flexBasis: '30%' },
});
