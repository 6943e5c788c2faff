import { expect, it } from 'vitest';
import { buildWallWithWindows, WALL_PAINT } from '../../test/take-off-builders';
import { calculateTakeOff } from './calculate-take-off';
import { convertTakeOffToLines } from './convert-take-off';
import { addLine } from './edit-take-off';
import { createTakeOffLine } from './take-off-line';

function convertContent(content) {
  return convertTakeOffToLines(calculateTakeOff(content, { paint: WALL_PAINT }), '2.6');
}

it('carries rooms, quantities and prices over', () => {
  const { content } = buildWallWithWindows({ catalogItemId: 'paint' });
  expect(convertContent(content).value).toMatchObject([
    { type: 'heading', description: 'Wohnzimmer' },
    {
      description: 'Nordwand – Wände streichen',
      qty: '12.6',
      unit: 'm2',
      unitPrice: '18.5',
      vatRate: '8.1',
    },
  ]);
});

it('gives a line without an item the price 0 and the default VAT rate', () => {
  expect(convertContent(buildWallWithWindows().content).value[1]).toMatchObject({
    unitPrice: '0',
    vatRate: '2.6',
  });
});

it('omits blank lines', () => {
  const { room, content } = buildWallWithWindows();
  expect(convertContent(addLine(content, createTakeOffLine('blank', room.id))).value).toHaveLength(
    2,
  );
});

it('puts the lines of an unnamed room before the first heading', () => {
  const line = createTakeOffLine('line', 'unnamed', { a: '2', b: '3' });
  const lines = convertContent(addLine(buildWallWithWindows().content, line)).value;
  expect(lines.map(({ description }) => description)).toEqual(['2 × 3', 'Wohnzimmer', 'Nordwand']);
});

it.each([
  ['negativeNetArea', buildWallWithWindows({}, { count: 13 }).content],
  ['measurementMissing', buildWallWithWindows({}, { b: null }).content],
  ['takeOffEmpty', { rooms: [], lines: [] }],
])('fails with %s', (code, content) => {
  expect(convertContent(content).problems).toEqual([{ code }]);
});

it("omits a label that the item's name repeats", () => {
  const { content } = buildWallWithWindows({ catalogItemId: 'paint', label: 'Wände' });
  expect(convertContent(content).value[1].description).toBe('Wände streichen');
});
