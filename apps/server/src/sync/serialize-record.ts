const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
/** A pushed record is serialised to check its length, and again to be stored. */
const textsByRecord = new WeakMap<object, string>();

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns ASCII JSON, which Node decodes and encodes about four times as fast as text with one umlaut. */
export function serializeRecord(record: object): string {
  const text =
    textsByRecord.get(record) ??
    JSON.stringify(record).replace(NON_ASCII_CHARACTER, escapeCharacter);
  textsByRecord.set(record, text);
  return text;
}
