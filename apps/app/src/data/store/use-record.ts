import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { findRecord } from './record-commands';
import { useQuery } from './use-query';

/** Returns the live record, `null` if it is missing or deleted, or `undefined` while it loads. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | null | undefined {
  return useQuery(findRecord<Name>, collection, id ?? null);
}
