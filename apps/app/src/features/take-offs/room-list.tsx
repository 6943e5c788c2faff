import type { CalculatedRoom, Position } from '@craftsman/domain/take-offs/calculate-take-off';
import { useDeferredValue, type ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import { PositionList } from './position-list';
import { PositionTable } from './position-table';
import { RoomCard } from './room-card';
import type { TakeOffEditor } from './use-take-off-editor';

/** This many positions fill a screen. The others render in the background after the first frame. */
const INITIAL_POSITION_COUNT = 12;

interface RoomListProps {
  rooms: CalculatedRoom[];
  editor: TakeOffEditor;
  /** The room or the line that was last added or opened. */
  activeId: string | undefined;
  onOpenLine: (lineId: string) => void;
}

interface ShownRoom {
  room: CalculatedRoom;
  positions: Position[];
}

function limitPositions(rooms: CalculatedRoom[], maxPositionCount: number): ShownRoom[] {
  const shownRooms: ShownRoom[] = [];
  let remainingCount = maxPositionCount;
  for (const room of rooms) {
    if (remainingCount <= 0) break;
    shownRooms.push({ room, positions: room.positions.slice(0, remainingCount) });
    remainingCount -= room.positions.length;
  }
  return shownRooms;
}

export function RoomList({ rooms, editor, activeId, onOpenLine }: RoomListProps): ReactNode {
  const { hasSplitView } = useTheme();
  const maxPositionCount = useDeferredValue(Infinity, INITIAL_POSITION_COUNT);
  // A line that the user adds before the background render has finished must appear at once.
  const shownRooms = limitPositions(rooms, activeId === undefined ? maxPositionCount : Infinity);
  return shownRooms.map(({ room, positions }) => (
    <RoomCard key={room.id} room={room} editor={editor} isNew={room.id === activeId}>
      {hasSplitView ? (
        <PositionTable room={{ ...room, positions }} editor={editor} activeId={activeId} />
      ) : (
        <PositionList positions={positions} editor={editor} onOpen={onOpenLine} />
      )}
    </RoomCard>
  ));
}
