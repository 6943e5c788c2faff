import { expect, it } from 'vitest';
import { overwritesChange } from './overwrites-change';

function buildLines(quantitiesById) {
  return { lines: Object.entries(quantitiesById).map(([id, qty]) => ({ id, qty })) };
}

it.each([
  ['another value in the changed line', { a: 2, b: 1 }, { a: 3, b: 1 }, true],
  ['the deletion of the changed line', { a: 2, b: 1 }, { b: 1 }, true],
  ['the deletion of an added line', { a: 1, b: 1, c: 1 }, { a: 1, b: 1 }, true],
  ['an edit of another line', { a: 2, b: 1 }, { a: 2, b: 3 }, false],
  ['a line inserted before the changed one', { a: 2, b: 1 }, { c: 1, a: 2, b: 1 }, false],
])('%s', (_name, changed, result, expected) => {
  const base = buildLines({ a: 1, b: 1 });
  expect(overwritesChange(base, buildLines(changed), buildLines(result))).toBe(expected);
});
