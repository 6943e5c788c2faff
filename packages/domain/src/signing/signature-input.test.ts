import { expect, it } from 'vitest';
import { containsStroke } from './signature-input';

it('does not count a tap as a stroke', () => {
  expect(
    containsStroke([
      [
        { x: 5, y: 5 },
        { x: 6, y: 7 },
      ],
    ]),
  ).toBe(false);
});

it('counts a closed loop as a stroke', () => {
  expect(
    containsStroke([
      [
        { x: 5, y: 5 },
        { x: 40, y: 20 },
        { x: 5, y: 5 },
      ],
    ]),
  ).toBe(true);
});
