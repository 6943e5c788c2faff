import { expect, it } from 'vitest';
import { buildLine } from '../../test/record-builders';
import { insertAfterId } from '../lists/edit-by-id';
import { getLineTypeChanges, moveLine } from './lines';

const lines = ['a', 'b', 'c'].map((id) => buildLine({ id }));
const joinIds = (result) => result.map((line) => line.id).join('');

it.each([
  [-1, 'bac'],
  [2, 'acb'],
  [3, 'acb'],
])('moves a line to index %i', (targetIndex, expectedIds) => {
  expect(joinIds(moveLine(lines, 'b', targetIndex))).toBe(expectedIds);
});

it.each([
  ['a', 'axbc'],
  ['removed', 'abcx'],
])('inserts after the line %s', (previousLineId, expectedIds) => {
  expect(joinIds(insertAfterId(lines, [buildLine({ id: 'x' })], previousLineId))).toBe(expectedIds);
});

it('keeps the amount of an item that becomes a lump sum', () => {
  const changes = getLineTypeChanges(buildLine({ qty: '12', unitPrice: '18.5' }), 'lumpSum');
  expect(changes).toMatchObject({ qty: '1', unitPrice: '222.00' });
});
