import { removeById } from '../lists/edit-by-id';
import type { Entry } from '../records/field-types';
import type { TimeEntry } from '../records/work-report';
import type { Worker } from '../records/worker';

export type NewEntry<Value extends Entry> = Omit<Value, 'position'>;

/** Appends those of `newEntries` whose ids `entries` lacks, so repeating the call adds nothing. */
export function appendEntries<Value extends Entry>(
  entries: Value[],
  newEntries: NewEntry<Value>[],
): Value[] {
  const nextPosition = Math.max(0, ...entries.map((entry) => entry.position)) + 1;
  const appendedEntries = newEntries
    .filter((newEntry) => entries.every((entry) => entry.id !== newEntry.id))
    .map((newEntry, index) => ({ ...newEntry, position: nextPosition + index }) as Value);
  return [...entries, ...appendedEntries];
}

/** Puts a removed entry back at its position. */
export function restoreEntry<Value extends Entry>(entries: Value[], entry: Value): Value[] {
  return [...removeById(entries, entry.id), entry].sort(
    (left, right) => left.position - right.position,
  );
}

/** A crew mostly works the same hours, so the entry starts with those of the last of `crew`. */
export function createTimeEntry(
  id: string,
  worker: Worker,
  crew: TimeEntry[],
): NewEntry<TimeEntry> {
  const hours = crew.at(-1)?.hours ?? '0';
  return { id, workerId: worker.id, worker: worker.name, hours, rate: worker.hourlyRate };
}
