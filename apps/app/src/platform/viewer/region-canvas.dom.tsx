import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { releaseCanvas } from './release-canvas.dom';
import type { PageRegion, ViewerPage } from './viewer-types';

interface RegionCanvasProps {
  page: ViewerPage;
  region: PageRegion;
  onError: () => void;
}

/** In percent, so that the canvas follows a zoom until its replacement is drawn. */
function positionCanvas(canvas: HTMLCanvasElement, region: PageRegion, aspectRatio: number): void {
  const horizontalPercent = 100 / region.pageWidth;
  const verticalPercent = horizontalPercent * aspectRatio;
  Object.assign(canvas.style, {
    position: 'absolute',
    left: `${region.left * horizontalPercent}%`,
    top: `${region.top * verticalPercent}%`,
    width: `${region.width * horizontalPercent}%`,
    height: `${region.height * verticalPercent}%`,
  });
}

/** Draws off screen and then swaps the canvas, so the page never turns blank. */
export function RegionCanvas({ page, region, onError }: RegionCanvasProps): ReactNode {
  const holderRef = useRef<HTMLDivElement>(null);
  const regionKey = JSON.stringify(region);

  const drawRegion = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const canvas = await page.drawRegion(region, signal);
      if (signal.aborted) return releaseCanvas(canvas);
      positionCanvas(canvas, region, page.aspectRatio);
      releaseCanvas(holderRef.current?.querySelector('canvas'));
      holderRef.current?.replaceChildren(canvas);
    } catch {
      if (!signal.aborted) onError();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void drawRegion(controller.signal);
    return () => controller.abort();
  }, [page, regionKey]);

  useEffect(() => {
    const holder = holderRef.current;
    return () => releaseCanvas(holder?.querySelector('canvas'));
  }, []);

  // A touch stops reporting when its target is removed, so a canvas must never be the target.
  return <div ref={holderRef} style={{ pointerEvents: 'none' }} />;
}
