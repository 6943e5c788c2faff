interface RunTimer {
  /** Ends the current or the next wait after at most `delayMs`. */
  trigger(delayMs?: number): void;
  /** Resolves when the timer is triggered, or `signal` is aborted. */
  waitForTrigger(): Promise<void>;
}

export function createRunTimer(signal: AbortSignal): RunTimer {
  let delayTimeout: ReturnType<typeof setTimeout> | undefined;
  let isTriggered = false;
  let endWait: (() => void) | undefined;

  function triggerNow(): void {
    clearTimeout(delayTimeout);
    delayTimeout = undefined;
    isTriggered = true;
    endWait?.();
  }
  signal.addEventListener('abort', triggerNow);

  return {
    trigger(delayMs) {
      if (delayMs === undefined) triggerNow();
      else delayTimeout ??= setTimeout(triggerNow, delayMs);
    },
    async waitForTrigger() {
      if (!isTriggered) await new Promise<void>((resolve) => (endWait = resolve));
      isTriggered = false;
    },
  };
}
