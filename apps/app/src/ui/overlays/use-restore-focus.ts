/** Returns the focus to the control that opened a dialog. A native modal does this by itself. */
export function useRestoreFocus(): void {}
