import { isEffective } from '../documents/document-status';
import { isPositive, isZero, subtractAmount, sumAmounts } from '../money/decimal';
import type { Document } from '../records/document';
import type { Currency } from '../records/field-types';
import { countDaysBetween } from '../time/plain-date';

export const AGE_GROUPS = ['over90', 'upTo90', 'upTo60', 'upTo30', 'notDue', 'overpaid'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export interface Money {
  currency: Currency;
  amount: string;
}

/** Reads the open amount from the invoice alone. Reconciliation keeps `settledAmount` current. */
export function getOpenAmount(invoice: Document): string {
  return isEffective(invoice) ? subtractAmount(invoice.total, invoice.settledAmount) : '0.00';
}

/** An open item is an invoice that is underpaid or overpaid. */
export function isOpenItem(document: Document): boolean {
  return document.kind === 'invoice' && !isZero(getOpenAmount(document));
}

export function getDueDate(invoice: Document): string {
  return invoice.dueDate ?? invoice.date;
}

export function isOverdue(invoice: Document, today: string): boolean {
  return getDueDate(invoice) < today && isPositive(getOpenAmount(invoice));
}

export function getAgeGroup(invoice: Document, today: string): AgeGroup {
  if (!isPositive(getOpenAmount(invoice))) return 'overpaid';
  const overdueDays = countDaysBetween(getDueDate(invoice), today);
  if (overdueDays > 90) return 'over90';
  if (overdueDays > 60) return 'upTo90';
  if (overdueDays > 30) return 'upTo60';
  return overdueDays > 0 ? 'upTo30' : 'notDue';
}

/** Returns one sum per currency that occurs in `values`, CHF first. */
export function sumByCurrency(values: Money[]): Money[] {
  const currencies = [...new Set(values.map((value) => value.currency))].sort();
  return currencies.map((currency) => ({
    currency,
    amount: sumAmounts(
      values.filter((value) => value.currency === currency).map((value) => value.amount),
    ),
  }));
}

export function sumOpenAmounts(invoices: Document[]): Money[] {
  return sumByCurrency(
    invoices.map((invoice) => ({ currency: invoice.currency, amount: getOpenAmount(invoice) })),
  );
}
