import { createReader } from './create-reader';
import { createWriter } from './create-writer';
import { openDatabase, type DatabaseOptions } from './database';
import { getTableName, parseRows, type Row } from './rows';
import { createSearchIndex } from './search-index';
import type { Store, StoreEnvironment } from './store';
import { queryRows } from './table-access';

export async function openStore(
  options: DatabaseOptions,
  environment: StoreEnvironment,
): Promise<Store> {
  const database = await openDatabase(options);
  const searchIndex = createSearchIndex(database);
  return {
    ...environment,
    ...createReader(database, searchIndex),
    ...createWriter(database, environment),
    database,
    name: options.name,
    prepareSearch: searchIndex.prepare,
    async *scan(collection, pageSize) {
      const table = database[getTableName(collection)];
      let lastId: string | undefined = '';
      while (lastId !== undefined) {
        const rows = await queryRows(table, {
          field: 'id',
          bounds: { $gt: lastId },
          limit: pageSize,
        });
        const records = parseRows(collection, rows);
        if (records.length > 0) yield records;
        lastId = rows[pageSize - 1]?.id;
      }
    },
    subscribe(listener) {
      const subscription = database.eventBulks$.subscribe(({ events }) => {
        listener(events.map((event) => event.documentData as Row));
      });
      return () => subscription.unsubscribe();
    },
    async close() {
      await database.close();
    },
  };
}
