import {
  addConnectedStorageToCollection,
  getComposedPrimaryKeyOfDocumentData,
  getRxReplicationMetaInstanceSchema,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageReplicationMeta,
} from 'rxdb/plugins/core';
import type { Table } from '../../data/store/database';
import type { Row } from '../../data/store/rows';

type Metadata = RxStorageReplicationMeta<Row, RxStorageDefaultCheckpoint>;
type MetadataInstance = RxStorageInstance<Metadata, unknown, unknown>;

const instancesByTable = new WeakMap<Table, Promise<MetadataInstance>>();

async function openMetadataInstance(table: Table): Promise<MetadataInstance> {
  const { database } = table;
  const collectionName = `${table.name}-replication`;
  const schema = getRxReplicationMetaInstanceSchema<Row, RxStorageDefaultCheckpoint>(
    table.schema.jsonSchema,
    false,
  );
  // RxDB removes a connected storage together with its database.
  await addConnectedStorageToCollection(table, collectionName, schema);
  const instance = await database.storage.createStorageInstance<Metadata>({
    databaseName: database.name,
    databaseInstanceToken: database.token,
    collectionName,
    schema,
    options: {},
    // No tab observes this storage, so its writes need no broadcast.
    multiInstance: false,
    devMode: false,
  });
  table.onClose.push(() => instance.close());
  return instance;
}

/** Returns the storage in which RxDB keeps the push checkpoint and the server's version of each row. */
export function getMetadataInstance(table: Table): Promise<MetadataInstance> {
  const instance = instancesByTable.get(table) ?? openMetadataInstance(table);
  instancesByTable.set(table, instance);
  instance.catch(() => instancesByTable.delete(table));
  return instance;
}

async function loadMetadata(
  table: Table,
  itemIds: string[],
  isCheckpoint: '0' | '1',
): Promise<Metadata[]> {
  const instance = await getMetadataInstance(table);
  const ids = itemIds.map((itemId) =>
    getComposedPrimaryKeyOfDocumentData(instance.schema, { itemId, isCheckpoint }),
  );
  return instance.findDocumentsById(ids, false);
}

/** Returns the rows with `ids` as the server last had them. A row that never synced is omitted. */
export async function loadServerRows(table: Table, ids: string[]): Promise<Row[]> {
  return (await loadMetadata(table, ids, '0')).map(({ docData }) => docData as Row);
}

export async function loadPushCheckpoint(
  table: Table,
): Promise<RxStorageDefaultCheckpoint | undefined> {
  const [checkpoint] = await loadMetadata(table, ['up'], '1');
  return checkpoint?.checkpointData;
}
