import { useCallback, useEffect, useState } from 'react';
import { useDraftStorage } from './use-draft-storage';

export interface InvalidInputs {
  /** The typed text of each field that cannot be parsed, by a key such as `<line id>/qty`. */
  invalidTexts: Partial<Record<string, string>>;
  /** Has a stable identity. `undefined` removes `key` and every key that starts with `<key>/`. */
  setInvalidText: (key: string, text: string | undefined) => void;
}

/**
 * An autosaved record holds valid values only. This keeps the invalid texts beside it, across
 * reloads. An editor blocks issuing and signing while there is one.
 */
export function useInvalidInputs(recordId: string): InvalidInputs {
  const { readDraft, writeDraft } = useDraftStorage<Record<string, string>>(
    `invalidInputs/${recordId}`,
  );
  const [invalidTexts, setInvalidTexts] = useState(readDraft);
  useEffect(() => writeDraft(invalidTexts), [invalidTexts, writeDraft]);

  const setInvalidText = useCallback((key: string, text: string | undefined) => {
    setInvalidTexts((texts) => {
      if (text !== undefined) return { ...texts, [key]: text };
      return Object.fromEntries(
        Object.entries(texts).filter(([otherKey]) => !`${otherKey}/`.startsWith(`${key}/`)),
      );
    });
  }, []);

  return { invalidTexts, setInvalidText };
}
