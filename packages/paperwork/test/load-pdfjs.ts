/**
 * On Node 20, each file of pdf.js replaces these built-ins with polyfills for edge cases that it
 * does not meet here. They are several times slower, and would slow every later test of the process.
 */
export async function loadPdfjs() {
  const { parse, stringify } = JSON;
  const { push } = Array.prototype;
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  Object.assign(JSON, { parse, stringify });
  Object.assign(Array.prototype, { push });
  return pdfjs;
}
