import { useMemo } from 'react';
import { useStore } from '../../data/store/store-context';
import { readPreference, writePreference } from '../../platform/preferences';

interface DraftStorage<Draft> {
  readDraft: () => Partial<Draft>;
  /** An empty `draft` removes the stored one. */
  writeDraft: (draft: Partial<Draft>) => void;
}

/** Keeps unsaved input across a reload. Writes are synchronous, so the last keystroke is included. */
export function useDraftStorage<Draft extends object>(draftKey: string): DraftStorage<Draft> {
  const preferenceKey = `draft/${useStore().name}/${draftKey}`;
  return useMemo(
    () => ({
      readDraft: () => JSON.parse(readPreference(preferenceKey) ?? '{}') as Partial<Draft>,
      writeDraft(draft) {
        try {
          writePreference(
            preferenceKey,
            Object.keys(draft).length === 0 ? null : JSON.stringify(draft),
          );
        } catch (error) {
          // With a full disk the input stays in memory, and saving it reports the failure.
          console.warn(error);
        }
      },
    }),
    [preferenceKey],
  );
}
