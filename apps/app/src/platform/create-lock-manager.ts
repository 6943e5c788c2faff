export type RunExclusive = <Value>(lockName: string, task: () => Promise<Value>) => Promise<Value>;

/** Serialises tasks per `lockName` within one JavaScript runtime. */
export function createLockManager(): RunExclusive {
  const queueTails = new Map<string, Promise<unknown>>();
  return (lockName, task) => {
    const result = (queueTails.get(lockName) ?? Promise.resolve()).then(task);
    queueTails.set(
      lockName,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  };
}
