import type { LoadAsset } from '@craftsman/paperwork/pdf/engine/pdf-engine';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { releaseCanvas } from './release-canvas.dom';
import { runAfterTyping } from './run-after-typing.dom';
import type { PdfCondition, ViewerDocument, ViewerPage } from './viewer-types';

/** Shared by all documents. A document that starts its own worker also ends it when it closes. */
let worker: PDFWorker | undefined;

interface LoadingOptions {
  BinaryDataFactory?: object;
  disableFontFace?: boolean;
}

function startLoading(bytes: Uint8Array, options: LoadingOptions = {}): PDFDocumentLoadingTask {
  const verbosity = VerbosityLevel.ERRORS;
  worker ??= PDFWorker.create({ port: GlobalWorkerOptions.workerPort ?? undefined, verbosity });
  // pdf.js takes over the buffer, so it gets a copy.
  const data = bytes.slice();
  return getDocument({ data, worker, verbosity, isEvalSupported: false, ...options });
}

function createViewerPage(page: PDFPageProxy): ViewerPage {
  const size = page.getViewport({ scale: 1 });
  return {
    aspectRatio: size.width / size.height,
    async drawRegion({ pageWidth, left, top, width, height }, signal) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const scale = pageWidth / size.width;
      const viewport = page.getViewport({ scale, offsetX: -left, offsetY: -top });
      const task = page.render({ canvas, viewport });
      // pdf.js draws in slices of 15 ms, and each would delay a keystroke in the editor beside it.
      task.onContinue = runAfterTyping;
      signal?.addEventListener('abort', () => task.cancel());
      await task.promise.catch((error) => {
        releaseCanvas(canvas);
        throw error;
      });
      return canvas;
    },
  };
}

export async function openPdf(
  bytes: Uint8Array,
  loadAsset: LoadAsset,
  { embedsAllFonts = false } = {},
): Promise<ViewerDocument> {
  /** Provides the standard fonts and the decoders of scanned pages. */
  class BundledDataFactory {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return loadAsset(filename);
    }
  }

  const task = startLoading(bytes, {
    BinaryDataFactory: BundledDataFactory,
    // A font face makes the browser lay out the whole page again. Only a missing font needs one.
    disableFontFace: embedsAllFonts,
  });
  try {
    const pdf = await task.promise;
    const pages = await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
    );
    return { pages: pages.map(createViewerPage), close: () => void task.destroy() };
  } catch (error) {
    await task.destroy();
    throw error;
  }
}

export async function inspectPdf(bytes: Uint8Array): Promise<PdfCondition> {
  const task = startLoading(bytes);
  try {
    const pdf = await task.promise;
    await pdf.getPage(1);
    return 'readable';
  } catch (error) {
    return error instanceof Error && error.name === 'PasswordException' ? 'protected' : 'damaged';
  } finally {
    await task.destroy();
  }
}
