import Papa from 'papaparse';

export const CSV_MIME = 'text/csv';

/**
 * Matches a cell that a spreadsheet would evaluate, which excludes negative numbers. It also matches
 * after leading apostrophes, so that removing one apostrophe on import restores every text exactly.
 */
export const FORMULA_PATTERN = /^'*(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/**
 * Encodes `rows` for a Swiss Excel: UTF-8 with a byte order mark, semicolons and CRLF.
 * A cell that would be evaluated as a formula gets a leading apostrophe.
 */
export function createCsv(rows: string[][]): Uint8Array {
  const text = Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
