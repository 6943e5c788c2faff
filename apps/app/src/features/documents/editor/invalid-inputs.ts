import type { DocumentLine } from '@craftsman/domain/records/document';
import type { InvalidInputs } from '../../forms/use-invalid-inputs';

type InvalidTexts = InvalidInputs['invalidTexts'];

type LineNumberField = 'qty' | 'unitPrice' | 'discountPct';
export type InvalidLineTexts = Record<LineNumberField, string | undefined>;

export function getInvalidLineTexts(invalidTexts: InvalidTexts, lineId: string): InvalidLineTexts {
  return {
    qty: invalidTexts[`${lineId}/qty`],
    unitPrice: invalidTexts[`${lineId}/unitPrice`],
    discountPct: invalidTexts[`${lineId}/discountPct`],
  };
}

export function containsInvalidText(lineTexts: InvalidLineTexts): boolean {
  return Object.values(lineTexts).some((text) => text !== undefined);
}

/** Ignores the texts of lines that another device has removed, which nobody could correct. */
export function hasInvalidInput(lines: DocumentLine[], invalidTexts: InvalidTexts): boolean {
  return (
    invalidTexts.docDiscountPct !== undefined ||
    lines.some((line) => containsInvalidText(getInvalidLineTexts(invalidTexts, line.id)))
  );
}
