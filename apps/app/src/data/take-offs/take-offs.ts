import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { TakeOff, TakeOffLine } from '@craftsman/domain/records/take-off';
import {
  calculateTakeOff,
  type CatalogItemsById,
  type TakeOffCalculation,
} from '@craftsman/domain/take-offs/calculate-take-off';
import { loadLetterhead } from '../company/company';
import type { Edit } from '../store/create-autosaver';
import { findRecord, getToday } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';

type TakeOffListItem = Pick<TakeOff, 'id' | 'title' | 'date'> &
  Pick<TakeOffCalculation, 'quantities' | 'total'>;

interface TakeOffSheet {
  takeOff: TakeOff;
  calculation: TakeOffCalculation;
  letterhead: Letterhead;
}

export function listCatalogItemIds(lines: TakeOffLine[]): string[] {
  return [...new Set(lines.flatMap((line) => line.catalogItemId ?? []))].sort();
}

/** Includes deleted items, so that a line keeps its last price. */
export async function loadCatalogItems(
  store: StoreReader,
  itemIds: string[],
): Promise<CatalogItemsById> {
  return Object.fromEntries(await store.getMany('catalogItems', itemIds));
}

export async function loadCalculation(
  store: StoreReader,
  takeOff: TakeOff,
): Promise<TakeOffCalculation> {
  return calculateTakeOff(
    takeOff,
    await loadCatalogItems(store, listCatalogItemIds(takeOff.lines)),
  );
}

export async function loadTakeOffSheet(
  store: StoreReader,
  takeOffId: string,
): Promise<TakeOffSheet | null> {
  const takeOff = await findRecord(store, 'takeOffs', takeOffId);
  if (!takeOff) return null;
  return {
    takeOff,
    calculation: await loadCalculation(store, takeOff),
    letterhead: await loadLetterhead(store, takeOff),
  };
}

/** The newest take-off comes first. */
export async function listTakeOffs(
  store: StoreReader,
  projectId: string,
  limit: number,
): Promise<TakeOffListItem[]> {
  const takeOffs = await store.list('takeOffs', 'byProject', { prefix: [projectId], limit });
  const items = await loadCatalogItems(
    store,
    listCatalogItemIds(takeOffs.flatMap((takeOff) => takeOff.lines)),
  );
  return takeOffs.map((takeOff) => {
    const { quantities, total } = calculateTakeOff(takeOff, items);
    return { id: takeOff.id, title: takeOff.title, date: takeOff.date, quantities, total };
  });
}

/** Creates a take-off with one unnamed room. */
export function createTakeOff(store: Store, projectId: string, id?: string): Promise<TakeOff> {
  const rooms = [{ id: store.createId(), name: '' }];
  return store.insert(
    'takeOffs',
    { projectId, title: '', date: getToday(store), rooms, lines: [] },
    id,
  );
}

export function updateTakeOff(store: Store, id: string, edit: Edit<TakeOff>): Promise<TakeOff> {
  return store.update('takeOffs', id, edit);
}
