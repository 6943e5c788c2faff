import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { calculatePageRegions, type PageRegions } from './page-regions';
import type { PagePosition, ViewerPage } from './viewer-types';

const UPDATE_INTERVAL_MS = 100;

export function listPageElements(scroller: HTMLElement | null): Element[] {
  return Array.from(scroller?.firstElementChild?.children ?? []);
}

/** The reading line moves from the top to the bottom edge, so that low pages are all reached. */
function findPageNumber(scroller: HTMLElement, pageRectangles: DOMRect[]): number {
  const { top, height } = scroller.getBoundingClientRect();
  const progress = scroller.scrollTop / Math.max(1, scroller.scrollHeight - scroller.clientHeight);
  const readingLine = top + 1 + progress * height;
  return Math.max(1, pageRectangles.filter((page) => page.top <= readingLine).length);
}

/** Follows scrolling, zooming and resizing, and returns what to draw of each page. */
export function usePageRegions(
  scrollerRef: RefObject<HTMLElement | null>,
  pages: ViewerPage[] | undefined,
  onPageChange: (position: PagePosition) => void,
): PageRegions[] {
  const [regions, setRegions] = useState<PageRegions[]>([]);

  const updateRegions = useEffectEvent((scroller: HTMLElement) => {
    const viewport = scroller.getBoundingClientRect();
    const rectangles = listPageElements(scroller).map((page) => page.getBoundingClientRect());
    setRegions(rectangles.map((page) => calculatePageRegions(page, viewport, devicePixelRatio)));
    onPageChange({
      pageNumber: findPageNumber(scroller, rectangles),
      pageCount: rectangles.length,
    });
  });

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller || !pages) return;
    let timeoutId: number | undefined;
    const scheduleUpdate = (): void => {
      timeoutId ??= window.setTimeout(() => {
        timeoutId = undefined;
        updateRegions(scroller);
      }, UPDATE_INTERVAL_MS);
    };

    const observer = new ResizeObserver(scheduleUpdate);
    for (const element of [scroller, ...scroller.children]) observer.observe(element);
    scroller.addEventListener('scroll', scheduleUpdate);
    updateRegions(scroller);
    return () => {
      observer.disconnect();
      scroller.removeEventListener('scroll', scheduleUpdate);
      clearTimeout(timeoutId);
    };
  }, [scrollerRef, pages]);

  return regions;
}
