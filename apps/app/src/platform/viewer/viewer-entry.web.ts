/** The only lazy entry to pdf.js. Metro would load a module that two lazy chunks share at start. */
import { GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

GlobalWorkerOptions.workerPort = new Worker(new URL('./pdfjs.worker', window.location.href));

export { loadAsset } from '../pdf/load-asset';
export { inspectPdf, openPdf } from './open-pdf.dom';
export { PageList } from './page-list.dom';
