import { isZero } from '@craftsman/domain/money/decimal';
import { isPricedLine } from '@craftsman/domain/money/totals';
import type { DocumentLine } from '@craftsman/domain/records/document';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';

export interface LineWithTotal {
  line: DocumentLine;
  /** For a heading, the subtotal of its section. */
  total: string | undefined;
}

function describePricing(line: DocumentLine, { t, formats }: Localization): string {
  const quantity = `${formats.formatQuantity(line.qty)} ${t(`units.${line.unit}`)}`;
  return joinNonEmpty([
    line.optional && t('documents.lines.optional'),
    line.type === 'lumpSum'
      ? t('documents.lineTypes.lumpSum')
      : `${quantity} × ${formats.formatPrice(line.unitPrice)}`,
    !isZero(line.discountPct) &&
      t('documents.totals.discount', { rate: formats.formatPercent(line.discountPct) }),
  ]);
}

/** An optional line's amount stands in brackets, since it is in no sum. */
export function LineTotal({ line, total = '0' }: LineWithTotal): ReactNode {
  const amount = useLocalization().formats.formatAmount(total);
  if (line.type === 'text') return null;
  return (
    <Text
      numeric
      align="end"
      bold={line.type === 'heading'}
      color={line.optional ? 'secondaryText' : 'text'}
    >
      {line.optional ? `(${amount})` : amount}
    </Text>
  );
}

interface LineRowProps extends LineWithTotal {
  /** Truncates the description. */
  maxLineCount?: number;
  error?: string;
}

export function LineRow({ line, total, maxLineCount, error }: LineRowProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  const isHeading = line.type === 'heading';
  return (
    <Row gap="md" align="flex-start" style={[styles.row, isHeading && styles.heading]}>
      <Column flex={1}>
        <Text
          bold={isHeading}
          color={line.type === 'text' ? 'secondaryText' : 'text'}
          numberOfLines={maxLineCount}
        >
          {line.description}
        </Text>
        {isPricedLine(line) && (
          <Text variant="caption" color="secondaryText">
            {describePricing(line, localization)}
          </Text>
        )}
        {error !== undefined && (
          <Text variant="caption" color="danger" bold>
            {error}
          </Text>
        )}
      </Column>
      <LineTotal line={line} total={total} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  row: { minHeight: controlHeight, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { backgroundColor: colors.hover },
}));
