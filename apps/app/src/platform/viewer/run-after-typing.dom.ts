const TYPING_PAUSE_MS = 1_000;

let lastInputTimeMs = -Infinity;
addEventListener('beforeinput', ({ timeStamp }) => (lastInputTimeMs = timeStamp), {
  capture: true,
});

/** Calls `callback` once the page has had no text input for `TYPING_PAUSE_MS`, which may be at once. */
export function runAfterTyping(callback: () => void): void {
  const remainingMs = lastInputTimeMs + TYPING_PAUSE_MS - performance.now();
  if (remainingMs > 0) setTimeout(() => runAfterTyping(callback), remainingMs);
  else callback();
}
