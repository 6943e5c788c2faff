import type { CollectionName } from '@craftsman/domain/records/collections';
import type { RecordMetadata } from '@craftsman/domain/records/record-definition';
import type { Problem } from '@craftsman/domain/result';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { reportDraftConflict, reportOverwrite } from '../../data/notices/report-draft-conflict';
import { createAutosaver, type Edit, type RecordSource } from '../../data/store/create-autosaver';
import type { Store } from '../../data/store/store';
import { useStore } from '../../data/store/store-context';
import { useCommand } from '../common/use-command';
import { useDraftStorage } from './use-draft-storage';

export interface Autosave<Value> {
  /** The stored record with the unsaved edits applied. */
  record: Value;
  /** Lets a descendant subscribe to `record`. */
  source: RecordSource<Value>;
  /** Has a stable identity. Pass a function if the change depends on the record, as for a list. */
  editRecord: (edit: Partial<Value> | Edit<Value>) => void;
  /** Saves at once, and resolves to whether all edits are stored. Call it before a command. */
  flushEdits: () => Promise<boolean>;
  /** Why the last save failed. The edits are kept, and saved with the next edit or flush. */
  saveProblems: Problem[];
}

/** Saves an editor's changes while the user types. Key the calling component by the record's id. */
export function useAutosave<Value extends RecordMetadata>(
  collection: CollectionName,
  storedRecord: Value,
  saveCommand: (store: Store, id: string, edit: Edit<Value>) => Promise<Value>,
): Autosave<Value> {
  const store = useStore();
  const runCommand = useCommand();
  const draftStorage = useDraftStorage<Value>(`autosave/${storedRecord.id}`);
  const [autosaver] = useState(() =>
    createAutosaver(storedRecord, {
      ...draftStorage,
      saveEdit: (edit) => saveCommand(store, storedRecord.id, edit),
      onOverwrite: (overwrite) => void runCommand(reportOverwrite, collection, overwrite),
    }),
  );
  const state = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  useEffect(() => autosaver.setStoredRecord(storedRecord), [autosaver, storedRecord]);
  const saveRestoredDraft = useEffectEvent(async () => {
    const draft = draftStorage.readDraft();
    if (Object.keys(draft).length === 0) return;
    await runCommand(reportDraftConflict, collection, storedRecord, draft);
    await autosaver.flushEdits();
  });
  useEffect(() => {
    void saveRestoredDraft();
    return () => void autosaver.flushEdits();
  }, [autosaver]);
  useEffect(() => {
    // A phone suspends timers in the background, which would leave the last edits unsaved.
    const subscription = AppState.addEventListener('change', () => void autosaver.flushEdits());
    return () => subscription.remove();
  }, [autosaver]);

  return {
    ...state,
    source: autosaver,
    editRecord: autosaver.editRecord,
    flushEdits: autosaver.flushEdits,
  };
}
