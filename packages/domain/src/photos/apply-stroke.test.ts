import { expect, it } from 'vitest';
import { applyStroke } from './apply-stroke';
import { MARKUP_COLORS } from './markup';

function drawStroke(shapes, tool, ...coordinates) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return applyStroke(
    shapes,
    { tool, color: MARKUP_COLORS.red, points },
    { width: 400, height: 300 },
  );
}

const [ARROW] = drawStroke([], 'arrow', [0, 0.25], [0.3, 0.9], [0.5, 0.25]);
const [CIRCLE] = drawStroke([], 'circle', [0.5, 0.5], [1, 1]);

it('keeps only the ends of an arrow', () => {
  expect(ARROW.points).toEqual([
    { x: 0, y: 0.25 },
    { x: 0.5, y: 0.25 },
  ]);
});

it('keeps a freehand loop that ends where it starts', () => {
  expect(drawStroke([], 'freehand', [0, 0], [0.5, 0.5], [0, 0])[0].points).toHaveLength(3);
});

it('draws nothing for a tap', () => {
  expect(drawStroke([], 'arrow', [0.5, 0.5], [0.501, 0.5])).toEqual([]);
});

it('erases the shape whose outline is tapped', () => {
  expect(drawStroke([ARROW, CIRCLE], 'erase', [0.75, 0.51])).toEqual([ARROW]);
});

it('erases nothing if the tap misses', () => {
  expect(drawStroke([ARROW, CIRCLE], 'erase', [0.1, 0.9])).toEqual([ARROW, CIRCLE]);
});

it('moves the dragged shape', () => {
  const [arrow] = drawStroke([ARROW], 'move', [0.25, 0.25], [0.5, 0.5]);
  expect(arrow.points).toEqual([
    { x: 0.25, y: 0.5 },
    { x: 0.75, y: 0.5 },
  ]);
});
