/** Composes accents, and replaces control characters and unpaired surrogates, which have no glyph. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/[\p{Cc}\p{Cs}]/gu, ' ');
}
