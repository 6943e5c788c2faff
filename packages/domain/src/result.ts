/** A rule violation. The interface translates `code` through the catalog key `problems.<code>`. */
export interface Problem {
  code: string;
  /** Dot-separated path of the input field that caused the problem. */
  field?: string;
  params?: Record<string, string | number>;
}

export interface Failure {
  ok: false;
  problems: Problem[];
}

export type Result<Value> = { ok: true; value: Value } | Failure;

type ProblemDetails = Omit<Problem, 'code'>;

export function createProblem(code: string, details: ProblemDetails = {}): Problem {
  return { code, ...details };
}

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(code: string, details?: ProblemDetails): Failure {
  return { ok: false, problems: [createProblem(code, details)] };
}

/** Returns `value` if `problems` is empty, otherwise a failure with all of them. */
export function createResult<Value>(value: Value, problems: Problem[]): Result<Value> {
  return problems.length === 0 ? { ok: true, value } : { ok: false, problems };
}

/** Carries problems through asynchronous code, up to the caller that displays them. */
export class ProblemError extends Error {
  readonly problems: Problem[];

  constructor(...problems: Problem[]) {
    super(`Rule violation: ${problems.map((problem) => problem.code).join(', ')}`);
    this.name = 'ProblemError';
    this.problems = problems;
  }
}

/** Returns the value of `result`, or throws its problems as a `ProblemError`. */
export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new ProblemError(...result.problems);
  return result.value;
}

/** Throws `problems` as a `ProblemError`, unless there are none. */
export function assertNoProblems(problems: Problem[]): void {
  if (problems.length > 0) throw new ProblemError(...problems);
}
