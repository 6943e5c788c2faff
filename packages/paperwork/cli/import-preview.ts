/**
 * Usage: `npm run import:preview -- customers|catalogue FILE`
 *
 * Prints the records that importing FILE into an empty Swiss company would create. Rejected rows
 * are listed on standard error.
 */
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { findLayout, findSheet } from '@craftsman/domain/imports/find-layout';
import { IMPORT_DEFINITIONS, type ImportKind } from '@craftsman/domain/imports/import-kinds';
import { planImport, type ImportPlan } from '@craftsman/domain/imports/plan-import';
import { readRows } from '@craftsman/domain/imports/read-rows';
import { getPresetVatRates } from '@craftsman/domain/company/vat';
import {
  assertNoProblems,
  ProblemError,
  unwrapResult,
  type Problem,
} from '@craftsman/domain/result';
import { loadTranslator } from '@craftsman/i18n/translator';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { readSheets } from '../src/imports/read-sheets';

// Node 20 decodes Windows-1252 as ISO 8859-1, which loses €, ’ and –.
Object.assign(globalThis, { TextDecoder });

const SETTINGS = { country: 'CH', language: 'de', defaultVat: getPresetVatRates('CH')[0] };

const { translateProblem } = await loadTranslator('en');

function formatProblems(problems: Problem[]): string {
  return problems.map(translateProblem).join(' ');
}

async function previewFile(kind: ImportKind, path: string): Promise<ImportPlan> {
  const file = {
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    readBytes: () => readFile(path),
  };
  const definition = IMPORT_DEFINITIONS[kind];
  const sheets = unwrapResult(await readSheets(file));
  const sheet = findSheet(definition, sheets);
  if (sheets.length > 1) console.error(`Of ${sheets.length} sheets, only "${sheet.name}" is read.`);

  const layout = findLayout(definition, sheet);
  assertNoProblems(definition.checkMapping(layout.mapping));
  return planImport(definition, [...readRows(definition, sheet, layout, SETTINGS)], []);
}

try {
  const [kind, path] = process.argv.slice(2);
  if ((kind !== 'customers' && kind !== 'catalogue') || path === undefined) {
    throw new Error('Usage: npm run import:preview -- customers|catalogue FILE');
  }
  // npm runs scripts in the package's directory, and passes the caller's as INIT_CWD.
  const { created, rejected } = await previewFile(kind, resolve(process.env.INIT_CWD ?? '', path));
  for (const { rowNumber, problems } of rejected) {
    console.error(`Row ${rowNumber}: ${formatProblems(problems)}`);
  }
  console.log(
    JSON.stringify(
      created.map((row) => row.fields),
      null,
      2,
    ),
  );
  if (created.length === 0 && rejected.length > 0) process.exitCode = 1;
} catch (error) {
  console.error(
    error instanceof ProblemError ? formatProblems(error.problems) : (error as Error).message,
  );
  process.exitCode = 1;
}
