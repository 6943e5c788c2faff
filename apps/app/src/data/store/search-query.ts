import { parseAmount } from '@craftsman/domain/input/parse-number';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { IndexedEntry } from './search-entries';

type SearchedEntry = Pick<IndexedEntry, 'id' | 'foldedText' | 'parentIds'>;
type EntryMatcher = (entry: SearchedEntry) => boolean;

/** An amount, or a number that is shorter than one group of a payment reference. */
const SHORT_NUMBER = /^(\d{1,4}|\d+\.\d*)$/;

/** Rewrites numbers as records store them: `chf 1'234,50` becomes `1234.50`. */
function normalizeNumbers(foldedQuery: string): string {
  return foldedQuery
    .replace(/(\b(chf|s?fr\.?|eur)|€) ?(?=\d)/g, '')
    .replace(/(\d)('| (?=\d)|[.,](?=\d{3}[.,]))/g, '$1')
    .replace(/(\d)[.,][-–—]+/g, '$1.00')
    .replace(/(\d),/g, '$1.');
}

/** A short number must start a number in the text, or it would match inside most references. */
function createWordMatcher(word: string): (foldedText: string) => boolean {
  if (!SHORT_NUMBER.test(word)) return (text) => text.includes(word);
  const pattern = new RegExp(`(^|\\D)0*${word.replace('.', '\\.')}`);
  return (text) => text.includes(word) && pattern.test(text);
}

/** Amounts and payment references may be typed with separators that records do not store. */
function listSpellings(query: string): string[] {
  const foldedQuery = foldText(query.replace(/\p{Cf}/gu, ''));
  const spellings = new Set([foldText(query), normalizeNumbers(foldedQuery)]);
  if (/^rf ?\d/.test(foldedQuery)) spellings.add(foldedQuery.replaceAll(' ', ''));
  const amount = parseAmount(query);
  if (amount.ok && !foldedQuery.startsWith('0')) spellings.add(amount.value);
  return [...spellings];
}

/** Returns a predicate that holds if each word of `query` occurs in the entry or in one of its `parents`. */
export function createQueryMatcher(query: string, parents: SearchedEntry[]): EntryMatcher {
  function createEntryMatcher(word: string): EntryMatcher {
    const containsWord = createWordMatcher(word);
    const matchingParents = parents.filter((parent) => containsWord(parent.foldedText));
    const parentIds = new Set<string | null>(matchingParents.map((parent) => parent.id));
    return (entry) =>
      containsWord(entry.foldedText) || entry.parentIds.some((id) => parentIds.has(id));
  }

  const alternatives = listSpellings(query).map((spelling) =>
    spelling.split(' ').map(createEntryMatcher),
  );
  return (entry) => alternatives.some((matchers) => matchers.every((matches) => matches(entry)));
}
