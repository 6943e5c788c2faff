import Big from 'big.js';
import { formatPriceInput, parsePercent, parsePrice } from '../input/parse-number';
import { normalizeDecimal } from '../money/decimal';
import type { CatalogItemFields } from '../records/catalog-item';
import type { Currency, Unit } from '../records/field-types';
import {
  createFailure,
  createProblem,
  createResult,
  createSuccess,
  type Problem,
  type Result,
} from '../result';
import { recognizeColumns, type ColumnMapping } from './column-mapping';
import { findUnit, isLumpSumUnit, isPackagingUnit, type UnitLabels } from './find-unit';
import {
  listCellProblems,
  listTexts,
  omitEmptyValues,
  type ImportDefinition,
  type ImportField,
  type ImportSettings,
  type MappedCell,
} from './import-definition';
import { ITEM_COLUMN_NAMES } from './item-column-names';
import { createLookup } from './lookup';
import { foldText } from '../text/fold-text';

const FIELDS_BY_NAME = createLookup<ImportField>({
  ...ITEM_COLUMN_NAMES,
  articleNo: `Artikelnummer, Artikel-Nr, Art-Nr, Artikelcode, Produktnummer, Produktcode, Bestellnummer,
    Numéro d'article, N° d'article, N° article, No d'article, No article, Code article, Référence, Réf,
    Numero articolo, N. articolo, Codice articolo, Article number, Article no, Item number, Item no,
    Item code, Product code, SKU, Code, Codice, Nummer, Nr, No`,
});

const CURRENCY_SIGNS: Record<Currency, RegExp> = {
  CHF: /(^|[^a-z])(chf|s?fr)(?![a-z])/i,
  EUR: /(^|[^a-z])euro?(?![a-z])|€/i,
};
/** How accounting programs write a negative amount: `(20.00)` or `20.00-`. */
const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+[.,]\d\d)-$/;

function parsePriceCell({ value, text, heading }: MappedCell, currency?: Currency): Result<string> {
  if (typeof value === 'number') return parsePrice(formatPriceInput(text));
  if (currency && CURRENCY_SIGNS[currency === 'CHF' ? 'EUR' : 'CHF'].test(`${heading} ${text}`)) {
    return createFailure('priceInOtherCurrency', { params: { currency } });
  }
  return parsePrice(text.replace(ACCOUNTING_NEGATIVE, '-$1$2'));
}

/** A spreadsheet stores 8.1% as 0.081. No VAT rate lies between 0 and 1%. */
function parseVatRateCell({ value, text }: MappedCell): Result<string> {
  const rate = parsePercent(typeof value === 'number' ? value.toFixed(4) : text);
  if (!rate.ok || text.includes('%') || Big(rate.value).gte(1)) return rate;
  return createSuccess(normalizeDecimal(Big(rate.value).times(100)));
}

function isCountedInPieces(unitText: string): boolean {
  return isPackagingUnit(unitText) || isLumpSumUnit(unitText);
}

function parseUnitCell({ text }: MappedCell, unitLabels?: UnitLabels): Result<Unit> {
  const unit = findUnit(text, unitLabels) ?? (isCountedInPieces(text) ? 'pc' : undefined);
  return unit ? createSuccess(unit) : createFailure('unknownUnit');
}

function readRow(
  cells: MappedCell[],
  { currency, unitLabels }: ImportSettings,
): Result<Partial<CatalogItemFields>> {
  const name = listTexts(cells, 'name').join('\n');
  if (name === '' || listTexts(cells, 'unitPrice').length === 0) {
    return createFailure('itemIncomplete');
  }

  const problems: Problem[] = [];
  function parseCell<Value>(
    field: ImportField,
    parse: (cell: MappedCell) => Result<Value>,
  ): Value | undefined {
    const cell = cells.find((candidate) => candidate.field === field && candidate.text !== '');
    if (!cell) return undefined;
    const result = parse(cell);
    if (result.ok) return result.value;
    problems.push(...listCellProblems(cell.text, result.problems));
  }

  const [unitText = ''] = listTexts(cells, 'unit');
  const unit = parseCell('unit', (cell) => parseUnitCell(cell, unitLabels));
  const values = omitEmptyValues({
    name: unit === 'pc' && isCountedInPieces(unitText) ? `${name} (${unitText})` : name,
    articleNo: listTexts(cells, 'articleNo')[0],
    unit,
    unitPrice: parseCell('unitPrice', (cell) => parsePriceCell(cell, currency)),
    vatRate: parseCell('vatRate', parseVatRateCell),
  });
  return createResult(values, problems);
}

function checkMapping(mapping: ColumnMapping<ImportField>): Problem[] {
  const isComplete = mapping.includes('name') && mapping.includes('unitPrice');
  return isComplete ? [] : [createProblem('itemColumnsMissing')];
}

export const catalogImport: ImportDefinition<'catalogItems'> = {
  collection: 'catalogItems',
  fields: ['name', 'articleNo', 'unit', 'unitPrice', 'vatRate'],
  recognizeColumns: (headings) => recognizeColumns(headings, FIELDS_BY_NAME),
  checkMapping,
  readRow,
  createDefaults: ({ defaultVat }) => ({
    name: '',
    articleNo: '',
    unit: 'pc',
    unitPrice: '0',
    vatRate: defaultVat,
  }),
  listMatchKeys(item) {
    const articleNo = foldText(item.articleNo);
    const name = foldText(item.name);
    return [articleNo && `${articleNo}\n${name}`, articleNo, name];
  },
  contradicts: (values, existing) =>
    (values.articleNo !== undefined && existing.articleNo !== '') ||
    (values.unit !== undefined && values.unit !== existing.unit),
  applyValues: (values, existing) => ({
    ...existing,
    ...values,
    // A stored `18.50` equals an imported `18.5`.
    ...(values.unitPrice === normalizeDecimal(existing.unitPrice) && {
      unitPrice: existing.unitPrice,
    }),
  }),
};
