import type { PageRegion } from './viewer-types';

/** iOS refuses canvases above 16 megapixels, and an A0 plan at full zoom has over 1,000. */
const MAX_OVERVIEW_PIXEL_COUNT = 5_000_000;

type Rectangle = Pick<DOMRect, 'left' | 'top' | 'width' | 'height'>;

export interface PageRegions {
  /** The whole page, if it is in or near the viewport. */
  overview: PageRegion | null;
  /** The visible part at the screen's resolution, if the overview is coarser than that. */
  detail: PageRegion | null;
}

/** `page` and `viewport` are CSS pixels in the same coordinate system. */
export function calculatePageRegions(
  page: Rectangle,
  viewport: Rectangle,
  pixelRatio: number,
): PageRegions {
  const toPixels = (length: number): number => Math.round(length * pixelRatio);
  const offsetX = viewport.left - page.left;
  const offsetY = viewport.top - page.top;
  const isNearViewport = offsetY < page.height + viewport.height && offsetY > -2 * viewport.height;
  if (!isNearViewport || page.width === 0) return { overview: null, detail: null };

  const aspectRatio = page.width / page.height;
  const pageWidth = toPixels(page.width);
  // Coarse steps keep rounding errors in `aspectRatio` from causing a redraw at every zoom level.
  const maxOverviewWidth = Math.ceil(Math.sqrt(MAX_OVERVIEW_PIXEL_COUNT * aspectRatio) / 100) * 100;
  const overviewWidth = Math.min(pageWidth, maxOverviewWidth);
  const overviewHeight = Math.max(1, Math.round(overviewWidth / aspectRatio));

  const left = toPixels(Math.max(offsetX, 0));
  const top = toPixels(Math.max(offsetY, 0));
  const width = toPixels(Math.min(offsetX + viewport.width, page.width)) - left;
  const height = toPixels(Math.min(offsetY + viewport.height, page.height)) - top;
  const needsDetail = overviewWidth < pageWidth && width > 0 && height > 0;
  return {
    overview: {
      pageWidth: overviewWidth,
      left: 0,
      top: 0,
      width: overviewWidth,
      height: overviewHeight,
    },
    detail: needsDetail ? { pageWidth, left, top, width, height } : null,
  };
}
