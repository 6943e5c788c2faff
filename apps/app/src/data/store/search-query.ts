import { parseAmount } from '@craftsman/domain/input/parse-number';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { IndexedEntry } from './indexed-entry';

type SearchedEntry = Pick<IndexedEntry, 'id' | 'foldedText' | 'parentIds'>;
type TextMatcher = (foldedText: string) => boolean;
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

function createSubstringMatcher(word: string): TextMatcher {
  return (text) => text.includes(word);
}

/** A short number must start a number in the text, or it would match inside most references. */
function createWordMatcher(word: string): TextMatcher {
  if (!SHORT_NUMBER.test(word)) return createSubstringMatcher(word);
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

interface QueryMatcher {
  /** Holds if each word of the query occurs in the entry or in one of its parents. */
  matches: EntryMatcher;
  /** Holds for each entry that matches this query or one that narrows it. */
  isCandidate: EntryMatcher;
}

/** Whether each word of `previousQuery` is a part of a word of `query`, as after most keystrokes. */
export function narrowsQuery(query: string, previousQuery: string): boolean {
  const previousSpellings = listSpellings(previousQuery);
  return listSpellings(query).every((spelling) =>
    previousSpellings.some((previous) =>
      previous.split(' ').every((word) => spelling.includes(word)),
    ),
  );
}

function createSpellingsMatcher(
  spellings: string[],
  parentLists: SearchedEntry[][],
  createTextMatcher: (word: string) => TextMatcher,
): EntryMatcher {
  function createEntryMatcher(word: string): EntryMatcher {
    const containsWord = createTextMatcher(word);
    let matchingParentIds: Set<string> | undefined;

    /** Most words never need the parents, because an earlier word has excluded the entry. */
    function hasMatchingParent(entry: SearchedEntry): boolean {
      const ids = (matchingParentIds ??= new Set(
        parentLists
          .flatMap((parents) => parents.filter((parent) => containsWord(parent.foldedText)))
          .map((parent) => parent.id),
      ));
      return ids.size > 0 && entry.parentIds.some((id) => ids.has(id));
    }
    return (entry) => containsWord(entry.foldedText) || hasMatchingParent(entry);
  }

  const alternatives = spellings.map((spelling) => spelling.split(' ').map(createEntryMatcher));
  return (entry) => alternatives.some((matchers) => matchers.every((matches) => matches(entry)));
}

export function createQueryMatcher(query: string, parentLists: SearchedEntry[][]): QueryMatcher {
  const spellings = listSpellings(query);
  const isCandidate = createSpellingsMatcher(spellings, parentLists, createSubstringMatcher);
  const words = spellings.flatMap((spelling) => spelling.split(' '));
  if (!words.some((word) => SHORT_NUMBER.test(word))) return { isCandidate, matches: isCandidate };
  return {
    isCandidate,
    matches: createSpellingsMatcher(spellings, parentLists, createWordMatcher),
  };
}
