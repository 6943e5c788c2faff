import type { TakeOffLine } from '@craftsman/domain/records/take-off';
import { createDeduction, createTakeOffLine } from '@craftsman/domain/take-offs/take-off-line';
import { addDays } from '@craftsman/domain/time/plain-date';
import { getToday } from '../../src/data/store/record-commands';
import type { Store } from '../../src/data/store/store';
import type { SampleDirectory } from './sample-directory';

const WALL_HEIGHT = '2.45';
const ROOMS = [
  { name: 'Wohnzimmer', length: '6.2', width: '4.5', perimeter: '21.4', windowCount: 3 },
  { name: 'Schlafzimmer', length: '4.3', width: '3.6', perimeter: '15.8', windowCount: 1 },
];

export async function insertSampleTakeOffs(
  store: Store,
  { projects, catalogItems }: SampleDirectory,
): Promise<void> {
  const rooms = ROOMS.map((room) => ({ ...room, id: store.createId() }));
  const lines = rooms.flatMap(({ id, length, width, perimeter, windowCount }) => {
    const createLine = (fields: Partial<TakeOffLine>): TakeOffLine =>
      createTakeOffLine(store.createId(), id, fields);
    const walls = createLine({
      label: 'Wände',
      a: perimeter,
      b: WALL_HEIGHT,
      catalogItemId: catalogItems.walls.id,
    });
    return [
      walls,
      {
        ...createDeduction(store.createId(), walls),
        label: 'Fenster',
        a: '1.2',
        b: '1.4',
        count: windowCount,
      },
      { ...createDeduction(store.createId(), walls), label: 'Türe', a: '0.9', b: '2' },
      createLine({ label: 'Decke', a: length, b: width, catalogItemId: catalogItems.ceiling.id }),
      createLine({
        type: 'length',
        label: 'Sockel',
        a: perimeter,
        catalogItemId: catalogItems.skirting.id,
      }),
      createLine({ type: 'piece', label: 'Zimmertüre', catalogItemId: catalogItems.door.id }),
    ];
  });
  await store.insert('takeOffs', {
    projectId: projects.apartment.id,
    title: 'Wohnräume',
    date: addDays(getToday(store), -21),
    rooms: rooms.map(({ id, name }) => ({ id, name })),
    lines,
  });
}
