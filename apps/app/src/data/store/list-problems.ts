import { createProblem, ProblemError, type Problem } from '@craftsman/domain/result';

/** How IndexedDB, SQLite, Android and iOS report a full disk. */
const STORAGE_FULL_PATTERN =
  /QuotaExceeded|disk is full|ENOSPC|No space left|out of space|enough space/i;

/** Converts a thrown value to problems that can be shown. An unexpected error is also logged. */
export function listProblems(error: unknown): Problem[] {
  if (error instanceof ProblemError) return error.problems;
  if (STORAGE_FULL_PATTERN.test(String(error))) return [createProblem('storageFull')];
  console.error(error);
  return [createProblem('unexpectedError')];
}
