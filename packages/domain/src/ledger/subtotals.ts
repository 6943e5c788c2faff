/** Reduces many records to a few values that give the same summary. */
import { groupBy } from '../lists/group-by';
import { isZero } from '../money/decimal';
import { calculateTurnover } from '../payments/invoice-account';
import type { Document } from '../records/document';
import { countsAsTurnover } from './summary';
import type { CurrencySplit, SummaryEntry } from './summary-input';
import { negateSplit, sumSplits } from './vat-split';

function getGroupKey({ date, currency, kind, category, documentId }: SummaryEntry): string {
  return [date.slice(0, 7), currency, kind, documentId === null, category].join();
}

/** A subtotal keeps one date of its month, so the VAT method must not change between `entries`. */
export function subtotalEntries(entries: SummaryEntry[]): SummaryEntry[] {
  return Array.from(groupBy(entries, (entry) => [getGroupKey(entry)]).values(), (group) => {
    const { date, currency, kind, category, documentId } = group[0] as SummaryEntry;
    return { date, currency, kind, category, documentId, ...sumSplits(group) };
  });
}

function subtotalByCurrency(splits: CurrencySplit[]): CurrencySplit[] {
  const groups = groupBy(splits, (split) => [split.currency]);
  return Array.from(groups, ([currency, group]) => ({ currency, ...sumSplits(group) }));
}

export function subtotalTurnovers(documents: Document[]): CurrencySplit[] {
  return subtotalByCurrency(
    documents
      .filter(countsAsTurnover)
      .map((document) => ({ currency: document.currency, ...calculateTurnover(document) })),
  );
}

/** Returns what the `entries` of invoices leave open of `turnovers`. A settled currency is omitted. */
export function subtotalReceivables(
  turnovers: CurrencySplit[],
  entries: SummaryEntry[],
): CurrencySplit[] {
  const settlements = entries
    .filter((entry) => entry.documentId !== null)
    .map((entry) => ({ currency: entry.currency, ...negateSplit(entry) }));
  return subtotalByCurrency([...turnovers, ...settlements]).filter(
    ({ amount, vatSplit }) => !isZero(amount) || vatSplit.length > 0,
  );
}
