import { parsePercent } from '@craftsman/domain/input/parse-number';
import { compareDecimals } from '@craftsman/domain/money/decimal';
import { MAX_VAT_RATE_COUNT } from '@craftsman/domain/records/company';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/fields/field';
import { TextField } from '../../ui/fields/text-field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING } from '../../ui/theme';

interface VatRatesFieldProps {
  rates: string[];
  onChange: (rates: string[]) => void;
}

export function VatRatesField({ rates, onChange }: VatRatesFieldProps): ReactNode {
  const { t, formats, translateProblem } = useLocalization();
  const styles = useStyles();
  const [newRateText, setNewRateText] = useState('');
  const newRate = parsePercent(newRateText);
  const canAdd = newRate.ok && newRateText.trim() !== '' && rates.length < MAX_VAT_RATE_COUNT;

  function addRate(): void {
    if (!canAdd) return;
    onChange(
      [...new Set([...rates, newRate.value])].sort((left, right) => compareDecimals(right, left)),
    );
    setNewRateText('');
  }

  return (
    <Field label={t('company.vatRates')}>
      {() => (
        <Column gap="sm">
          <Row wrap>
            {rates.map((rate) => (
              <Row key={rate} style={styles.chip}>
                <Text numeric>{formats.formatPercent(rate)}</Text>
                <IconButton
                  icon={X}
                  label={t('common.removeItem', { name: formats.formatPercent(rate) })}
                  disabled={rates.length === 1}
                  onPress={() => onChange(rates.filter((otherRate) => otherRate !== rate))}
                />
              </Row>
            ))}
          </Row>
          <Row align="flex-start">
            <TextField
              label={t('company.newVatRate')}
              labelHidden
              placeholder={t('company.newVatRate')}
              inputMode="decimal"
              value={newRateText}
              onChange={setNewRateText}
              onSubmitEditing={addRate}
              error={newRate.ok ? undefined : newRate.problems.map(translateProblem).join(' ')}
              style={styles.input}
            />
            <Button label={t('common.add')} disabled={!canAdd} onPress={addRate} />
          </Row>
        </Column>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ tones }) => ({
  chip: {
    gap: 0,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: tones.neutral.background,
  },
  input: { flex: 1 },
}));
