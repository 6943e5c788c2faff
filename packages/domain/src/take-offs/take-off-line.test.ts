import { expect, it } from 'vitest';
import {
  calculateQuantity,
  createTakeOffLine,
  formatFactors,
  parseCount,
  parseLength,
} from './take-off-line';

it.each([
  [{ type: 'area', a: '1.25', b: '1.25', count: 2 }, '3.125', '1.25 × 1.25 × 2'],
  [{ type: 'area', a: '0.1', b: '3' }, '0.3', '0.1 × 3'],
  [{ type: 'area', a: '1.255', b: '1.255' }, '1.575', '1.255 × 1.255'],
  [{ type: 'area', a: '5' }, '0', '5 × ?'],
  [{ type: 'length', a: '4.2', b: '9', count: 3 }, '12.6', '4.2 × 3'],
  [{ type: 'piece', a: '9', b: '9' }, '1', '1'],
])('calculates %o as %s, written %s', (fields, quantity, text) => {
  const line = createTakeOffLine('line', 'room', fields);
  expect([calculateQuantity(line), formatFactors(line, String)]).toEqual([quantity, text]);
});

it('reads a length with a decimal comma', () => {
  expect(parseLength('2,45').value).toBe('2.45');
});

it('rejects a negative length', () => {
  expect(parseLength('-2').problems).toEqual([{ code: 'negativeLength' }]);
});

it('rejects a fractional count', () => {
  expect(parseCount('1.5').problems).toEqual([{ code: 'integerRequired' }]);
});
