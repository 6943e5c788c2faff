import { isZero, normalizeDecimal, sumAmounts } from '@craftsman/domain/money/decimal';
import {
  isBillableLine,
  isPricedLine,
  type PricedContent,
  type Totals,
} from '@craftsman/domain/money/totals';
import type { DocumentLine } from '@craftsman/domain/records/document';
import type { Localization } from '@craftsman/i18n/localization';
import { createTable } from '../blocks';
import type { Block, TableColumn, TableRow } from '../layout';

interface PricedLine extends DocumentLine {
  position: number;
  total: string;
}

interface LineColumn extends TableColumn {
  formatCell: (line: PricedLine) => string;
}

/** The discount and VAT columns appear only where they tell lines apart. */
function listColumns(
  { lines, chargesVat, currency }: PricedContent,
  { t, formats }: Localization,
): LineColumn[] {
  const pricedLines = lines.filter(isPricedLine);
  const hasDiscounts = pricedLines.some((line) => !isZero(line.discountPct));
  const vatRates = new Set(pricedLines.map((line) => normalizeDecimal(line.vatRate)));
  const units = new Set(pricedLines.map((line) => line.unit));
  const unitNames = new Map([...units].map((unit) => [unit, t(`units.${unit}`)]));
  const columns: (LineColumn | false)[] = [
    { heading: t('pdf.position'), formatCell: (line) => String(line.position) },
    {
      heading: t('fields.description'),
      width: 'fill',
      formatCell: ({ optional, description }) =>
        optional ? t('pdf.optionalLine', { description }) : description,
    },
    {
      heading: t('fields.quantity'),
      align: 'right',
      formatCell: (line) =>
        line.type === 'lumpSum' ? t('pdf.lumpSum') : formats.formatQuantity(line.qty),
    },
    {
      formatCell: (line) => (line.type === 'lumpSum' ? '' : (unitNames.get(line.unit) ?? '')),
    },
    {
      heading: t('fields.unitPrice'),
      align: 'right',
      formatCell: (line) => formats.formatPrice(line.unitPrice),
    },
    hasDiscounts && {
      heading: t('pdf.discount'),
      align: 'right',
      formatCell: ({ discountPct }) =>
        isZero(discountPct) ? '' : formats.formatPercent(discountPct),
    },
    chargesVat &&
      vatRates.size > 1 && {
        heading: t('fields.vatRate'),
        align: 'right',
        formatCell: (line) => formats.formatPercent(line.vatRate),
      },
    {
      heading: t('pdf.amountIn', { currency }),
      align: 'right',
      formatCell: ({ optional, total }) =>
        optional ? `(${formats.formatAmount(total)})` : formats.formatAmount(total),
    },
  ];
  return columns.filter((column) => column !== false);
}

export function createLinesTable(
  content: PricedContent,
  totals: Totals,
  localization: Localization,
): Block {
  const { t, formats } = localization;
  const columns = listColumns(content, localization);
  const rows: TableRow[] = [];
  let position = 0;
  let runningSum = '0';
  let subtotalRow: TableRow | undefined;
  let sectionLineCount = 0;

  function appendRow(row: TableRow): void {
    rows.push({ ...row, carriedSum: formats.formatAmount(runningSum) });
  }

  function createTextCells(text: string, amount = ''): TableRow['cells'] {
    return ['', { text, span: columns.length - 2 }, amount];
  }

  function closeSection(): void {
    const lastRow = rows.at(-1);
    if (subtotalRow && lastRow && sectionLineCount > 0) {
      lastRow.keepWithNext = true;
      appendRow(subtotalRow);
    }
    sectionLineCount = 0;
  }

  content.lines.forEach((line, index) => {
    const total = totals.lineTotals[index] ?? '0';
    if (line.type === 'heading') {
      closeSection();
      appendRow({ cells: createTextCells(line.description), style: 'heading', keepWithNext: true });
      const label = t('pdf.sectionTotal', { heading: line.description });
      subtotalRow = {
        cells: createTextCells(label, formats.formatAmount(total)),
        style: 'subtotal',
      };
    } else if (line.type === 'text') {
      appendRow({ cells: createTextCells(line.description) });
    } else {
      if (isBillableLine(line)) {
        runningSum = sumAmounts([runningSum, total]);
        sectionLineCount++;
      }
      position++;
      const pricedLine = { ...line, position, total };
      const cells = columns.map((column) => column.formatCell(pricedLine));
      appendRow({ cells, style: line.optional ? 'muted' : 'body' });
    }
  });
  closeSection();

  return createTable({
    columns: columns.map(({ formatCell, ...column }) => column),
    rows,
    carriedSumLabel: t('pdf.carriedSum'),
  });
}
