import { expect, it } from 'vitest';
import { clipRectangle } from './geometry';
import { cropMarkup, MARKUP_COLORS, parseMarkup, serializeMarkup } from './markup';
import { createMarkupPaths } from './markup-paths';

const SIZE = { width: 400, height: 300 };
const ARROW = {
  type: 'arrow',
  color: MARKUP_COLORS.red,
  points: [
    { x: 0.25, y: 0.5 },
    { x: 0.75, y: 0.5 },
  ],
};

it('reads what it serialises', () => {
  expect(parseMarkup(serializeMarkup([ARROW]))).toEqual([ARROW]);
});

it.each(['', '{', 'null', '[{}]', JSON.stringify([{ ...ARROW, color: '"><b>' }])])(
  'reads %s as no markup',
  (json) => {
    expect(parseMarkup(json)).toEqual([]);
  },
);

it('draws an arrow in image pixels', () => {
  expect(createMarkupPaths([ARROW], SIZE)[0].pathData).toMatch(/^M100.0 150.0L300.0 150.0M/);
});

it('keeps a shape on the same image content after a crop', () => {
  const [arrow] = cropMarkup([ARROW], SIZE, { x: 100, y: 100, width: 200, height: 200 });
  expect(arrow.points).toEqual([
    { x: 0, y: 0.25 },
    { x: 1, y: 0.25 },
  ]);
});

it('clips a crop to whole pixels of the image', () => {
  expect(clipRectangle({ x: -1, y: 99.6, width: 402, height: 0 }, SIZE)).toEqual({
    x: 0,
    y: 100,
    width: 400,
    height: 1,
  });
});
