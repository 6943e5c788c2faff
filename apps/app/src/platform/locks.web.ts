import type { RunExclusive } from './create-lock-manager';

/** Web Locks are shared by all tabs of the origin. */
export const runExclusive: RunExclusive = async (lockName, task) =>
  await navigator.locks.request(lockName, task);
