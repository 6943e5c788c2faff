import { createLockManager, type RunExclusive } from './create-lock-manager';

export const runExclusive: RunExclusive = createLockManager();
