/** Reduces many records to a few values that give the same summary. */
import { groupBy } from '../lists/group-by';
import { calculateTurnover } from '../payments/invoice-account';
import type { Document } from '../records/document';
import { countsAsTurnover, type SummaryEntry, type Turnover } from './summary';
import { sumSplits } from './vat-split';

function getGroupKey({ date, currency, kind, category, documentId }: SummaryEntry): string {
  return [date.slice(0, 7), currency, kind, documentId === null, category].join();
}

export function subtotalEntries(entries: SummaryEntry[]): SummaryEntry[] {
  return Array.from(groupBy(entries, (entry) => [getGroupKey(entry)]).values(), (group) => {
    const { date, currency, kind, category, documentId } = group[0] as SummaryEntry;
    return { date, currency, kind, category, documentId, ...sumSplits(group) };
  });
}

export function subtotalTurnovers(documents: Document[]): Turnover[] {
  const groups = groupBy(documents.filter(countsAsTurnover), (document) => [document.currency]);
  return Array.from(groups, ([currency, group]) => ({
    currency,
    ...sumSplits(group.map(calculateTurnover)),
  }));
}
