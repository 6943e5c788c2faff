import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { copyGroups } from '@craftsman/domain/records/field-groups';
import type { StoreReader } from '../store/store';
import type { Notice } from './notices';
import { listLostGroups } from './restore-version';

type AnyRecord = RecordOf<CollectionName>;

export interface Comparison {
  current: AnyRecord;
  /** `current` with the values that lost, the conflict copy, or the possible duplicate. */
  other: AnyRecord;
  namesById: Record<string, string>;
}

async function loadReferencedNames(
  store: StoreReader,
  records: AnyRecord[],
): Promise<Record<string, string>> {
  const ids = records
    .flatMap((record) => Object.entries(record))
    .filter(([field]) => /Ids?$/.test(field))
    .flatMap(([, value]) => value as unknown)
    .filter((id) => typeof id === 'string');
  const [customers, projects, workers, files, documents] = await Promise.all([
    store.getMany('customers', ids),
    store.getMany('projects', ids),
    store.getMany('workers', ids),
    store.getMany('files', ids),
    store.getMany('documents', ids),
  ]);
  return Object.fromEntries([
    ...Array.from(customers.values(), (customer) => [customer.id, getCustomerName(customer)]),
    ...Array.from(projects.values(), ({ id, title }) => [id, title]),
    ...Array.from(documents.values(), ({ id, number }) => [id, number ?? '']),
    ...[...workers.values(), ...files.values()].map(({ id, name }) => [id, name]),
  ]);
}

/** Compares the losing version of `notice` with the record as it is now. */
export async function loadComparison(store: StoreReader, notice: Notice): Promise<Comparison> {
  const { collection, lost } = notice;
  const kept = notice.type === 'rejected' ? lost : notice.kept;
  const current = (await store.get(collection, kept.id)) ?? kept;
  const namesById = await loadReferencedNames(store, [current, lost]);

  if (notice.type === 'frozenTwice') return { current, other: lost, namesById };
  if (notice.type === 'possibleDuplicate') {
    return { current, other: (await store.get(collection, lost.id)) ?? lost, namesById };
  }
  const groups = listLostGroups(notice, current);
  const other = copyGroups(collection, { source: lost, target: current }, groups);
  return { current, other, namesById };
}
