import { foldText } from '../text/fold-text';
import { getLookupKey } from './lookup';

/** The field of each column. `null` marks a column that is not imported. */
export type ColumnMapping<Field extends string> = (Field | null)[];

/** Words that qualify a price heading without changing its meaning: "Preis in CHF (exkl. MWST)". */
const PRICE_QUALIFIERS =
  /\b((in|en) )?(chf|s?fr|euro?)\b|\b(ex[ck]l\.?|ohne|hors) ?(mwst|ust|tva|vat)\b|\b(netto|net|ht)\b/g;

/** Returns the key under which `fieldsByName` lists `heading`, if it does. */
function getHeadingKey(heading: string, fieldsByName: Map<string, string>): string {
  const key = getLookupKey(heading);
  if (fieldsByName.has(key)) return key;
  return getLookupKey(foldText(heading).replaceAll('_', ' ').replace(PRICE_QUALIFIERS, ''));
}

/** Maps one column to each field: the one whose heading comes first in `fieldsByName`. */
export function recognizeColumns<Field extends string>(
  headings: string[],
  fieldsByName: Map<string, Field>,
): ColumnMapping<Field> {
  const keys = headings.map((heading) => getHeadingKey(heading, fieldsByName));
  const mapping: ColumnMapping<Field> = headings.map(() => null);
  for (const [key, field] of fieldsByName) {
    const index = keys.indexOf(key);
    if (index !== -1 && !mapping.includes(field)) mapping[index] = field;
  }
  return mapping;
}

export function countMappedFields(mapping: ColumnMapping<string>): number {
  return new Set(mapping.filter((field) => field !== null)).size;
}
