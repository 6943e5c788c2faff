import { deductsInputVat } from '../company/vat';
import { getVatSettingOn, type VatHistory } from '../company/vat-history';
import { groupBy } from '../lists/group-by';
import { compareDecimals, subtractAmount, sumAmounts } from '../money/decimal';
import { calculateTurnover, isPosted } from '../payments/invoice-account';
import type { Document } from '../records/document';
import type { Currency } from '../records/field-types';
import { getCategory, type Category } from './manual-entry';
import { isInPeriod, type Period } from './period';
import type { SummaryEntry, SummaryInput, Turnover } from './summary-input';
import { negateSplit, sumVat } from './vat-split';
import { calculateVat, type VatSummary } from './vat-summary';

export interface CashTotals {
  income: string;
  expenses: string;
}

export interface Summary extends CashTotals {
  currency: Currency;
  profit: string;
  /** Only the months that have entries, oldest first. */
  months: (CashTotals & { month: string })[];
  /** Largest first. */
  expenseCategories: { category: Category; amount: string }[];
  /** `null` if the company is not registered for VAT in the period. */
  vat: VatSummary | null;
}

export interface TurnoverEvent extends Turnover {
  document: Document;
  isCancellation: boolean;
}

export function countsAsTurnover(document: Document): boolean {
  return document.kind !== 'quote' && isPosted(document);
}

/** A document counts on its date. Its cancellation takes that back on the day of cancelling. */
export function listTurnoverEvents(documents: Document[], period: Period): TurnoverEvent[] {
  return documents
    .filter(countsAsTurnover)
    .flatMap((document) => {
      const { date, currency, cancelledAt } = document;
      const turnover = calculateTurnover(document);
      const issue = { ...turnover, currency, date, document, isCancellation: false };
      if (cancelledAt === null) return [issue];
      return [
        issue,
        { ...issue, ...negateSplit(turnover), date: cancelledAt, isCancellation: true },
      ];
    })
    .filter((event) => isInPeriod(event.date, period));
}

/** An entry counts without VAT if the company deducts input VAT on its date. */
export function calculateCashTotals(entries: SummaryEntry[], company: VatHistory): CashTotals {
  function sumKind(kind: SummaryEntry['kind']): string {
    const entriesOfKind = entries.filter((entry) => entry.kind === kind);
    const excludedVat = sumVat(
      entriesOfKind
        .filter((entry) => deductsInputVat(getVatSettingOn(company, entry.date)))
        .flatMap((entry) => entry.vatSplit),
    );
    return subtractAmount(sumAmounts(entriesOfKind.map((entry) => entry.amount)), excludedVat);
  }
  return { income: sumKind('income'), expenses: sumKind('expense') };
}

function summarizeCurrency(input: SummaryInput, currency: Currency): Summary {
  const entries = input.entries.filter((entry) => entry.currency === currency);
  const turnovers = input.turnovers.filter((turnover) => turnover.currency === currency);
  const receivables = input.receivables.filter((receivable) => receivable.currency === currency);
  const entriesByMonth = groupBy(entries, (entry) => [entry.date.slice(0, 7)]);
  const months = Array.from(entriesByMonth, ([month, monthEntries]) => ({
    month,
    ...calculateCashTotals(monthEntries, input.company),
  })).sort((left, right) => (left.month < right.month ? -1 : 1));
  const income = sumAmounts(months.map((totals) => totals.income));
  const expenses = sumAmounts(months.map((totals) => totals.expenses));
  const expensesByCategory = groupBy(
    entries.filter((entry) => entry.kind === 'expense'),
    (entry) => [getCategory(entry)],
  );
  return {
    currency,
    income,
    expenses,
    profit: subtractAmount(income, expenses),
    months,
    expenseCategories: Array.from(expensesByCategory, ([category, categoryEntries]) => ({
      category,
      amount: calculateCashTotals(categoryEntries, input.company).expenses,
    })).sort((left, right) => compareDecimals(right.amount, left.amount)),
    vat: calculateVat({ ...input, entries, turnovers, receivables }),
  };
}

/** Returns a summary for the company's currency, and one for each other currency in use. */
export function calculateSummaries(input: SummaryInput): Summary[] {
  const records = [input.company, ...input.entries, ...input.turnovers, ...input.receivables];
  return Array.from(new Set(records.map((record) => record.currency)), (currency) =>
    summarizeCurrency(input, currency),
  );
}
