import type { Ref } from 'react';

export type PdfCondition = 'readable' | 'protected' | 'damaged';

/** A part of a page that is drawn `pageWidth` wide. All values are device pixels. */
export interface PageRegion {
  pageWidth: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ViewerPage {
  aspectRatio: number;
  drawRegion: (region: PageRegion, signal?: AbortSignal) => Promise<HTMLCanvasElement>;
}

export interface ViewerDocument {
  pages: ViewerPage[];
  close: () => void;
}

export interface ViewerHandle {
  zoomBy: (factor: number) => void;
  showPage: (pageNumber: number) => void;
}

export interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

export interface FileViewerProps {
  /** When they change, the previous content stays visible until the new one is drawn. */
  bytes: Uint8Array;
  mime: string;
  label: string;
  /** True for the app's own PDFs, whose text can therefore be drawn as paths. */
  embedsAllFonts: boolean;
  /** Lets the plain wheel zoom a single page. With the control key it always zooms. */
  zoomsOnWheel: boolean;
  onPageChange: (position: PagePosition) => void;
  onError: () => void;
  ref: Ref<ViewerHandle>;
}
