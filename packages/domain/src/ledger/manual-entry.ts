import { type } from '../arktype';
import { isVatRegistered } from '../company/vat';
import { defineInput, textInput } from '../input/form-types';
import { parseAmount } from '../input/parse-number';
import { isZero } from '../money/decimal';
import type { CompanyFields } from '../records/company';
import { decimal } from '../records/field-types';
import { ledgerEntryFields, type LedgerEntryFields } from '../records/ledger-entry';
import { createProblem, type Problem } from '../result';
import { splitGrossAmount } from './vat-split';

/** The first category of each kind is its default. */
export const CATEGORIES = {
  income: ['sales', 'otherIncome'],
  expense: [
    'materials',
    'subcontractors',
    'tools',
    'vehicle',
    'wages',
    'rent',
    'insurance',
    'office',
    'otherExpense',
  ],
} as const;
export const ALL_CATEGORIES = [...CATEGORIES.income, ...CATEGORIES.expense];
export type Category = (typeof ALL_CATEGORIES)[number];
const CATEGORIES_WITHOUT_VAT: string[] = ['wages', 'rent', 'insurance'] satisfies Category[];

export const manualEntryForm = ledgerEntryFields
  .pick('date', 'currency', 'category', 'note', 'projectId', 'receiptFileId')
  .merge({
    kind: type.enumerated('expense', 'income'),
    amount: defineInput(parseAmount),
    /** `null` if the company is not registered for VAT. */
    vatRate: decimal.or('null'),
    supplier: textInput,
  });
export type ManualEntry = typeof manualEntryForm.infer;

/** A category of a newer app version counts as "other". */
export function getCategory({
  kind,
  category,
}: Pick<LedgerEntryFields, 'kind' | 'category'>): Category {
  const fallback = kind === 'expense' ? 'otherExpense' : 'otherIncome';
  return ALL_CATEGORIES.find((name) => name === category) ?? fallback;
}

/** A negative amount is allowed: it books a return or a supplier's credit note. */
export function checkManualEntry({ amount }: ManualEntry): Problem[] {
  return isZero(amount) ? [createProblem('amountNotPositive', { field: 'amount' })] : [];
}

export function createManualEntryFields({ vatRate, ...entry }: ManualEntry): LedgerEntryFields {
  return {
    ...entry,
    vatSplit: vatRate === null ? [] : splitGrossAmount(entry.amount, vatRate).vatSplit,
    source: 'manual',
    documentId: null,
    originalEntryId: null,
    knownEntryIds: [],
  };
}

export function convertToManualEntry(entry: LedgerEntryFields): ManualEntry {
  const { date, currency, amount, category, supplier, note, projectId, receiptFileId } = entry;
  const kind = entry.kind === 'expense' ? 'expense' : 'income';
  const vatRate = entry.vatSplit[0]?.vatRate ?? null;
  return {
    kind,
    date,
    currency,
    amount,
    vatRate,
    category,
    supplier,
    note,
    projectId,
    receiptFileId,
  };
}

/** Proposes a rate for `category`, or `null` if the company is not registered for VAT. */
export function getUsualVatRate(company: CompanyFields, category: string): string | null {
  if (!isVatRegistered(company)) return null;
  return CATEGORIES_WITHOUT_VAT.includes(category) ? '0' : company.defaultVat;
}
