import Big from 'big.js';
import { parseDecimal, parseInteger } from '../input/parse-number';
import { normalizeDecimal } from '../money/decimal';
import type { TakeOffLine } from '../records/take-off';
import { createFailure, createSuccess, type Result } from '../result';

/** The types of a line that stands by itself. A deduction belongs to an area. */
export const POSITION_TYPES = ['area', 'length', 'piece'] as const;
export const UNITS_BY_TYPE = { area: 'm2', length: 'm', piece: 'pc', deduction: 'm2' } as const;

export type Factor = 'a' | 'b' | 'count';

/** The fields whose product is the line's quantity. */
export const FACTORS_BY_TYPE: Record<TakeOffLine['type'], Factor[]> = {
  area: ['a', 'b', 'count'],
  length: ['a', 'count'],
  piece: ['count'],
  deduction: ['a', 'b', 'count'],
};

/** The precision of a quote's quantities. An area that is measured in centimetres stays exact. */
const QUANTITY_DECIMAL_COUNT = 4;
const MAX_COUNT = 99_999;

export function createTakeOffLine(
  id: string,
  roomId: string,
  overrides: Partial<TakeOffLine> = {},
): TakeOffLine {
  return {
    id,
    roomId,
    type: 'area',
    label: '',
    a: null,
    b: null,
    count: 1,
    catalogItemId: null,
    parentId: null,
    ...overrides,
  };
}

export function createDeduction(id: string, area: TakeOffLine): TakeOffLine {
  return createTakeOffLine(id, area.roomId, { type: 'deduction', parentId: area.id });
}

/** Returns an unmeasured line that continues `line`: the next wall usually gets the same work. */
export function createSiblingLine(id: string, line: TakeOffLine): TakeOffLine {
  const { roomId, type, catalogItemId, parentId } = line;
  return createTakeOffLine(id, roomId, {
    type,
    parentId,
    // A piece line needs no measurement, so with an item it would be billed without any input.
    catalogItemId: type === 'piece' ? null : catalogItemId,
  });
}

/** A missing factor counts as 0. */
export function calculateQuantity(line: TakeOffLine): string {
  const product = FACTORS_BY_TYPE[line.type].reduce(
    (result, factor) => result.times(line[factor] ?? 0),
    Big(1),
  );
  return normalizeDecimal(product.round(QUANTITY_DECIMAL_COUNT, Big.roundHalfUp));
}

/** Writes the multiplication, such as `1.2 × 1 × 2`. A count of 1 is omitted after a length. */
export function formatFactors(line: TakeOffLine, formatLength: (length: string) => string): string {
  const lengths = FACTORS_BY_TYPE[line.type]
    .filter((factor) => factor !== 'count')
    .map((factor) => (line[factor] === null ? '?' : formatLength(line[factor])));
  const omitsCount = line.count === 1 && lengths.length > 0;
  return (omitsCount ? lengths : [...lengths, line.count]).join(' × ');
}

export function isMeasured(line: TakeOffLine): boolean {
  return FACTORS_BY_TYPE[line.type].every((factor) => line[factor] !== null);
}

/** Whether nothing was entered in `line`. */
export function isBlankLine(line: TakeOffLine): boolean {
  if (line.label.trim() !== '' || line.count !== 1) return false;
  return line.type === 'piece' ? line.catalogItemId === null : line.a === null && line.b === null;
}

/** Parses a length in metres. An empty text stays empty, since a line may be measured later. */
export function parseLength(text: string): Result<string> {
  if (text.trim() === '') return createSuccess('');
  const length = parseDecimal(text);
  return length.ok && Big(length.value).lt(0) ? createFailure('negativeLength') : length;
}

export function parseCount(text: string): Result<string> {
  const count = parseInteger(text, 0, MAX_COUNT);
  return count.ok ? createSuccess(String(count.value)) : count;
}
