import { expect, it } from 'vitest';
import { encodeKey, invertKeyPart } from './index-keys';

it('an inverted part sorts in reverse, also where one part starts with another', () => {
  const parts = [
    '',
    '0000000009',
    '2027-01',
    '2027-01-31',
    '2027-01-31T07:30:00+01:00',
    '2027-01-31T07:30:00Z',
  ];
  const keys = parts.map((part) => encodeKey([invertKeyPart(part)]));
  expect([...keys].sort()).toEqual([...keys].reverse());
});
