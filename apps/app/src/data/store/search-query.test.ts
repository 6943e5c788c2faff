import { expect, it } from 'vitest';
import { createQueryMatcher } from './search-query';

function matchesQuery(query, foldedText) {
  return createQueryMatcher(query, []).matches({ id: '1', foldedText, parentIds: [] });
}

it.each([
  ...[
    "1'234.50",
    '1’234.5',
    '1 234,50',
    '1.234,50',
    '1,234.50',
    "CHF 1'234.50",
    "1'",
    '١٢٣٤٫٥',
  ].map((query) => [query, '1234.50']),
  ['Fr. 95.–', '95.00'],
  ['42', 'r-2027-0042'],
  ['RF18 5390 AB54', 'rf185390ab54'],
  ['09017', '210000000003139471430009017'],
  ['weg 5 3600', 'lindenweg 5, 3600 thun'],
  ['(a+', '(a+b)'],
])('matches %j in %j', (query, text) => {
  expect(matchesQuery(query, text)).toBe(true);
});

it.each([
  ['95.00', '1295.00'],
  ['3947', '210000000003139471430009017'],
  ['a.c', 'abc'],
])('does not match %j in %j', (query, text) => {
  expect(matchesQuery(query, text)).toBe(false);
});
