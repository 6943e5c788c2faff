import { deductsInputVat } from '@craftsman/domain/company/vat';
import { splitByVatSetting } from '@craftsman/domain/company/vat-history';
import type { Period } from '@craftsman/domain/ledger/period';
import type { Summary } from '@craftsman/domain/ledger/summary';
import type { Currency } from '@craftsman/domain/records/field-types';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../../data/company/use-company';
import { loadSummaries } from '../../../data/ledger/summary';
import { useQuery } from '../../../data/store/use-query';
import { Card, Section } from '../../../ui/card';
import { SegmentedField } from '../../../ui/fields/segmented-field';
import { Column, Divider, Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { Spinner } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { useTabBackHref } from '../../common/use-back-href';
import { ExportSection } from './export-section';
import { MonthChart } from './month-chart';
import { PeriodPicker, usePeriodSelection } from './period-picker';
import { VatSection } from './vat-section';

const COLUMN_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

function ProfitSection({ summary, period }: { summary: Summary; period: Period }): ReactNode {
  const { t, formats } = useLocalization();
  const vatPeriods = splitByVatSetting(useCompany(), period);
  const excludesVat = vatPeriods.every(deductsInputVat);
  const includesVat = !vatPeriods.some(deductsInputVat);
  const vatNote = summary.vat && (excludesVat || includesVat) && (
    <Text variant="caption" color="secondaryText">
      {t(excludesVat ? 'summary.excludesVat' : 'summary.includesVat')}
    </Text>
  );
  return (
    <Section title={t('summary.profit')} action={vatNote}>
      <Card>
        <ValueRow bold label={t('summary.income')} value={formats.formatAmount(summary.income)} />
        <Divider />
        <Column gap="sm">
          {summary.expenseCategories.map(({ category, amount }) => (
            <ValueRow
              key={category}
              label={t(`ledger.categories.${category}`)}
              value={formats.formatAmount(amount)}
            />
          ))}
          <ValueRow
            bold
            label={t('summary.expenses')}
            value={formats.formatAmount(summary.expenses)}
          />
        </Column>
        <Divider />
        <ValueRow
          bold
          label={t('summary.profit')}
          value={formats.formatMoney(summary.profit, summary.currency)}
        />
      </Card>
    </Section>
  );
}

export function SummaryScreen(): ReactNode {
  const { t } = useLocalization();
  const backHref = useTabBackHref('/money');
  const selection = usePeriodSelection();
  const summaries = useQuery(loadSummaries, selection.period) ?? [];
  const [currency, setCurrency] = useState<Currency>();
  const summary = summaries.find((candidate) => candidate.currency === currency) ?? summaries[0];

  return (
    <Screen
      title={t('navigation.summary')}
      backHref={backHref}
      toolbar={<PeriodPicker {...selection} />}
    >
      {summary ? (
        <Row wrap gap="xl" align="flex-start">
          <Column gap="xl" style={COLUMN_STYLE}>
            {summaries.length > 1 && (
              <SegmentedField
                label={t('fields.currency')}
                value={summary.currency}
                onChange={setCurrency}
                options={summaries.map((option) => ({
                  value: option.currency,
                  label: option.currency,
                }))}
              />
            )}
            <ProfitSection summary={summary} period={selection.period} />
            {summary.vat && (
              <VatSection vat={summary.vat} period={selection.period} currency={summary.currency} />
            )}
          </Column>
          <Column gap="xl" style={COLUMN_STYLE}>
            <MonthChart months={summary.months} />
            <ExportSection period={selection.period} />
          </Column>
        </Row>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
