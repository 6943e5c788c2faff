import { foldText } from '@craftsman/domain/text/fold-text';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { SearchEntry } from './index-definition';
import { encodeKey } from './index-keys';

/** No field contains a tab or a line break: folding, `encodeKey` and JSON all replace them. */
const FIELD_SEPARATOR = '\t';
const FIELD_INDEXES = { foldedText: 0, id: 1, parentIds: 2, sortKey: 3, details: 4 };

type EntryDetails = Pick<SearchEntry, 'tags' | 'sortValues'>;

function readField(line: string, fieldIndex: number): string {
  let start = 0;
  for (let index = 0; index < fieldIndex; index += 1)
    start = line.indexOf(FIELD_SEPARATOR, start) + 1;
  return line.slice(start, line.indexOf(FIELD_SEPARATOR, start));
}

/**
 * A record in the search index. It is stored as one line, whose fields are decoded on first use:
 * decoding those of ten years at once would block the screen, and most searches need few of them.
 */
export class IndexedEntry {
  readonly line: string;
  readonly foldedText: string;
  private decodedParentIds: string[] | undefined;
  private decodedSortKey: string | undefined;
  private decodedDetails: EntryDetails | undefined;

  constructor(line: string) {
    this.line = line;
    this.foldedText = readField(line, FIELD_INDEXES.foldedText);
  }

  get id(): string {
    return readField(this.line, FIELD_INDEXES.id);
  }

  /** A missing parent has the empty id. */
  get parentIds(): string[] {
    return (this.decodedParentIds ??= readField(this.line, FIELD_INDEXES.parentIds).split(' '));
  }

  get sortKey(): string {
    return (this.decodedSortKey ??= readField(this.line, FIELD_INDEXES.sortKey));
  }

  get details(): EntryDetails {
    return (this.decodedDetails ??= JSON.parse(
      readField(this.line, FIELD_INDEXES.details),
    ) as EntryDetails);
  }
}

export function createIndexedEntry(
  id: string,
  { texts, parentIds = [], sortKey, ...details }: SearchEntry,
): IndexedEntry {
  const words = new Set(foldText(joinNonEmpty(texts, ' ')).split(' '));
  const fields = [
    [...words].join(' '),
    id,
    parentIds.join(' '),
    encodeKey(sortKey),
    JSON.stringify(details),
  ];
  return new IndexedEntry(fields.join(FIELD_SEPARATOR) + FIELD_SEPARATOR);
}
