import { insertAfterId, removeById, updateById } from '../lists/edit-by-id';
import { deriveId } from '../records/derive-id';
import type { TakeOffContent, TakeOffLine } from '../records/take-off';

function isLineOrItsDeduction(line: TakeOffLine, lineId: string): boolean {
  return line.id === lineId || line.parentId === lineId;
}

/** The ids derive from `copyId`, so that repeating the edit gives the same result. */
function copyLines(lines: TakeOffLine[], copyId: string): TakeOffLine[] {
  return lines.map((line) => ({
    ...line,
    id: deriveId(copyId, line.id),
    parentId: line.parentId && deriveId(copyId, line.parentId),
  }));
}

export function addRoom({ rooms, lines }: TakeOffContent, roomId: string): TakeOffContent {
  const exists = rooms.some((room) => room.id === roomId);
  return { lines, rooms: exists ? rooms : [...rooms, { id: roomId, name: '' }] };
}

export function renameRoom(
  { rooms, lines }: TakeOffContent,
  roomId: string,
  name: string,
): TakeOffContent {
  return { lines, rooms: updateById(rooms, roomId, { name }) };
}

export function duplicateRoom(
  { rooms, lines }: TakeOffContent,
  roomId: string,
  copyId: string,
): TakeOffContent {
  const roomCopies = rooms
    .filter((room) => room.id === roomId)
    .map((room) => ({ ...room, id: copyId }));
  const lineCopies = copyLines(
    lines.filter((line) => line.roomId === roomId),
    copyId,
  );
  return {
    rooms: insertAfterId(rooms, roomCopies, roomId),
    lines: [...lines, ...lineCopies.map((line) => ({ ...line, roomId: copyId }))],
  };
}

export function removeRoom({ rooms, lines }: TakeOffContent, roomId: string): TakeOffContent {
  return {
    rooms: removeById(rooms, roomId),
    lines: lines.filter((line) => line.roomId !== roomId),
  };
}

/** Also adds the line's room, in case another device has deleted it meanwhile. */
export function addLine(
  content: TakeOffContent,
  line: TakeOffLine,
  previousLineId?: string,
): TakeOffContent {
  return {
    ...addRoom(content, line.roomId),
    lines: insertAfterId(content.lines, [line], previousLineId),
  };
}

export function updateLine(
  { rooms, lines }: TakeOffContent,
  lineId: string,
  changes: Partial<TakeOffLine>,
): TakeOffContent {
  return {
    rooms,
    lines: updateById(lines, lineId, changes),
  };
}

/** Copies an area, length or piece line with its deductions. */
export function duplicatePosition(
  { rooms, lines }: TakeOffContent,
  lineId: string,
  copyId: string,
): TakeOffContent {
  const originals = lines.filter((line) => isLineOrItsDeduction(line, lineId));
  return { rooms, lines: insertAfterId(lines, copyLines(originals, copyId), lineId) };
}

/** Removes a line with its deductions. */
export function removeLine({ rooms, lines }: TakeOffContent, lineId: string): TakeOffContent {
  return { rooms, lines: lines.filter((line) => !isLineOrItsDeduction(line, lineId)) };
}

/** Swaps a line with the previous (`step` -1) or next (`step` 1) line of the same room and parent. */
export function moveLine(
  { rooms, lines }: TakeOffContent,
  lineId: string,
  step: -1 | 1,
): TakeOffContent {
  const movedLine = lines.find((line) => line.id === lineId);
  if (!movedLine) return { rooms, lines };
  const siblings = lines.filter(
    (line) => line.roomId === movedLine.roomId && line.parentId === movedLine.parentId,
  );
  const sibling = siblings[siblings.indexOf(movedLine) + step] ?? movedLine;
  const replacements = new Map([
    [movedLine, sibling],
    [sibling, movedLine],
  ]);
  return { rooms, lines: lines.map((line) => replacements.get(line) ?? line) };
}

/** Moves a line with its deductions to the end of the room `roomId`. */
export function moveLineToRoom(
  content: TakeOffContent,
  lineId: string,
  roomId: string,
): TakeOffContent {
  const movedLines = content.lines.filter((line) => isLineOrItsDeduction(line, lineId));
  const { rooms, lines } = addRoom(removeLine(content, lineId), roomId);
  return { rooms, lines: [...lines, ...movedLines.map((line) => ({ ...line, roomId }))] };
}

function restoreItems<Item extends { id: string }>(
  current: Item[],
  before: Item[],
  after: Item[],
): Item[] {
  const remainingIds = new Set([...after, ...current].map((item) => item.id));
  const items = [...current];
  before.forEach((item, index) => {
    if (!remainingIds.has(item.id)) items.splice(index, 0, item);
  });
  return items;
}

/** Restores what the change from `before` to `after` removed, and keeps all later edits. */
export function undoRemoval(
  current: TakeOffContent,
  before: TakeOffContent,
  after: TakeOffContent,
): TakeOffContent {
  return {
    rooms: restoreItems(current.rooms, before.rooms, after.rooms),
    lines: restoreItems(current.lines, before.lines, after.lines),
  };
}
