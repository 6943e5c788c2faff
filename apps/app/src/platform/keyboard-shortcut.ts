/** Listens for Ctrl or Cmd with `key`, and returns the function that stops listening. */
export type SubscribeToShortcut = (key: string, listener: () => void) => () => void;

/** React Native reports no key events outside of text inputs. */
export const subscribeToShortcut: SubscribeToShortcut = () => () => undefined;
