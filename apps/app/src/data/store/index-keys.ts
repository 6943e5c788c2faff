const MAX_PART_LENGTH = 48;
const MAX_PART_COUNT = 6;
/** Every key starts with this marker. A record that is not in an index has the empty key. */
const KEY_MARKER = '+';
const PART_TERMINATOR = ' ';
const MIN_CHARACTER = '!';
/** IndexedDB compares UTF-16 and SQLite compares UTF-8. The orders agree below the surrogates. */
const MAX_CHARACTER = '\ud7fd';
const MAX_INVERTED_CHARACTER = '}';
const INVERTED_TERMINATOR = '~';
const UPPER_BOUND = '\ud7ff';

export const MAX_KEY_LENGTH = 2 + MAX_PART_COUNT * (MAX_PART_LENGTH + 1);

export interface KeyRange {
  /** Key parts that must match exactly. */
  prefix?: string[];
  /** The inclusive lower bound of the part after `prefix`. */
  from?: string;
  /** The inclusive upper bound of the part after `prefix`. Parts that start with it also match. */
  to?: string;
}

function sanitizePart(part: string): string {
  return part
    .slice(0, MAX_PART_LENGTH)
    .replace(/[^!-\uffff]/g, MIN_CHARACTER)
    .replace(/[\ud7ff-\uffff]/g, MAX_CHARACTER);
}

export function encodeKey(parts: string[] | null): string {
  if (parts === null) return '';
  if (parts.length > MAX_PART_COUNT) {
    throw new RangeError(`parts has ${parts.length} elements; the maximum is ${MAX_PART_COUNT}`);
  }
  return KEY_MARKER + parts.map((part) => sanitizePart(part) + PART_TERMINATOR).join('');
}

export function encodeKeyRange({ prefix = [], from = '', to = '' }: KeyRange): {
  $gte: string;
  $lte: string;
} {
  const prefixKey = encodeKey(prefix);
  return { $gte: prefixKey + sanitizePart(from), $lte: prefixKey + sanitizePart(to) + UPPER_BOUND };
}

/**
 * Reverses the sort order of an ASCII key part, such as a date or a number. The Dexie storage scans
 * indexes in ascending order only.
 */
export function invertKeyPart(part: string): string {
  const codeSum = MIN_CHARACTER.charCodeAt(0) + MAX_INVERTED_CHARACTER.charCodeAt(0);
  const invertCharacter = (character: string): string =>
    String.fromCharCode(codeSum - character.charCodeAt(0));
  return Array.from(sanitizePart(part), invertCharacter).join('') + INVERTED_TERMINATOR;
}
