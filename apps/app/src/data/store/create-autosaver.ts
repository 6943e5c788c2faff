import { overwritesChange } from '@craftsman/domain/merge/overwrites-change';
import { rebaseDraft } from '@craftsman/domain/records/rebase-draft';
import type { RecordMetadata } from '@craftsman/domain/records/record-definition';
import type { Problem } from '@craftsman/domain/result';
import isDeepEqual from 'fast-deep-equal';
import { createLockManager } from '../../platform/create-lock-manager';
import { listProblems } from './list-problems';

/** A save waits for this pause in typing. Until then the edits are kept by `writeDraft`. */
const SAVE_DELAY_MS = 400;

/** Must be pure: it runs again on each newer version of the record until it is saved. */
export type Edit<Value> = (record: Value) => Partial<Value>;

interface AutosaverState<Value> {
  record: Value;
  saveProblems: Problem[];
}

export interface Overwrite {
  /** The stamps of the version in which the user started editing. */
  baseStamps: RecordMetadata['stamps'];
  lost: RecordMetadata;
  kept: RecordMetadata;
}

interface AutosaverDependencies<Value> {
  saveEdit: (edit: Edit<Value>) => Promise<Value>;
  /** A save has replaced a value that another device or tab stored while the user was typing. */
  onOverwrite: (overwrite: Overwrite) => void;
  readDraft: () => Partial<Value>;
  writeDraft: (changes: Partial<Value>) => void;
}

export interface RecordSource<Value> {
  getState: () => AutosaverState<Value>;
  subscribe: (listener: () => void) => () => void;
}

interface Autosaver<Value> extends RecordSource<Value> {
  editRecord: (edit: Partial<Value> | Edit<Value>) => void;
  flushEdits: () => Promise<boolean>;
  setStoredRecord: (record: Value) => void;
}

function combineEdits<Value>(edits: Edit<Value>[]): Edit<Value> {
  return (record) =>
    edits.reduce<Partial<Value>>(
      (changes, edit) => ({ ...changes, ...edit({ ...record, ...changes }) }),
      {},
    );
}

/**
 * Queues edits as functions and applies them to the stored record when saving, so that a change
 * which arrives by sync in the meantime is not overwritten.
 */
export function createAutosaver<Value extends RecordMetadata>(
  initialRecord: Value,
  { saveEdit, onOverwrite, readDraft, writeDraft }: AutosaverDependencies<Value>,
): Autosaver<Value> {
  const draft = rebaseDraft(initialRecord, readDraft());
  const listeners = new Set<() => void>();
  const runExclusive = createLockManager();
  /** Identifies versions that a save has replaced. A slow query may still deliver one. */
  const supersededVersions = new Set<string>();
  let storedRecord = initialRecord;
  /** The version to which the first of `pendingEdits` was made. */
  let baseRecord = initialRecord;
  let pendingEdits: Edit<Value>[] = Object.keys(draft).length > 0 ? [() => draft] : [];
  let state: AutosaverState<Value> = { record: { ...initialRecord, ...draft }, saveProblems: [] };
  let isSaving = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const getVersion = (record: Value): string => JSON.stringify(record.stamps);

  function publishState(saveProblems = state.saveProblems): void {
    const changes = combineEdits(pendingEdits)(storedRecord);
    writeDraft(pendingEdits.length === 0 ? {} : { ...changes, stamps: storedRecord.stamps });
    state = { record: { ...storedRecord, ...changes }, saveProblems };
    for (const listener of listeners) listener();
  }

  async function saveAndReportOverwrite(edit: Edit<Value>): Promise<Value> {
    let lost = storedRecord;
    const kept = await saveEdit((record) => {
      lost = record;
      return edit(record);
    });
    if (overwritesChange(baseRecord, lost, { ...lost, ...edit(lost) })) {
      onOverwrite({ baseStamps: baseRecord.stamps, lost, kept });
    }
    return kept;
  }

  async function savePendingEdits(): Promise<boolean> {
    const edits = pendingEdits;
    if (edits.length === 0) return true;
    isSaving = true;
    try {
      const savedRecord = await saveAndReportOverwrite(combineEdits(edits));
      supersededVersions.add(getVersion(storedRecord));
      storedRecord = savedRecord;
      baseRecord = savedRecord;
      pendingEdits = pendingEdits.slice(edits.length);
      publishState([]);
      return true;
    } catch (error) {
      publishState(listProblems(error));
      return false;
    } finally {
      isSaving = false;
    }
  }

  function flushEdits(): Promise<boolean> {
    clearTimeout(timeoutId);
    return runExclusive('save', savePendingEdits);
  }

  return {
    flushEdits,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    editRecord(edit) {
      if (pendingEdits.length === 0) baseRecord = storedRecord;
      pendingEdits = [...pendingEdits, typeof edit === 'function' ? edit : () => edit];
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => void flushEdits(), SAVE_DELAY_MS);
      publishState();
    },
    setStoredRecord(record) {
      // During a save, `record` may already contain the pending edits. The save's result replaces it.
      if (isSaving || supersededVersions.has(getVersion(record))) return;
      // Each save comes back through the query, and need not render the editor again.
      if (isDeepEqual(record, storedRecord)) return;
      storedRecord = record;
      publishState();
    },
  };
}
