import { createLine } from '../documents/create-line';
import type { DocumentLine } from '../records/document';
import { createProblem, createResult, type Problem, type Result } from '../result';
import { joinNonEmpty } from '../text/join-non-empty';
import {
  listFilledRooms,
  type CalculatedRoom,
  type Position,
  type TakeOffCalculation,
} from './calculate-take-off';
import { formatFactors, isMeasured } from './take-off-line';

/** Omits a label that the item's name repeats, such as "Walls" before "Walls, two coats". */
export function describePosition({ line, item }: Position): string {
  const label = line.label.trim();
  const [firstWord] = item?.name.split(/[\s,]/) ?? [];
  return joinNonEmpty([label !== firstWord && label, item?.name], ' – ');
}

/** Lists what prevents quoting or printing the take-off. */
export function listTakeOffProblems(calculation: TakeOffCalculation): Problem[] {
  const positions = listFilledRooms(calculation).flatMap((room) => room.positions);
  if (positions.length === 0) return [createProblem('takeOffEmpty')];
  return positions.flatMap(({ line, deductions, problem }) =>
    [line, ...deductions].every(isMeasured) ? (problem ?? []) : createProblem('measurementMissing'),
  );
}

function convertRoom(room: CalculatedRoom, defaultVatRate: string): DocumentLine[] {
  const itemLines = room.positions.map((position) =>
    createLine(position.line.id, position.item?.vatRate ?? defaultVatRate, {
      // A quote discards a line that has neither text nor price.
      description: describePosition(position) || formatFactors(position.line, String),
      qty: position.netQuantity,
      unit: position.unit,
      unitPrice: position.item?.unitPrice ?? '0',
    }),
  );
  const name = room.name.trim();
  if (name === '') return itemLines;
  return [
    createLine(room.id, defaultVatRate, { type: 'heading', description: name }),
    ...itemLines,
  ];
}

/** Returns a heading for each named room, and a quote line for each of its positions. */
export function convertTakeOffToLines(
  calculation: TakeOffCalculation,
  defaultVatRate: string,
): Result<DocumentLine[]> {
  const rooms = listFilledRooms(calculation);
  // Lines without a heading come first, or they would count towards the previous room's subtotal.
  rooms.sort((left, right) => Number(left.name.trim() !== '') - Number(right.name.trim() !== ''));
  return createResult(
    rooms.flatMap((room) => convertRoom(room, defaultVatRate)),
    listTakeOffProblems(calculation),
  );
}
