import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Emphasises a total. */
  bold?: boolean;
}

/** A label with an amount or another short value at the end of the line. */
export function ValueRow({ label, value, bold }: ValueRowProps): ReactNode {
  return (
    <Row role="group" aria-label={label} justify="space-between" align="baseline" gap="lg">
      <Text bold={bold} color={bold ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text bold={bold} numeric>
        {value}
      </Text>
    </Row>
  );
}
