import { randomUUID } from 'node:crypto';
import type { TakeOffLine } from '../src/records/take-off';
import { createDeduction, createTakeOffLine } from '../src/take-offs/take-off-line';

export const WALL_PAINT = {
  name: 'Wände streichen',
  articleNo: '',
  unit: 'm2',
  unitPrice: '18.5',
  vatRate: '8.1',
} as const;

/** A wall of 5 x 3 m with two windows of 1.2 x 1 m, in the room "Wohnzimmer". */
export function buildWallWithWindows(
  wallOverrides: Partial<TakeOffLine> = {},
  windowOverrides: Partial<TakeOffLine> = {},
) {
  const room = { id: randomUUID(), name: 'Wohnzimmer' };
  const wall = createTakeOffLine(randomUUID(), room.id, {
    label: 'Nordwand',
    a: '5',
    b: '3',
    ...wallOverrides,
  });
  const windows = {
    ...createDeduction(randomUUID(), wall),
    label: 'Fenster',
    a: '1.2',
    b: '1',
    count: 2,
    ...windowOverrides,
  };
  return { room, wall, windows, content: { rooms: [room], lines: [wall, windows] } };
}
