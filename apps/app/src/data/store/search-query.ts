import { parseAmount } from '@craftsman/domain/input/parse-number';
import { foldText } from '@craftsman/domain/text/fold-text';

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

/**
 * Returns a predicate that holds if each word of `query` occurs in one of `foldedTexts`. Amounts and
 * payment references also match when they are typed with separators.
 */
export function createQueryMatcher(query: string): (foldedTexts: string[]) => boolean {
  const foldedQuery = foldText(query.replace(/\p{Cf}/gu, ''));
  const spellings = new Set([foldText(query), normalizeNumbers(foldedQuery)]);
  if (/^rf ?\d/.test(foldedQuery)) spellings.add(foldedQuery.replaceAll(' ', ''));
  const amount = parseAmount(query);
  if (amount.ok && !foldedQuery.startsWith('0')) spellings.add(amount.value);

  const alternatives = [...spellings].map((spelling) => spelling.split(' ').map(createWordMatcher));
  return (texts) =>
    alternatives.some((matchers) => matchers.every((matchesWord) => texts.some(matchesWord)));
}
