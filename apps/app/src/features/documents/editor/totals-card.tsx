import type { Totals } from '@craftsman/domain/money/totals';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/card';
import { NUMBER_FORMATS, NumberField } from '../../../ui/fields/number-field';
import { useLocalization } from '../../../ui/localization';
import { createStyles } from '../../../ui/theme';
import type { InvalidInputs } from '../../forms/use-invalid-inputs';
import { TotalsSummary } from '../totals-summary';
import type { DraftFieldsProps } from './editor-props';

interface TotalsCardProps extends Pick<DraftFieldsProps, 'draft' | 'editDraft'>, InvalidInputs {
  totals: Totals;
}

export function TotalsCard({
  draft,
  totals,
  editDraft,
  invalidTexts,
  setInvalidText,
}: TotalsCardProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <NumberField
        label={t('documents.overallDiscount')}
        numberFormat={NUMBER_FORMATS.percent}
        value={draft.docDiscountPct}
        onChange={(docDiscountPct) => editDraft({ docDiscountPct })}
        invalidText={invalidTexts.docDiscountPct}
        onInvalidTextChange={(text) => setInvalidText('docDiscountPct', text)}
        style={styles.discount}
      />
      <View style={styles.totals}>
        <TotalsSummary content={draft} totals={totals} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ hasSidebar }) => ({
  card: { flexDirection: hasSidebar ? 'row' : 'column', justifyContent: 'space-between' },
  discount: { width: hasSidebar ? '28%' : '100%' },
  totals: { width: hasSidebar ? '56%' : '100%' },
}));
