import { expect, test } from 'vitest';
import { calculatePageRegions } from './page-regions';

const VIEWPORT = { left: 0, top: 0, width: 400, height: 800 };

test('a page that fits is drawn once, at the resolution of the screen', () => {
  const regions = calculatePageRegions({ left: 0, top: 0, width: 400, height: 600 }, VIEWPORT, 3);
  expect(regions).toMatchObject({ overview: { width: 1200, height: 1800 }, detail: null });
});

test('a zoomed page is drawn in detail only where it is visible', () => {
  const page = { left: -5000, top: -3000, width: 16_000, height: 11_000 };
  expect(calculatePageRegions(page, VIEWPORT, 3).detail).toEqual({
    pageWidth: 48_000,
    left: 15_000,
    top: 9000,
    width: 1200,
    height: 2400,
  });
});

test.each([-2000, 2000])('a page at the distance %i is not drawn', (top) => {
  expect(
    calculatePageRegions({ left: 0, top, width: 400, height: 600 }, VIEWPORT, 3).overview,
  ).toBeNull();
});
