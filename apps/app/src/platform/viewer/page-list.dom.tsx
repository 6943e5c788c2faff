import type { LoadAsset } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { openImage } from './open-image.dom';
import { openPdf } from './open-pdf.dom';
import { RegionCanvas } from './region-canvas.dom';
import { listPageElements, usePageRegions } from './use-page-regions.dom';
import type { FileViewerProps, ViewerDocument } from './viewer-types';
import { attachZoomGestures, ZOOM_PROPERTY, zoomContent } from './zoom.dom';

/** Keeps an A4 page near its real size on a wide screen. */
const MAX_INITIAL_PAGE_HEIGHT = 1150;

const SCROLLER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  // The bottom padding lets the last page scroll clear of the floating controls.
  padding: '12px 12px 72px',
  scrollbarGutter: 'stable',
  touchAction: 'pan-x pan-y',
  overscrollBehavior: 'contain',
  overflowAnchor: 'none',
  userSelect: 'none',
  outlineOffset: -2,
};
const PAGE_STYLE: CSSProperties = {
  position: 'relative',
  marginBottom: '2%',
  background: 'white',
  boxShadow: '0 1px 4px #0B121B47',
  cursor: 'grab',
};

interface PageListProps extends FileViewerProps {
  loadAsset: LoadAsset;
}

function useViewerDocument({
  bytes,
  mime,
  embedsAllFonts,
  loadAsset,
  onError,
}: Pick<PageListProps, 'bytes' | 'mime' | 'embedsAllFonts' | 'loadAsset' | 'onError'>):
  ViewerDocument | undefined {
  const [viewerDocument, setViewerDocument] = useState<ViewerDocument>();

  const openDocument = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const opened = await (mime === 'application/pdf'
        ? openPdf(bytes, loadAsset, { embedsAllFonts })
        : openImage(bytes));
      if (signal.aborted) opened.close();
      else setViewerDocument(opened);
    } catch {
      if (!signal.aborted) onError();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void openDocument(controller.signal);
    return () => controller.abort();
  }, [bytes]);
  useEffect(() => () => viewerDocument?.close(), [viewerDocument]);
  return viewerDocument;
}

/** The viewer itself. It runs in the page on the web, and in a web view on a phone. */
export function PageList({
  label,
  zoomsOnWheel,
  onPageChange,
  ref,
  ...source
}: PageListProps): ReactNode {
  const { onError } = source;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const pages = useViewerDocument(source)?.pages;
  const regions = usePageRegions(scrollerRef, pages, onPageChange);
  const isWheelZoomEnabled = zoomsOnWheel && pages?.length === 1;

  useEffect(() => {
    if (scrollerRef.current) return attachZoomGestures(scrollerRef.current, isWheelZoomEnabled);
  }, [isWheelZoomEnabled]);

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      if (scrollerRef.current) zoomContent(scrollerRef.current, factor);
    },
    showPage(pageNumber) {
      listPageElements(scrollerRef.current)[pageNumber - 1]?.scrollIntoView();
    },
  }));

  const maxWidth = MAX_INITIAL_PAGE_HEIGHT * (pages?.[0]?.aspectRatio ?? 1);
  const width = `calc(min(100%, ${maxWidth}px) * var(${ZOOM_PROPERTY}, 1))`;
  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label={label}
      tabIndex={0}
      dir="ltr"
      style={SCROLLER_STYLE}
    >
      <div style={{ width, margin: '0 auto' }}>
        {pages?.map((page, index) => {
          const { overview, detail } = regions[index] ?? {};
          return (
            <div key={index} style={{ ...PAGE_STYLE, aspectRatio: page.aspectRatio }}>
              {overview && <RegionCanvas page={page} region={overview} onError={onError} />}
              {detail && <RegionCanvas page={page} region={detail} onError={onError} />}
            </div>
          );
        })}
      </div>
    </div>
  );
}
