const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

/** Returns ASCII JSON, which Node decodes and encodes about four times as fast as text with one umlaut. */
export type RecordSerializer = (record: object) => string;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Caches the texts, because a pushed record is serialised for its length and again to be stored. */
export function createRecordSerializer(): RecordSerializer {
  const textsByRecord = new Map<object, string>();
  return (record) => {
    const text =
      textsByRecord.get(record) ??
      JSON.stringify(record).replace(NON_ASCII_CHARACTER, escapeCharacter);
    textsByRecord.set(record, text);
    return text;
  };
}
