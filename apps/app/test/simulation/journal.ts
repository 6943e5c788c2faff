import type { CollectionName } from '@craftsman/domain/records/collections';
import { splitIntoGroups } from '@craftsman/domain/records/field-groups';

/** What the users did, recorded apart from the stores and the merge. */
export function createJournal() {
  return {
    typedTexts: [] as string[],
    /** Texts that a user saw and then overwrote or deleted. */
    removedTexts: [] as string[],
    /** Records as they were right after being issued, signed or cancelled. */
    frozenVersions: [] as { collection: CollectionName; record }[],
    ledgerEntryIds: [] as string[],
  };
}

export function formatTypedText(deviceName: string, index: number) {
  return `[${deviceName}:${index}]`;
}

export function listTypedTexts(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/\[[a-z]+:\d+\]/g) ?? [];
}

export function listVisibleTexts(record) {
  return record?.deleted ? [] : listTypedTexts(record);
}

/** Returns what the customer has on paper. */
export function getFrozenContent(collection: CollectionName, record) {
  if (collection === 'documents') return splitIntoGroups(collection, record).get('content');
  const { date, description, timeEntries, materials, snapshot } = record;
  return { date, description, timeEntries, materials, snapshot };
}

/** Adds the difference that one user action made. Both arguments hold records by collection. */
export function recordChanges(journal: ReturnType<typeof createJournal>, before, after) {
  for (const [collection, records] of Object.entries(after)) {
    for (const record of records) {
      const previous = before[collection].find(({ id }) => id === record.id);
      const [previousTexts, texts] = [previous, record].map(listVisibleTexts);
      journal.typedTexts.push(...texts.filter((text) => !previousTexts.includes(text)));
      journal.removedTexts.push(...previousTexts.filter((text) => !texts.includes(text)));
      if (record.snapshot && record.updatedAt !== previous?.updatedAt)
        journal.frozenVersions.push({ collection, record });
      if (collection === 'ledgerEntries' && !previous) journal.ledgerEntryIds.push(record.id);
    }
  }
}
