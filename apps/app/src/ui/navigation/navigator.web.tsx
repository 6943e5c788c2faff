import { router } from 'expo-router';

// The browser keeps the history, so only the current route is mounted.
export { Slot as Navigator } from 'expo-router';

export function openSection(href: string): void {
  router.navigate(href);
}
