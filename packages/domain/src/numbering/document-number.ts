import type { CompanyFields } from '../records/company';

const SEQUENCE_DIGIT_COUNT = 4;

export const PREFIX_FIELDS = {
  quote: 'quotePrefix',
  invoice: 'invoicePrefix',
  creditNote: 'creditNotePrefix',
} as const;

/** Replaces `{year}` in `prefix` with the year of `date`. */
export function expandPrefix(prefix: string, date: string): string {
  return prefix.replaceAll('{year}', date.slice(0, 4));
}

export function formatDocumentNumber(expandedPrefix: string, sequence: number): string {
  return expandedPrefix + String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
}

export function getFirstSequence(
  { firstNumbers }: Pick<CompanyFields, 'firstNumbers'>,
  expandedPrefix: string,
): number {
  return new Map(Object.entries(firstNumbers)).get(expandedPrefix) ?? 1;
}
