import type { CollectionName, FieldsOf, RecordOf } from '@craftsman/domain/records/collections';
import { getLocalDate } from '@craftsman/domain/time/plain-date';
import type { Store, StoreReader } from './store';

/** Returns `null` if the record is missing or deleted. */
export async function findRecord<Name extends CollectionName>(
  store: StoreReader,
  collection: Name,
  id: string | null,
): Promise<RecordOf<Name> | null> {
  const record = await store.get(collection, id);
  return record && !record.deleted ? record : null;
}

export async function deleteRecord(
  store: Store,
  collection: CollectionName,
  id: string,
): Promise<void> {
  await store.update(collection, id, { deleted: true });
}

export async function restoreRecord(
  store: Store,
  collection: CollectionName,
  id: string,
): Promise<void> {
  await store.update(collection, id, { deleted: false });
}

/** Returns the device's calendar day. */
export function getToday(store: Pick<Store, 'getTime'>): string {
  return getLocalDate(store.getTime());
}

/** Inserts `fields` if `id` is `null`. Otherwise it applies only `changes`, which leaves concurrent edits intact. */
export function saveRecord<Name extends CollectionName>(
  store: Store,
  collection: Name,
  id: string | null,
  { fields, changes }: { fields: FieldsOf<Name>; changes: Partial<FieldsOf<Name>> },
): Promise<RecordOf<Name>> {
  return id === null ? store.insert(collection, fields) : store.update(collection, id, changes);
}
