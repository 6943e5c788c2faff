import { groupBy } from '../lists/group-by';
import { getRecipientName } from '../payments/invoice-account';
import { getOpenAmount } from '../payments/open-items';
import type { Document } from '../records/document';
import { foldText } from '../text/fold-text';
import type { StatementLine } from './statement-line';

const MAX_SUGGESTION_COUNT = 3;
/** Bounds the work per line when many invoices share an amount or a word. */
const MAX_CANDIDATES_PER_KEY = 20;
const MIN_WORD_LENGTH = 3;
const IGNORED_WORDS = ['gmbh', 'sarl', 'sagl', 'und', 'familie', 'herr', 'frau'];
const SCORES = { number: 6, amount: 2, wholeName: 3, minimum: 1.5 };

interface Candidate {
  invoice: Document;
  openAmount: string;
  nameWords: string[];
  numbers: string[];
}

/** Banks write "Müller" as "MUELLER", so both become "muller". */
function splitName(name: string): string[] {
  return foldText(name)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word.length >= MIN_WORD_LENGTH && !IGNORED_WORDS.includes(word))
    .map((word) => word.replace(/([aou])e/g, '$1'));
}

function compactNumber(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that lists the likeliest of `openInvoices` for a credit, best first. */
export function createInvoiceSuggester(
  openInvoices: Document[],
): (line: StatementLine) => Document[] {
  const candidates = openInvoices.map((invoice): Candidate => ({
    invoice,
    openAmount: getOpenAmount(invoice),
    nameWords: splitName(getRecipientName(invoice)),
    numbers: [invoice.number ?? '', ...invoice.previousNumbers].map(compactNumber),
  }));
  const candidatesByKey = groupBy(candidates, ({ openAmount, nameWords, numbers }) => [
    openAmount,
    ...nameWords,
    ...numbers,
  ]);

  return (line) => {
    const payerWords = splitName(line.counterparty);
    const messageWords = line.message
      .split(/[\s,;:]+/)
      .map(compactNumber)
      .filter(Boolean);

    function calculateScore({ openAmount, nameWords, numbers }: Candidate): number {
      const sharedWordCount = nameWords.filter((word) => payerWords.includes(word)).length;
      return (
        (numbers.some((number) => messageWords.includes(number)) ? SCORES.number : 0) +
        (openAmount === line.amount ? SCORES.amount : 0) +
        (SCORES.wholeName * sharedWordCount) / Math.max(nameWords.length, 1)
      );
    }

    const related = [line.amount, ...payerWords, ...messageWords].flatMap(
      (key) => candidatesByKey.get(key)?.slice(0, MAX_CANDIDATES_PER_KEY) ?? [],
    );
    return [...new Set(related)]
      .map((candidate) => ({ invoice: candidate.invoice, score: calculateScore(candidate) }))
      .filter(({ invoice, score }) => invoice.currency === line.currency && score >= SCORES.minimum)
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ invoice }) => invoice);
  };
}
