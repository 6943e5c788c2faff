import { removeById } from '../lists/edit-by-id';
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

/** Moves the line `lineId` to `targetIndex`, which is clamped to the list. */
export function moveLine(
  lines: DocumentLine[],
  lineId: string,
  targetIndex: number,
): DocumentLine[] {
  const otherLines = removeById(lines, lineId);
  const index = Math.max(0, targetIndex);
  return [
    ...otherLines.slice(0, index),
    ...lines.filter((line) => line.id === lineId),
    ...otherLines.slice(index),
  ];
}
