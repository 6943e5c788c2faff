/** Runs `task` once no other tab runs one called `name`. Aborting `signal` ends the wait. */
export async function runAsLeader(
  name: string,
  signal: AbortSignal,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await navigator.locks.request(`leader/${name}`, { signal }, task);
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
