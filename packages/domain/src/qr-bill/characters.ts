import { convertToLatinDigits } from '../text/convert-to-latin-digits';

const FORBIDDEN_CHARACTERS = /[^\u0020-\u007e\u00a0-\u017f\u0218-\u021b€]/gu;

/** Maps digits, quotes, dashes, spaces and line breaks to plain ones, and drops invisible marks. */
export function normalizeSlipText(text: string): string {
  return convertToLatinDigits(text)
    .normalize('NFC')
    .replace(/[‘’‚‛‹›′ʼ]/g, "'")
    .replace(/[“”„‟″]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replaceAll('…', '...')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\u0085]+/g, ' ')
    .trim();
}

/** Returns each character of `text` that a QR-bill cannot hold, once. */
export function listForbiddenCharacters(text: string): string[] {
  return [...new Set(text.match(FORBIDDEN_CHARACTERS))];
}

/** For the message only: a name or an address with characters removed would be wrong. */
export function removeForbiddenCharacters(text: string): string {
  return normalizeSlipText(normalizeSlipText(text).replace(FORBIDDEN_CHARACTERS, ''));
}
