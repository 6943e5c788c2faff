import type { Summary } from '@craftsman/domain/ledger/summary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Section } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { Text } from '../../../ui/text';
import { createStyles, RADIUS, useTheme } from '../../../ui/theme';
import { AmountBar } from '../../money/amount-bar';

/** The bars are horizontal, so any number of months fits a phone with their amounts in view. */
export function MonthChart({ months }: Pick<Summary, 'months'>): ReactNode {
  const { t, formats } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  if (months.length === 0) return null;

  const amounts = months.flatMap(({ income, expenses }) => [income, expenses]);
  const series = [
    { name: 'income', color: colors.primary },
    { name: 'expenses', color: colors.inputBorder },
  ] as const;

  return (
    <Section title={t('summary.byMonth')}>
      <Card>
        <Row wrap gap="lg">
          {series.map(({ name, color }) => (
            <Row key={name}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" color="secondaryText">
                {t(`summary.${name}`)}
              </Text>
            </Row>
          ))}
        </Row>
        {months.map((totals) => (
          <Column key={totals.month}>
            <Text variant="caption" bold>
              {formats.formatMonthAndYear(`${totals.month}-01`)}
            </Text>
            {series.map(({ name, color }) => (
              <Row key={name} role="group" aria-label={t(`summary.${name}`)}>
                <Column flex={1}>
                  <AmountBar amount={totals[name]} scaleAmounts={amounts} color={color} />
                </Column>
                <Text variant="caption" numeric align="end" style={styles.amount}>
                  {formats.formatAmount(totals[name])}
                </Text>
              </Row>
            ))}
          </Column>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  amount: { minWidth: '25%' },
}));
