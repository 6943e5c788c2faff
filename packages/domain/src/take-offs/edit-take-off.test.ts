import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildWallWithWindows } from '../../test/take-off-builders';
import { calculateTakeOff } from './calculate-take-off';
import {
  addLine,
  duplicatePosition,
  duplicateRoom,
  moveLine,
  moveLineToRoom,
  removeLine,
  removeRoom,
  undoRemoval,
  updateLine,
} from './edit-take-off';
import { createDeduction, createTakeOffLine } from './take-off-line';

/** Three walls in one room. Each has one deduction with the wall's own label. */
function buildThreeWalls() {
  const lines = ['north', 'east', 'south'].flatMap((label) => {
    const wall = createTakeOffLine(label, 'room', { label });
    return [wall, { ...createDeduction(`${label}-window`, wall), label }];
  });
  return { rooms: [{ id: 'room', name: '' }], lines };
}

function listPositions(content) {
  return calculateTakeOff(content, {}).rooms.flatMap((room) => room.positions);
}

function listLabels(content) {
  return listPositions(content).map(({ line }) => line.label);
}

it('keeps every deduction with its area through any sequence of edits', () => {
  const edit = fc.constantFrom(
    (content, wall) => moveLine(content, wall.id, -1),
    (content, wall) => moveLine(content, wall.id, 1),
    (content, wall) => removeLine(content, wall.id),
    (content, wall) => removeRoom(content, wall.roomId),
    (content, wall) => moveLineToRoom(content, wall.id, 'other room'),
    (content, wall, copyId) => duplicatePosition(content, wall.id, copyId),
    (content, wall, copyId) => duplicateRoom(content, wall.roomId, copyId),
  );
  const property = fc.property(fc.array(fc.tuple(edit, fc.nat())), (steps) => {
    let content = buildThreeWalls();
    steps.forEach(([applyEdit, index], stepIndex) => {
      const positions = listPositions(content);
      if (positions.length > 0)
        content = applyEdit(content, positions[index % positions.length].line, `copy ${stepIndex}`);
    });
    const positions = listPositions(content);
    expect(content.lines).toHaveLength(2 * positions.length);
    for (const { line, deductions } of positions)
      expect(deductions).toMatchObject([{ label: line.label }]);
  });
  fc.assert(property, { seed: 1 });
});

it('moves a line past the next area and its deductions', () => {
  expect(listLabels(moveLine(buildThreeWalls(), 'north', 1))).toEqual(['east', 'north', 'south']);
});

it('does not move the first line up', () => {
  expect(moveLine(buildThreeWalls(), 'north', -1)).toEqual(buildThreeWalls());
});

it('undoes a removal without reverting a later edit', () => {
  const before = buildThreeWalls();
  const after = removeLine(before, 'east');
  const current = updateLine(after, 'south', { a: '4' });
  expect(undoRemoval(current, before, after)).toEqual(updateLine(before, 'south', { a: '4' }));
});

it('keeps a line that is added to a deleted room', () => {
  const { wall, room, content } = buildWallWithWindows();
  expect(listLabels(addLine(removeRoom(content, room.id), wall))).toEqual(['Nordwand']);
});
