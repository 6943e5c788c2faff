import Big from 'big.js';
import { groupBy } from '../lists/group-by';
import {
  isZero,
  multiplyAmount,
  normalizeDecimal,
  sumAmounts,
  sumDecimals,
} from '../money/decimal';
import type { CatalogItemFields } from '../records/catalog-item';
import type { Unit } from '../records/field-types';
import type { TakeOffContent, TakeOffLine, TakeOffRoom } from '../records/take-off';
import { createProblem, type Problem } from '../result';
import { calculateQuantity, isBlankLine, POSITION_TYPES, UNITS_BY_TYPE } from './take-off-line';

export type CatalogItemsById = Partial<Record<string, CatalogItemFields>>;

/** An area, length or piece line with its deductions and its price. */
export interface Position {
  line: TakeOffLine;
  deductions: TakeOffLine[];
  /** A blank position counts in no sum, and is neither printed nor quoted. */
  isBlank: boolean;
  netQuantity: string;
  unit: Unit;
  item: CatalogItemFields | undefined;
  problem: Problem | undefined;
  /** `null` without a catalogue item, or with a problem. */
  total: string | null;
}

export interface CalculatedRoom extends TakeOffRoom {
  positions: Position[];
  total: string;
}

export interface TakeOffCalculation {
  rooms: CalculatedRoom[];
  /** The sum of the net quantities for each unit that occurs. */
  quantities: { unit: Unit; quantity: string }[];
  /** Excludes VAT. */
  total: string;
}

function findProblem(
  netQuantity: Big,
  unit: Unit,
  item: CatalogItemFields | undefined,
): Problem | undefined {
  if (netQuantity.lt(0)) return createProblem('negativeNetArea');
  return item && item.unit !== unit ? createProblem('catalogUnitMismatch') : undefined;
}

function calculatePosition(
  line: TakeOffLine,
  deductions: TakeOffLine[],
  items: CatalogItemsById,
): Position {
  const net = Big(calculateQuantity(line)).minus(sumDecimals(deductions.map(calculateQuantity)));
  const netQuantity = normalizeDecimal(net);
  const unit = UNITS_BY_TYPE[line.type];
  const item = line.catalogItemId === null ? undefined : items[line.catalogItemId];
  const problem = findProblem(net, unit, item);
  const total = item && !problem ? multiplyAmount(netQuantity, item.unitPrice) : null;
  const isBlank = [line, ...deductions].every(isBlankLine);
  return { line, deductions, isBlank, netQuantity, unit, item, problem, total };
}

/** The one calculation behind the editor, the PDF sheet and the quote. */
export function calculateTakeOff(
  content: TakeOffContent,
  items: CatalogItemsById,
): TakeOffCalculation {
  const linesByContainerId = groupBy(content.lines, (line) => [line.parentId ?? line.roomId]);
  const listLines = (containerId: string): TakeOffLine[] =>
    linesByContainerId.get(containerId) ?? [];

  const rooms = content.rooms.map((room) => {
    const positions = listLines(room.id).map((line) =>
      calculatePosition(line, listLines(line.id), items),
    );
    return { ...room, positions, total: sumAmounts(positions.flatMap(({ total }) => total ?? [])) };
  });
  const countedPositions = rooms
    .flatMap((room) => room.positions)
    .filter(({ isBlank, netQuantity }) => !isBlank && Big(netQuantity).gt(0));
  const quantities = POSITION_TYPES.flatMap((type) => {
    const sum = sumDecimals(
      countedPositions
        .filter(({ line }) => line.type === type)
        .map(({ netQuantity }) => netQuantity),
    );
    return isZero(sum) ? [] : { unit: UNITS_BY_TYPE[type], quantity: sum };
  });
  return { rooms, quantities, total: sumAmounts(rooms.map((room) => room.total)) };
}

/** Returns the rooms as they are printed and quoted: without blank lines and empty rooms. */
export function listFilledRooms({ rooms }: TakeOffCalculation): CalculatedRoom[] {
  return rooms
    .map((room) => ({
      ...room,
      positions: room.positions
        .filter((position) => !position.isBlank)
        .map((position) => ({
          ...position,
          deductions: position.deductions.filter((line) => !isBlankLine(line)),
        })),
    }))
    .filter((room) => room.positions.length > 0);
}

export function containsLine({ line, deductions }: Position, lineId: string | undefined): boolean {
  return [line, ...deductions].some(({ id }) => id === lineId);
}
