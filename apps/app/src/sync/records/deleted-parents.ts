/** One device can delete a customer or a project while another adds a record that forbids that. */
import type { CollectionName } from '@craftsman/domain/records/collections';
import { countCustomerInvoices } from '../../data/customers/customers';
import { hasProjectContent } from '../../data/projects/delete-project';
import { restoreRecord } from '../../data/store/record-commands';
import type { Store } from '../../data/store/store';

interface ParentLinks {
  id: string;
  deleted: boolean;
  customerId?: string | null;
  projectId?: string | null;
}

/** Lists the deleted customers and projects that `records` are, or refer to. */
export async function listDeletedParentIds(
  store: Store,
  collection: CollectionName,
  records: ParentLinks[],
): Promise<string[]> {
  const customers = await store.getMany(
    'customers',
    records.map((record) => record.customerId ?? null),
  );
  const projects = await store.getMany(
    'projects',
    records.map((record) => record.projectId ?? null),
  );
  const isParentCollection = collection === 'customers' || collection === 'projects';
  return [...(isParentCollection ? records : []), ...customers.values(), ...projects.values()]
    .filter((parent) => parent.deleted)
    .map((parent) => parent.id);
}

export async function restoreUsedParents(store: Store, parentIds: string[]): Promise<void> {
  for (const { id } of (await store.getMany('customers', parentIds)).values()) {
    if ((await countCustomerInvoices(store, id)) > 0) await restoreRecord(store, 'customers', id);
  }
  for (const { id } of (await store.getMany('projects', parentIds)).values()) {
    if (await hasProjectContent(store, id)) await restoreRecord(store, 'projects', id);
  }
}
