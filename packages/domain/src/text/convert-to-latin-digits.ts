/** Code points of the digit zero: Arabic-Indic, Persian, Devanagari, Bengali, Tamil, Thai, full width. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10];

export function convertToLatinDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
