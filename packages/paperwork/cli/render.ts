/** Usage: `npm run render -- IN.json OUT.pdf`. docs/pdf.md describes the input. */
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { calculateTotals } from '@craftsman/domain/money/totals';
import { createQrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { loadTranslator } from '@craftsman/i18n/translator';
import { createPdfEngine } from '../src/pdf/engine/pdf-engine';
import { applyTemplate } from '../src/pdf/layout';
import {
  createDocumentLayout,
  createPaymentRequest,
  isPayable,
  type PrintedDocument,
} from '../src/pdf/templates/document';
import { loadNodeAsset } from './load-node-asset';
import { parseRenderInput } from './render-input';

async function listSlipObstacles(
  document: PrintedDocument,
  letterhead: Letterhead,
): Promise<string[]> {
  if (!isPayable(document)) return ['document: Only an invoice that is not cancelled has a slip.'];
  const bill = createQrBill(
    letterhead,
    createPaymentRequest(document, calculateTotals(document).total),
  );
  if (bill.ok) return [];
  const { translateProblem } = await loadTranslator('en');
  return bill.problems.map((problem) => `${problem.field}: ${translateProblem(problem)}`);
}

async function renderFile([inputPath, outputPath]: string[]): Promise<void> {
  if (!inputPath || !outputPath) throw new Error('Usage: npm run render -- IN.json OUT.pdf');
  const { data, letterhead } = parseRenderInput(JSON.parse(await readFile(inputPath, 'utf8')));
  const obstacles =
    data.slipMode === 'none' ? [] : await listSlipObstacles(data.document, letterhead);
  if (obstacles.length > 0)
    throw new Error(['The QR slip is impossible:', ...obstacles].join('\n  '));

  const renderLayout = createPdfEngine(loadNodeAsset);
  const layout = await applyTemplate(createDocumentLayout, data, letterhead);
  await writeFile(outputPath, await renderLayout(layout, []));
}

try {
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  await renderFile(process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
