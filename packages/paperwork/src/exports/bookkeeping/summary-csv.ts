import type { Period } from '@craftsman/domain/ledger/period';
import type { Summary, VatSummary } from '@craftsman/domain/ledger/summary';
import type { VatAmount } from '@craftsman/domain/records/document';
import type { Translate } from '@craftsman/i18n/translator';
import { createCsv } from '../csv';
import { listVatHeadings, type CsvOptions } from './split-cells';

function listRateRows(label: string, amounts: VatAmount[]): string[][] {
  return amounts.map(({ vatRate, net, vat }) => [label, '', `${vatRate}%`, net, vat]);
}

function listVatRows(vat: VatSummary, t: Translate): string[][] {
  return [
    [t('summary.turnover'), vat.turnover.amount],
    ...listRateRows(t('summary.vatCollected'), vat.turnover.vatSplit),
    [t('summary.vatCollected'), vat.collected],
    ...listRateRows(t('summary.inputVat'), vat.purchases),
    [t('summary.inputVat'), vat.input],
    [t('summary.vatOwed'), vat.owed],
  ];
}

function listSummaryRows(summary: Summary, t: Translate): string[][] {
  return [
    [t('summary.income'), summary.income],
    ...summary.expenseCategories.map(({ category, amount }) => [
      t(`ledger.categories.${category}`),
      amount,
    ]),
    [t('summary.expenses'), summary.expenses],
    [t('summary.profit'), summary.profit],
    ...(summary.vat ? listVatRows(summary.vat, t) : []),
  ];
}

export function createSummaryCsv(
  summaries: Summary[],
  { startDate, endDate }: Period,
  options: CsvOptions,
): Uint8Array {
  const { t } = options;
  const headings = [
    t('fields.startDate'),
    t('fields.endDate'),
    t('fields.currency'),
    t('fields.description'),
    t('fields.amount'),
    ...listVatHeadings(options),
  ];
  const rows = summaries.flatMap((summary) =>
    listSummaryRows(summary, t).map((cells) => [startDate, endDate, summary.currency, ...cells]),
  );
  return createCsv([headings, ...rows.map((row) => headings.map((_, index) => row[index] ?? ''))]);
}
