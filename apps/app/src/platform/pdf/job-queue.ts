/** The system restarts a web view that ran out of memory, which then takes the same job again. */
const MAX_ATTEMPT_COUNT = 2;

type JobOutcome<Value> = { value: Value } | { error: string };

interface QueueEntry<Job> {
  id: number;
  job: Job;
  attemptCount: number;
  settle: (outcome: JobOutcome<unknown>) => void;
}

/** Hands jobs to a web view one at a time. */
export interface JobQueue<Job> {
  submitJob<Value>(job: Job): Promise<Value>;
  /** The id of the job to run next. It is `null` before the first job, and stays when none is left. */
  getCurrentJobId(): number | null;
  subscribe(listener: () => void): () => void;
  /** Resolves to `null` if the job is no longer waiting. */
  takeJob(jobId: number): Promise<Job | null>;
  finishJob(jobId: number, outcome: JobOutcome<unknown>): Promise<void>;
}

export function createJobQueue<Job>(): JobQueue<Job> {
  const entries: QueueEntry<Job>[] = [];
  const listeners = new Set<() => void>();
  let lastJobId: number | null = null;

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  async function finishJob(jobId: number, outcome: JobOutcome<unknown>): Promise<void> {
    if (entries[0]?.id !== jobId) return;
    entries.shift()?.settle(outcome);
    notifyListeners();
  }

  return {
    async submitJob<Value>(job: Job) {
      const outcome = await new Promise<JobOutcome<unknown>>((settle) => {
        lastJobId = (lastJobId ?? 0) + 1;
        entries.push({ id: lastJobId, job, attemptCount: 0, settle });
        notifyListeners();
      });
      if ('error' in outcome) throw new Error(outcome.error);
      return outcome.value as Value;
    },
    getCurrentJobId: () => entries[0]?.id ?? lastJobId,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async takeJob(jobId) {
      const [entry] = entries;
      if (entry?.id !== jobId) return null;
      entry.attemptCount++;
      if (entry.attemptCount <= MAX_ATTEMPT_COUNT) return entry.job;
      await finishJob(jobId, {
        error: `Job ${jobId} did not finish in ${MAX_ATTEMPT_COUNT} attempts`,
      });
      return null;
    },
    finishJob,
  };
}
