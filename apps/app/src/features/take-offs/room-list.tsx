import type { CalculatedRoom } from '@craftsman/domain/take-offs/calculate-take-off';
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

function limitPositions(rooms: CalculatedRoom[], maxPositionCount: number): CalculatedRoom[] {
  const limitedRooms: CalculatedRoom[] = [];
  let remainingCount = maxPositionCount;
  for (const room of rooms) {
    if (remainingCount <= 0) break;
    limitedRooms.push({ ...room, positions: room.positions.slice(0, remainingCount) });
    remainingCount -= room.positions.length;
  }
  return limitedRooms;
}

export function RoomList({ rooms, editor, activeId, onOpenLine }: RoomListProps): ReactNode {
  const { hasSplitView } = useTheme();
  const maxPositionCount = useDeferredValue(Infinity, INITIAL_POSITION_COUNT);
  // A line that the user adds before the background render has finished must appear at once.
  const shownRooms = activeId === undefined ? limitPositions(rooms, maxPositionCount) : rooms;
  return shownRooms.map((room) => (
    <RoomCard key={room.id} room={room} editor={editor} isNew={room.id === activeId}>
      {hasSplitView ? (
        <PositionTable room={room} editor={editor} activeId={activeId} />
      ) : (
        <PositionList positions={room.positions} editor={editor} onOpen={onOpenLine} />
      )}
    </RoomCard>
  ));
}
