import { parseInteger } from '../input/parse-number';
import { formatDocumentNumber } from '../numbering/document-number';
import type { DocumentFields } from '../records/document';
import { createFailure, createSuccess, type Result } from '../result';

const MAX_SEQUENCE = 99_999_998;

export type SeriesPosition = Pick<DocumentFields, 'numberPrefix' | 'numberSequence'>;

/**
 * Parses a whole invoice number with one of `prefixes`, or a bare sequence number, which belongs to
 * the first prefix. An empty text means that no number has been used.
 */
export function parseLastInvoiceNumber(
  text: string,
  prefixes: [string, ...string[]],
): Result<SeriesPosition> {
  const number = text.trim() || '0';
  const [typedPrefix] = prefixes
    .filter((prefix) => number.toLowerCase().startsWith(prefix.toLowerCase()))
    .sort((left, right) => right.length - left.length);
  const sequence = parseInteger(number.slice(typedPrefix?.length), 0, MAX_SEQUENCE);
  return sequence.ok
    ? createSuccess({ numberPrefix: typedPrefix ?? prefixes[0], numberSequence: sequence.value })
    : createFailure('invalidInvoiceNumber', {
        params: { example: formatDocumentNumber(prefixes[0], 42) },
      });
}
