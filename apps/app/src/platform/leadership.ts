/** A phone runs one instance of the app, which always leads. */
export function runAsLeader(
  name: string,
  signal: AbortSignal,
  task: () => Promise<void>,
): Promise<void> {
  return task();
}
