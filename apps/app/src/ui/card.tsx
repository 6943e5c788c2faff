import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { createStyles, RADIUS, SPACING } from './theme';

/** A padded surface whose children are spaced evenly, such as the fields of a form. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A surface for rows, with dividers between them. Renders nothing without rows. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, styles.clipped]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard`, for a virtual list, in which the rows have no common parent. */
export function ListCardRow({ isFirst, isLast, children }: ListCardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        (isFirst || isLast) && styles.clipped,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {children}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text bold role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  padded: { padding: SPACING.lg, gap: SPACING.lg },
  clipped: { overflow: 'hidden' },
  row: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  lastRow: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
