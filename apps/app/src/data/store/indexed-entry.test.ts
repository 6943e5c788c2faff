import { expect, test } from 'vitest';
import { createIndexedEntry, IndexedEntry } from './indexed-entry';

const text = 'A\tb\nc';
const { line } = createIndexedEntry('id', {
  texts: [text],
  parentIds: [null, 'project'],
  tags: [text],
  sortKey: [text],
  sortValues: { title: text },
});

test('an entry is one line, whatever its texts contain', () => {
  expect(line).not.toContain('\n');
});

test('a tab in a text does not shift the fields', () => {
  expect(new IndexedEntry(line)).toMatchObject({
    id: 'id',
    foldedText: 'a b c',
    parentIds: ['', 'project'],
    details: { tags: [text], sortValues: { title: text } },
  });
});
