import type { Currency } from '@craftsman/domain/records/field-types';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { TakeOffLine } from '@craftsman/domain/records/take-off';
import {
  listFilledRooms,
  type CalculatedRoom,
  type Position,
  type TakeOffCalculation,
} from '@craftsman/domain/take-offs/calculate-take-off';
import { describePosition } from '@craftsman/domain/take-offs/convert-take-off';
import { calculateQuantity, formatFactors } from '@craftsman/domain/take-offs/take-off-line';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { Localization } from '@craftsman/i18n/localization';
import { createSummary, createTable, type SummaryRow } from '../blocks';
import type { Block, PdfLayout, TableColumn, TableRow } from '../layout';
import { createLetter, type Letter } from '../letter';

const NO_PRICE_CELLS = ['', ''];

interface TakeOffPdfData {
  title: string;
  date: string;
  calculation: TakeOffCalculation;
  /** `null` prints the quantities only. */
  pricing: { currency: Currency; excludesVat: boolean } | null;
}

/** One row for a plain position. With deductions: the area, each deduction, and the net area. */
function listPositionRows(position: Position, { t, formats }: Localization): TableRow[] {
  const { line, deductions, netQuantity, item, total } = position;
  const unitName = t(`units.${position.unit}`);
  const priceCells =
    item && total !== null
      ? [formats.formatPrice(item.unitPrice), formats.formatAmount(total)]
      : NO_PRICE_CELLS;

  function createCells(description: string, part: TakeOffLine): string[] {
    const sign = part.type === 'deduction' ? '-' : '';
    const factors = isolateLeftToRight(formatFactors(part, formats.formatPrice));
    return [description, factors, formats.formatQuantity(sign + calculateQuantity(part)), unitName];
  }

  const lineCells = createCells(
    describePosition(position) || t(`takeOffs.types.${line.type}`),
    line,
  );
  if (deductions.length === 0) return [{ cells: [...lineCells, ...priceCells] }];
  const deductionRows = deductions.map((deduction): TableRow => {
    const { label } = deduction;
    const description = label
      ? t('takeOffs.deductionOf', { label })
      : t('takeOffs.types.deduction');
    return {
      cells: [...createCells(description, deduction), ...NO_PRICE_CELLS],
      style: 'muted',
      keepWithNext: true,
    };
  });
  return [
    { cells: [...lineCells, ...NO_PRICE_CELLS], keepWithNext: true },
    ...deductionRows,
    {
      cells: [t('takeOffs.net'), '', formats.formatQuantity(netQuantity), unitName, ...priceCells],
    },
  ];
}

function listRoomRows(
  room: CalculatedRoom,
  showsPrices: boolean,
  localization: Localization,
): TableRow[] {
  const { t, formats } = localization;
  const heading = room.name || t('takeOffs.room');
  const rows: TableRow[] = [
    { cells: [heading], style: 'heading', keepWithNext: true },
    ...room.positions.flatMap((position) => listPositionRows(position, localization)),
  ];
  const totalCells = [
    { text: t('pdf.sectionTotal', { heading }), span: 5 },
    formats.formatAmount(room.total),
  ];
  return showsPrices ? [...rows, { cells: totalCells, style: 'subtotal' }] : rows;
}

function createPositionsTable(
  { calculation, pricing }: TakeOffPdfData,
  localization: Localization,
): Block {
  const { t } = localization;
  const columns: TableColumn[] = [
    { heading: t('fields.description'), width: 'fill' },
    { heading: t('takeOffs.calculation') },
    { heading: t('fields.quantity'), align: 'right' },
    {},
  ];
  if (pricing) {
    columns.push(
      { heading: t('fields.unitPrice'), align: 'right' },
      { heading: t('pdf.amountIn', { currency: pricing.currency }), align: 'right' },
    );
  }
  const rows = listFilledRooms(calculation)
    .flatMap((room) => listRoomRows(room, pricing !== null, localization))
    .map((row) => ({ ...row, cells: row.cells.slice(0, columns.length) }));
  return createTable({ columns, rows });
}

function createTotals(
  { calculation, pricing }: TakeOffPdfData,
  { t, formats }: Localization,
): Block {
  const rows: SummaryRow[] = calculation.quantities.map(({ unit, quantity }) => ({
    label: t('pdf.sectionTotal', { heading: t(`units.${unit}`) }),
    value: formats.formatQuantity(quantity),
  }));
  if (pricing) {
    rows.push({
      label: t(pricing.excludesVat ? 'pdf.netTotal' : 'fields.total'),
      value: formats.formatMoney(calculation.total, pricing.currency),
      style: 'total',
    });
  }
  return createSummary(rows);
}

/** The sheet with which the customer can recalculate every quantity. */
export function createTakeOffLayout(
  data: TakeOffPdfData,
  letterhead: Letterhead,
  localization: Localization,
): PdfLayout {
  const { t, formats } = localization;
  const letter: Letter = {
    title: t('create.takeOff'),
    subject: data.title,
    details: [[t('fields.date'), formats.formatDate(data.date)]],
    blocks: [createPositionsTable(data, localization), createTotals(data, localization)],
  };
  return createLetter(letter, letterhead, localization);
}
