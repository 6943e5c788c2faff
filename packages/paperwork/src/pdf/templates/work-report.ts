import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import { listReportTables, type ReportTable } from '@craftsman/domain/reports/report-tables';
import { calculateReportTotals } from '@craftsman/domain/reports/report-totals';
import type { Localization } from '@craftsman/i18n/localization';
import { createParagraph, createSignatureBlock, createTable } from '../blocks';
import type { Block, PdfLayout, TableColumn, TableRow } from '../layout';
import { createLetter } from '../letter';
import { createPhotoBlocks } from './photo-blocks';

/** Description, quantity and unit. Price and amount follow. */
const UNPRICED_COLUMN_COUNT = 3;

function createSectionRows(
  { name, lines }: ReportTable,
  report: WorkReport,
  { t, formats }: Localization,
): TableRow[] {
  const heading = t(`reports.${name}`);
  const totals = calculateReportTotals(report);
  const lineRows = lines.map((line) => ({
    cells: [
      line.description,
      formats.formatQuantity(line.qty),
      t(`units.${line.unit}`),
      formats.formatPrice(line.unitPrice),
      formats.formatAmount(line.amount),
    ],
  }));
  const rows: TableRow[] = [
    { cells: [heading], style: 'heading', keepWithNext: true },
    ...lineRows,
  ];
  // Materials have different units, so without prices they have no sum.
  if (name === 'material' && !report.showsPrices) return rows;

  const quantityCells =
    name === 'labor' ? [formats.formatQuantity(totals.hours), t('units.h')] : ['', ''];
  const amount = formats.formatAmount(totals[`${name}Total`]);
  const subtotalCells = [t('pdf.sectionTotal', { heading }), ...quantityCells, '', amount];
  return [...rows, { cells: subtotalCells, style: 'subtotal' }];
}

function createEntriesTable(
  { report, chargesVat }: PrintableReport,
  localization: Localization,
): Block | null {
  const { t, formats } = localization;
  const rows = listReportTables(report).flatMap((table) =>
    createSectionRows(table, report, localization),
  );
  if (rows.length === 0) return null;

  const columns: TableColumn[] = [
    { heading: t('fields.description'), width: 'fill' },
    { heading: t('fields.quantity'), align: 'right' },
    { heading: t('fields.unit') },
    { heading: t('fields.unitPrice'), align: 'right' },
    { heading: t('pdf.amountIn', { currency: report.currency }), align: 'right' },
  ];
  if (!report.showsPrices) {
    return createTable({
      columns: columns.slice(0, UNPRICED_COLUMN_COUNT),
      rows: rows.map((row) => ({ ...row, cells: row.cells.slice(0, UNPRICED_COLUMN_COUNT) })),
    });
  }

  const totalLabel = t(chargesVat ? 'reports.totalWithoutVat' : 'fields.total');
  const total = formats.formatAmount(calculateReportTotals(report).total);
  const totalRow: TableRow = {
    cells: [{ text: totalLabel, span: columns.length - 1 }, total],
    style: 'total',
    // The signature must not stand alone on a page.
    keepWithNext: report.locked,
  };
  return createTable({ columns, rows: [...rows, totalRow] });
}

/** The photos follow the signature, so that the first page shows what was signed and by whom. */
export function createWorkReportLayout(
  printable: PrintableReport,
  letterhead: Letterhead,
  localization: Localization,
): PdfLayout {
  const { report, photos } = printable;
  const { t, formats } = localization;
  const date = formats.formatDate(report.date);
  return createLetter(
    {
      title: t('reports.title', { date }),
      subject: report.isExtraWork ? t('reports.extraWork') : '',
      details: [[t('fields.date'), date]],
      watermark: report.locked ? '' : t('pdf.watermarks.draft'),
      blocks: [
        createParagraph(report.description),
        createEntriesTable(printable, localization),
        report.locked &&
          createParagraph(t('reports.confirmation'), 'muted', { keepWithNext: true }),
        createSignatureBlock(report, localization),
        photos.length > 0 && createParagraph(t('projects.tabs.photos'), 'heading'),
        ...createPhotoBlocks(photos, localization),
      ],
    },
    letterhead,
    localization,
  );
}
