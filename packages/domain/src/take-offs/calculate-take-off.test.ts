import { expect, it } from 'vitest';
import { buildWallWithWindows, WALL_PAINT } from '../../test/take-off-builders';
import { calculateTakeOff } from './calculate-take-off';
import { createTakeOffLine } from './take-off-line';

it('prices the net area from the catalogue', () => {
  const { content } = buildWallWithWindows({ catalogItemId: 'paint' });
  expect(calculateTakeOff(content, { paint: WALL_PAINT })).toMatchObject({
    rooms: [{ positions: [{ netQuantity: '12.6', total: '233.10' }], total: '233.10' }],
    total: '233.10',
  });
});

it('sums the quantities per unit', () => {
  const { room, content } = buildWallWithWindows();
  content.lines.push(
    createTakeOffLine('ceiling', room.id, { a: '2', b: '2' }),
    createTakeOffLine('skirting', room.id, { type: 'length', a: '8' }),
  );
  expect(calculateTakeOff(content, {}).quantities).toEqual([
    { unit: 'm2', quantity: '16.6' },
    { unit: 'm', quantity: '8' },
  ]);
});

it('flags a net area below 0, and counts it in no sum', () => {
  const { content } = buildWallWithWindows({ catalogItemId: 'paint' }, { count: 13 });
  expect(calculateTakeOff(content, { paint: WALL_PAINT })).toMatchObject({
    rooms: [{ positions: [{ netQuantity: '-0.6', problem: { code: 'negativeNetArea' } }] }],
    quantities: [],
    total: '0.00',
  });
});

it('accepts a net area of exactly 0', () => {
  const { content } = buildWallWithWindows({ a: '2.4', b: '1' });
  expect(calculateTakeOff(content, {}).rooms[0].positions[0].problem).toBeUndefined();
});

it('flags an area whose item is priced per litre', () => {
  const { content } = buildWallWithWindows({ catalogItemId: 'paint' });
  const { rooms } = calculateTakeOff(content, { paint: { ...WALL_PAINT, unit: 'l' } });
  expect(rooms[0].positions).toMatchObject([
    { total: null, problem: { code: 'catalogUnitMismatch' } },
  ]);
});
