import type { SubscribeToShortcut } from './keyboard-shortcut';

export const subscribeToShortcut: SubscribeToShortcut = (key, listener) => {
  function handleKeyDown(event: KeyboardEvent): void {
    if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
    // On a keyboard with another script, the key's position stands in for its letter.
    const letter = /^[a-z]$/i.test(event.key) ? event.key : event.code.replace('Key', '');
    if (letter.toLowerCase() !== key) return;
    event.preventDefault();
    listener();
  }
  // react-native-web's text inputs stop key events from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
};
