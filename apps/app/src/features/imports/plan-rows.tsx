import type { ImportKind } from '@craftsman/domain/imports/import-kinds';
import type { ImportPlan } from '@craftsman/domain/imports/plan-import';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { getFieldLabels } from '@craftsman/paperwork/exports/field-labels';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { describePlannedRow, type PlannedRow } from './describe-planned-row';

const OUTCOMES = ['created', 'updated', 'unchanged', 'rejected'] as const;
const PAGE_SIZE = 50;

/** The rows of the file, by what the import will do with them. */
export function PlanRows({ kind, plan }: { kind: ImportKind; plan: ImportPlan }): ReactNode {
  const localization = useLocalization();
  const { t, formats } = localization;
  const context = { ...localization, company: useCompany(), labels: getFieldLabels(kind, t) };
  const outcomes = OUTCOMES.filter((name) => plan[name].length > 0);
  const [{ outcome, limit }, setView] = useState({ outcome: outcomes[0], limit: PAGE_SIZE });
  if (!outcome) return <Banner tone="warning" message={t('imports.noRows')} />;
  const rows: PlannedRow[] = plan[outcome];

  return (
    <Column gap="md">
      {plan.rejected.length > 0 && <Banner tone="warning" message={t('imports.rejectedHint')} />}
      <SegmentedField
        label={t('common.filter')}
        labelHidden
        options={outcomes.map((value) => ({
          value,
          label: t(`imports.outcomes.${value}`, {
            number: formats.formatQuantity(plan[value].length),
          }),
        }))}
        value={outcome}
        onChange={(value) => setView({ outcome: value, limit: PAGE_SIZE })}
      />
      <ListCard>
        {rows.slice(0, limit).map((row) => {
          const { title, details } = describePlannedRow(row, context);
          const text = joinNonEmpty(details, '\n');
          return (
            <ListRow key={row.rowNumber} title={title}>
              {text !== '' && (
                <Text
                  variant="caption"
                  color={outcome === 'rejected' ? 'danger' : 'secondaryText'}
                  numberOfLines={12}
                >
                  {text}
                </Text>
              )}
            </ListRow>
          );
        })}
      </ListCard>
      {rows.length > limit && (
        <Button
          label={t('common.showMore')}
          onPress={() => setView({ outcome, limit: limit + PAGE_SIZE })}
        />
      )}
    </Column>
  );
}
