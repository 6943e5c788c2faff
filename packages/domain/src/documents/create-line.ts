import type { DocumentLine } from '../records/document';

export function createLine(
  id: string,
  vatRate: string,
  overrides: Partial<DocumentLine> = {},
): DocumentLine {
  return {
    type: 'item',
    description: '',
    qty: '1',
    unit: 'pc',
    unitPrice: '0',
    discountPct: '0',
    vatRate,
    optional: false,
    ...overrides,
    id,
  };
}
