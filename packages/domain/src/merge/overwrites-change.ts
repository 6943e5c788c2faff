import isDeepEqual from 'fast-deep-equal';

/** An array's elements are keyed by their id, or else by their value. Other values have no children. */
function getChildren(value: unknown): Map<unknown, unknown> | null {
  if (Array.isArray(value))
    return new Map(value.map((element) => [element?.id ?? JSON.stringify(element), element]));
  return typeof value === 'object' && value !== null ? new Map(Object.entries(value)) : null;
}

/** Whether `result` lacks any of the changes that lead from `base` to `changed`. */
export function overwritesChange(base: unknown, changed: unknown, result: unknown): boolean {
  if (isDeepEqual(base, changed) || isDeepEqual(changed, result)) return false;
  const [baseChildren, changedChildren, resultChildren] = [base, changed, result].map(getChildren);
  if (!baseChildren || !changedChildren || !resultChildren) return true;
  return [...new Set([...baseChildren.keys(), ...changedChildren.keys()])].some((key) =>
    overwritesChange(baseChildren.get(key), changedChildren.get(key), resultChildren.get(key)),
  );
}
