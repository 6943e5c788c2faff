import {
  convertToManualEntry,
  createManualEntryFields,
  type ManualEntry,
} from '@craftsman/domain/ledger/manual-entry';
import type { Period } from '@craftsman/domain/ledger/period';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { invertKeyPart, type KeyRange } from '../store/index-keys';
import type { Store, StoreReader } from '../store/store';

/** An empty value does not filter. */
export interface LedgerFilter {
  search: string;
  /** An entry kind or a category. */
  type: string;
  /** A year or a month, such as `2027` or `2027-01`. */
  datePrefix: string;
  projectId: string;
}

/** The range of `period` in an index that is sorted by date, newest first. */
export function getNewestFirstRange({ startDate, endDate }: Period): KeyRange {
  return { from: invertKeyPart(endDate), to: invertKeyPart(startDate) };
}

export async function listLedgerEntries(
  store: StoreReader,
  { search, type, datePrefix, projectId }: LedgerFilter,
  limit: number,
): Promise<LedgerEntry[]> {
  if (search !== '') {
    const tags = [type, datePrefix, projectId].filter((tag) => tag !== '');
    return store.search('ledgerEntries', search, { tags, limit });
  }
  // `~` sorts after every character of a date.
  const range = getNewestFirstRange({ startDate: datePrefix, endDate: `${datePrefix}~` });
  if (projectId !== '') {
    const entries = await store.list('ledgerEntries', 'byProject', {
      ...range,
      prefix: [projectId],
    });
    return entries
      .filter((entry) => type === '' || type === entry.kind || type === entry.category)
      .slice(0, limit);
  }
  if (type === '') return store.list('ledgerEntries', 'byDate', { ...range, limit });
  const index = type === 'income' || type === 'expense' ? 'byKind' : 'byCategory';
  return store.list('ledgerEntries', index, { ...range, prefix: [type], limit });
}

export function createManualEntry(store: Store, entry: ManualEntry): Promise<LedgerEntry> {
  return store.insert('ledgerEntries', createManualEntryFields(entry));
}

export function updateManualEntry(
  store: Store,
  entryId: string,
  changes: Partial<ManualEntry>,
): Promise<LedgerEntry> {
  return store.update('ledgerEntries', entryId, (entry) => ({
    ...createManualEntryFields({ ...convertToManualEntry(entry), ...changes }),
    knownEntryIds: entry.knownEntryIds,
  }));
}
