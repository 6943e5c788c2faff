import { groupBy } from '../lists/group-by';
import { calculatePercentage, compareDecimals, subtractAmount, sumAmounts } from '../money/decimal';
import { calculateTurnover, isPosted } from '../payments/invoice-account';
import type { CompanyFields } from '../records/company';
import type { Document, VatAmount } from '../records/document';
import type { Currency } from '../records/field-types';
import type { LedgerEntryFields } from '../records/ledger-entry';
import { getCategory, type Category } from './manual-entry';
import { isInPeriod, type Period } from './period';
import { negateSplit, sumSplits, sumVat, type SplitAmount } from './vat-split';

/** A ledger entry, or the sum of several that a summary need not tell apart. */
export type SummaryEntry = Pick<
  LedgerEntryFields,
  'date' | 'currency' | 'kind' | 'category' | 'documentId' | 'amount' | 'vatSplit'
>;

export interface Turnover extends SplitAmount {
  currency: Currency;
}

export interface SummaryInput {
  company: Pick<CompanyFields, 'currency' | 'vatMethod' | 'netTaxRate'>;
  /** The entries dated in the period. */
  entries: SummaryEntry[];
  /** What was invoiced, credited and cancelled in the period. */
  turnovers: Turnover[];
}

export interface VatSummary {
  /** What is taxable in the period under the company's method. */
  turnover: SplitAmount;
  purchases: VatAmount[];
  collected: string;
  input: string;
  owed: string;
}

export interface CashTotals {
  income: string;
  expenses: string;
}

/** Income and expenses exclude VAT if the company deducts input VAT, and include it otherwise. */
export interface Summary extends CashTotals {
  currency: Currency;
  profit: string;
  /** Only the months that have entries, oldest first. */
  months: (CashTotals & { month: string })[];
  /** Largest first. */
  expenseCategories: { category: Category; amount: string }[];
  /** `null` if the company is not registered for VAT. */
  vat: VatSummary | null;
}

export interface TurnoverEvent extends Turnover {
  date: string;
  document: Document;
  isCancellation: boolean;
}

export function deductsInputVat({ vatMethod }: Pick<CompanyFields, 'vatMethod'>): boolean {
  return vatMethod === 'onInvoicing' || vatMethod === 'onPayment';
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

function calculateTaxableTurnover({ company, entries, turnovers }: SummaryInput): SplitAmount {
  const income = entries.filter((entry) => entry.kind === 'income');
  if (company.vatMethod === 'onPayment') return sumSplits(income);
  return sumSplits([
    ...turnovers,
    ...income.filter((entry) => entry.documentId === null),
    ...entries.filter((entry) => entry.kind === 'writeOff').map(negateSplit),
  ]);
}

function calculateVat(input: SummaryInput): VatSummary | null {
  const { company, entries } = input;
  if (company.vatMethod === 'notRegistered') return null;

  const turnover = calculateTaxableTurnover(input);
  const collected = sumVat(turnover.vatSplit);
  if (company.vatMethod === 'netTaxRate') {
    const owed = calculatePercentage(turnover.amount, company.netTaxRate);
    return { turnover, purchases: [], collected, input: '0.00', owed };
  }
  const purchases = sumSplits(entries.filter((entry) => entry.kind === 'expense')).vatSplit;
  const inputVat = sumVat(purchases);
  return {
    turnover,
    purchases,
    collected,
    input: inputVat,
    owed: subtractAmount(collected, inputVat),
  };
}

export function calculateCashTotals(entries: SummaryEntry[], excludesVat: boolean): CashTotals {
  function sumKind(kind: LedgerEntryFields['kind']): string {
    const entriesOfKind = entries.filter((entry) => entry.kind === kind);
    const vat = excludesVat ? sumVat(entriesOfKind.flatMap((entry) => entry.vatSplit)) : '0';
    return subtractAmount(sumAmounts(entriesOfKind.map((entry) => entry.amount)), vat);
  }
  return { income: sumKind('income'), expenses: sumKind('expense') };
}

function summarizeCurrency(input: SummaryInput, currency: Currency): Summary {
  const entries = input.entries.filter((entry) => entry.currency === currency);
  const turnovers = input.turnovers.filter((turnover) => turnover.currency === currency);
  const excludesVat = deductsInputVat(input.company);
  const entriesByMonth = groupBy(entries, (entry) => [entry.date.slice(0, 7)]);
  const months = Array.from(entriesByMonth, ([month, monthEntries]) => ({
    month,
    ...calculateCashTotals(monthEntries, excludesVat),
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
      amount: calculateCashTotals(categoryEntries, excludesVat).expenses,
    })).sort((left, right) => compareDecimals(right.amount, left.amount)),
    vat: calculateVat({ ...input, entries, turnovers }),
  };
}

/** Returns a summary for the company's currency, and one for each other currency in use. */
export function calculateSummaries(input: SummaryInput): Summary[] {
  const records = [input.company, ...input.entries, ...input.turnovers];
  return Array.from(new Set(records.map((record) => record.currency)), (currency) =>
    summarizeCurrency(input, currency),
  );
}
