import { useEffect, useState } from 'react';

/** react-native-web records the opener in an effect, when an `autoFocus` child already has the focus. */
export function useRestoreFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // Waits until the dialog's focus trap is gone, and yields to code that moved the focus itself.
      queueMicrotask(() => {
        if (document.activeElement === document.body && opener instanceof HTMLElement)
          opener.focus();
      });
    },
    [opener],
  );
}
