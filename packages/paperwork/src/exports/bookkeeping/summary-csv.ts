import type { Period } from '@craftsman/domain/ledger/period';
import type { Summary } from '@craftsman/domain/ledger/summary';
import type { VatPart } from '@craftsman/domain/ledger/vat-summary';
import type { VatAmount } from '@craftsman/domain/records/document';
import type { Translate } from '@craftsman/i18n/translator';
import { createCsv } from '../csv';
import { listVatHeadings, type CsvOptions } from './split-cells';

function listRateRows(label: string, amounts: VatAmount[]): string[][] {
  return amounts.map(({ vatRate, net, vat }) => [label, '', `${vatRate}%`, net, vat]);
}

function listVatRows(part: VatPart, t: Translate): string[][] {
  return [
    [t(part.isTransition ? 'summary.openAtChange' : 'summary.turnover'), part.turnover.amount],
    ...listRateRows(t('summary.vatCollected'), part.turnover.vatSplit),
    [t('summary.vatCollected'), part.collected],
    ...listRateRows(t('summary.inputVat'), part.purchases),
    [t('summary.inputVat'), part.input],
    [t('summary.vatOwed'), part.owed],
  ];
}

function listProfitRows(summary: Summary, t: Translate): string[][] {
  return [
    [t('summary.income'), summary.income],
    ...summary.expenseCategories.map(({ category, amount }) => [
      t(`ledger.categories.${category}`),
      amount,
    ]),
    [t('summary.expenses'), summary.expenses],
    [t('summary.profit'), summary.profit],
  ];
}

/** The rows of a VAT part carry that part's dates. Several parts are followed by their sum. */
function listSummaryRows(summary: Summary, period: Period, t: Translate): string[][] {
  const { currency, vat } = summary;
  const addPeriodCells = ({ startDate, endDate }: Period, rows: string[][]): string[][] =>
    rows.map((cells) => [startDate, endDate, currency, ...cells]);

  const profitRows = addPeriodCells(period, listProfitRows(summary, t));
  if (!vat) return profitRows;
  const totalRows = vat.parts.length > 1 ? [[t('summary.totalVatOwed'), vat.owed]] : [];
  return [
    ...profitRows,
    ...vat.parts.flatMap((part) => addPeriodCells(part, listVatRows(part, t))),
    ...addPeriodCells(period, totalRows),
  ];
}

export function createSummaryCsv(
  summaries: Summary[],
  period: Period,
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
  const rows = summaries.flatMap((summary) => listSummaryRows(summary, period, t));
  return createCsv([headings, ...rows.map((row) => headings.map((_, index) => row[index] ?? ''))]);
}
