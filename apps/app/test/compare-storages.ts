import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  fillWithDefaultSettings,
  getChangedDocumentsSince,
  normalizeMangoQuery,
  prepareQuery,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect } from 'vitest';

const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 4 },
    key: { type: 'string', maxLength: 4 },
    size: { type: 'number' },
  },
  required: ['id', 'key', 'size'],
  indexes: ['key'],
});

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const keyArbitrary = fc.constantFrom('k', 'ka', 'kb', 'm', 'ü', 'z');
const writeArbitrary = fc.record({
  id: idArbitrary,
  key: keyArbitrary,
  size: fc.nat(5),
  isDeleted: fc.boolean(),
  omitsPrevious: fc.boolean(),
});
const queryArbitrary = fc.record({
  selector: fc.oneof(
    fc.constant({}),
    fc.record({ key: fc.record({ $gt: keyArbitrary }) }),
    fc.record({ key: fc.record({ $gt: keyArbitrary, $lte: keyArbitrary }) }),
    fc.record({ key: fc.record({ $gte: keyArbitrary, $lte: fc.constant('ü') }) }),
    fc.record({ key: fc.record({ $gt: keyArbitrary }), size: fc.record({ $lt: fc.nat(5) }) }),
    fc.record({
      $or: fc.array(fc.record({ id: fc.record({ $eq: idArbitrary }) }), { minLength: 1 }),
    }),
  ),
  sort: fc.constantFrom([{ key: 'asc' }], [{ key: 'desc' }], [{ size: 'asc' }], [{ id: 'desc' }]),
  skip: fc.nat(2),
  limit: fc.integer({ min: 1, max: 6 }),
});

/** The kind of query that the app's lists make. */
function prepareIndexScan({ selector, limit }) {
  const index = ['_deleted', 'key', 'id'];
  const sort = index.map((field) => ({ [field]: 'asc' }));
  const query = { selector: { ...selector, _deleted: { $eq: false } }, index, sort, limit };
  return prepareQuery(schema, normalizeMangoQuery(schema, query));
}

/** Applies `steps` to a new instance of `storage` and returns every observable result. */
async function runSteps(storage, steps) {
  const instance = await storage.createStorageInstance({
    databaseInstanceToken: 'token',
    databaseName: randomUUID(),
    collectionName: 'items',
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
  const results = [];
  instance
    .changeStream()
    .subscribe(({ events }) =>
      results.push(events.map((event) => [event.operation, event.documentId])),
    );

  for (const [stepIndex, { writes, query }] of steps.entries()) {
    const storedDocuments = await instance.findDocumentsById(
      writes.map((write) => write.id),
      true,
    );
    const rows = writes.map(({ isDeleted, omitsPrevious, ...fields }) => ({
      previous: omitsPrevious
        ? undefined
        : storedDocuments.find((document) => document.id === fields.id),
      document: {
        ...fields,
        _deleted: isDeleted,
        _attachments: {},
        _meta: { lwt: 10 + stepIndex },
        _rev: `${stepIndex + 1}-x`,
      },
    }));
    const { error: errors } = await instance.bulkWrite(rows, 'test');
    const preparedQuery = prepareQuery(
      schema,
      normalizeMangoQuery(schema, {
        ...query,
        selector: { ...query.selector, _deleted: { $eq: false } },
      }),
    );
    results.push(
      errors.map((error) => [error.documentId, error.status]),
      await instance.query(preparedQuery),
      await instance.query(prepareIndexScan(query)),
      await instance.findDocumentsById(['a', 'b', 'c'], false),
      await getChangedDocumentsSince(instance, 3, { id: 'c', lwt: 9 + stepIndex }),
    );
  }
  await instance.remove();
  return results;
}

/** Runs random writes and queries on both storages. */
export async function expectToMatchMemoryStorage(createStorage) {
  const stepArbitrary = fc.record({
    writes: fc.uniqueArray(writeArbitrary, { selector: (write) => write.id, minLength: 1 }),
    query: queryArbitrary,
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3 }), async (steps) => {
    const expected = await runSteps(getRxStorageMemory(), steps);
    expect(await runSteps(createStorage(), steps)).toEqual(expected);
  });
  await fc.assert(property, { seed: 2027, numRuns: 100 });
}
