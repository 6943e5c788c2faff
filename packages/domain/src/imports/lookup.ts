import { foldText } from '../text/fold-text';

/** Removes case, accents, spaces and punctuation, so that spellings of a name share one key. */
export function getLookupKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Maps the lookup key of each comma-separated name to the value that it stands for. */
export function createLookup<Value extends string>(
  namesByValue: Partial<Record<Value, string>>,
): Map<string, Value> {
  const entries = Object.entries(namesByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, names]) =>
      names.split(',').map((name) => [getLookupKey(name), value] as const),
    ),
  );
}
