import { isZero, multiplyAmount } from '../money/decimal';
import { isPricedLine } from '../money/totals';
import type { CatalogItemFields } from '../records/catalog-item';
import type { DocumentLine } from '../records/document';

/** A line with neither text nor price, such as the one that Enter leaves below the last line. */
export function isBlankLine(line: DocumentLine): boolean {
  return line.description.trim() === '' && (!isPricedLine(line) || isZero(line.unitPrice));
}

export function convertCatalogItemToLine(item: CatalogItemFields): Partial<DocumentLine> {
  const { name, unit, unitPrice, vatRate } = item;
  return { type: 'item', description: name, unit, unitPrice, vatRate };
}

/** An item that becomes a lump sum keeps its amount. */
export function getLineTypeChanges(
  line: DocumentLine,
  type: DocumentLine['type'],
): Partial<DocumentLine> {
  if (type === 'lumpSum')
    return { type, qty: '1', unitPrice: multiplyAmount(line.qty, line.unitPrice) };
  return { type, optional: type === 'item' && line.optional };
}

export function updateLine(
  lines: DocumentLine[],
  lineId: string,
  changes: Partial<DocumentLine>,
): DocumentLine[] {
  return lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line));
}

/** Inserts `newLines` after the line `previousLineId`, or at the end if there is no such line. */
export function insertLines(
  lines: DocumentLine[],
  newLines: DocumentLine[],
  previousLineId?: string,
): DocumentLine[] {
  const previousIndex = lines.findIndex((line) => line.id === previousLineId);
  const index = previousIndex === -1 ? lines.length : previousIndex + 1;
  return [...lines.slice(0, index), ...newLines, ...lines.slice(index)];
}

export function removeLine(lines: DocumentLine[], lineId: string): DocumentLine[] {
  return lines.filter((line) => line.id !== lineId);
}

/** Moves the line `lineId` to `targetIndex`, which is clamped to the list. */
export function moveLine(
  lines: DocumentLine[],
  lineId: string,
  targetIndex: number,
): DocumentLine[] {
  const otherLines = removeLine(lines, lineId);
  const index = Math.max(0, targetIndex);
  return [
    ...otherLines.slice(0, index),
    ...lines.filter((line) => line.id === lineId),
    ...otherLines.slice(index),
  ];
}
