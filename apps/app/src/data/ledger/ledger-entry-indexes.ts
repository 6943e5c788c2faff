import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

function getNewestFirstKey(entry: LedgerEntry): string[] {
  return [invertKeyPart(entry.date), invertKeyPart(entry.createdAt)];
}

export const ledgerEntryIndexes = {
  indexes: {
    byDate: getNewestFirstKey,
    byKind: (entry) => [entry.kind, ...getNewestFirstKey(entry)],
    byCategory: (entry) => [entry.category, ...getNewestFirstKey(entry)],
    byDocument: (entry) => (entry.documentId === null ? null : [entry.documentId, entry.createdAt]),
    byProject: (entry) =>
      entry.projectId === null ? null : [entry.projectId, ...getNewestFirstKey(entry)],
  },
  getSearchEntry: (entry) => ({
    texts: [entry.supplier, entry.note, entry.amount],
    parentIds: [entry.projectId],
    tags: [
      entry.kind,
      entry.category,
      entry.date.slice(0, 4),
      entry.date.slice(0, 7),
      entry.projectId ?? '',
    ],
    sortKey: getNewestFirstKey(entry),
  }),
} satisfies IndexDefinition<LedgerEntry>;
