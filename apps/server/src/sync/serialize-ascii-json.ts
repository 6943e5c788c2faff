const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Node decodes and encodes ASCII about four times as fast as text with a single umlaut. */
export function serializeAsciiJson(value: object): string {
  return JSON.stringify(value).replace(NON_ASCII_CHARACTER, escapeCharacter);
}
