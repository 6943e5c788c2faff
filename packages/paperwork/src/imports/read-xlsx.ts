import {
  createRowLimitFailure,
  MAX_IMPORT_ROW_COUNT,
  type Cell,
  type Sheet,
} from '@craftsman/domain/imports/import-table';
import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import { ensureString } from 'ensure-string';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { unzipFiles } from './unzip';

/** The reader allocates every cell up to the last filled row and column. */
const MAX_CELL_COUNT = 10_000_000;
/** The lookahead excludes an empty cell, `<c r="A1"/>`, and keeps the matching time linear. */
const FILLED_CELL = /<(?:\w+:)?c\b(?=[^<>/]*>)[^<>]*?\sr=["']([A-Z]+)(\d+)/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Scans the cell references, which is many times faster than parsing the sheet. */
function exceedsSizeLimit(sheetXml: string): boolean {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(FILLED_CELL)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount > MAX_IMPORT_ROW_COUNT + 1 || rowCount * columnCount > MAX_CELL_COUNT;
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Result<Sheet[]>> {
  const parts = unzipFiles(bytes, (path) => /\.(xml|rels)$/.test(path));
  if (!parts.ok) return parts;
  if (Object.values(parts.value).some((part) => exceedsSizeLimit(ensureString(part)))) {
    return createRowLimitFailure();
  }

  try {
    // The reader inflates large parts in a Worker, which Hermes lacks, so it gets them uncompressed.
    const sheets = await readXlsxFile(zipSync(parts.value, { level: 0 }));
    return createSuccess(
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((cells) => cells.map(convertCell)),
        firstRowNumber: 1,
      })),
    );
  } catch {
    return createFailure('unreadableFile');
  }
}
