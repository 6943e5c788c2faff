import {
  createColumnLimitFailure,
  hasTooManyColumns,
  isEmptyRow,
  MAX_IMPORT_SIZE_MB,
  type Sheet,
  type Workbook,
} from '@craftsman/domain/imports/import-table';
import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import { ensureString } from 'ensure-string';
import { readCsv } from './read-csv';
import { isVCard, readVCards } from './read-vcards';
import { readXlsx } from './read-xlsx';
import type { SourceFile } from './source-file';
import { isZip } from './unzip';

async function parseSheets(bytes: Uint8Array): Promise<Result<Sheet[]>> {
  if (isZip(bytes)) return readXlsx(bytes);

  const text = ensureString(bytes);
  const isBinary = text.includes('\0') || text.startsWith('%PDF');
  if (isBinary) return createFailure('unsupportedImportFormat');
  const sheet = isVCard(text) ? readVCards(text) : readCsv(text);
  return sheet.ok ? createSuccess([sheet.value]) : sheet;
}

/** Reads the non-empty sheets of a CSV, XLSX or vCard file. The content decides the format. */
export async function readSheets({
  name,
  sizeBytes,
  readBytes,
}: SourceFile): Promise<Result<Workbook>> {
  if (sizeBytes > MAX_IMPORT_SIZE_MB * 1024 * 1024) {
    return createFailure('fileTooLarge', { params: { name, max: MAX_IMPORT_SIZE_MB } });
  }
  const allSheets = await parseSheets(await readBytes());
  if (!allSheets.ok) return allSheets;

  const sheets = allSheets.value.filter((sheet) => !sheet.rows.every(isEmptyRow));
  const [firstSheet, ...otherSheets] = sheets;
  if (!firstSheet) return createFailure('emptyFile', { params: { name } });
  if (sheets.some(({ rows }) => hasTooManyColumns(rows))) return createColumnLimitFailure();
  return createSuccess([firstSheet, ...otherSheets]);
}
