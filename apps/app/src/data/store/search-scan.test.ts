import { expect, test } from 'vitest';
import { createIndexedEntry } from './indexed-entry';
import { scanEntries } from './search-scan';

test('a longer query finds an entry whose parent was renamed since the shorter one', () => {
  const entries = [
    createIndexedEntry('quote', { texts: [], parentIds: ['customer'], sortKey: [] }),
  ];
  function findIds(query, customerName) {
    const customer = createIndexedEntry('customer', { texts: [customerName], sortKey: [] });
    return scanEntries(entries, { query, parentLists: [[customer]], tags: [], limit: 5 });
  }

  expect(findIds('mei', 'Aebi')).toEqual([]);
  expect(findIds('meier', 'Meier')).toEqual(['quote']);
});
