import { router } from 'expo-router';

/**
 * Uses the browser's history, which keeps the whole URL. `router.back()` would open a section at
 * its index, because a nested navigator loses its state when it unmounts.
 */
export function goBack(fallbackHref: string): void {
  if (router.canGoBack()) window.history.back();
  else router.replace(fallbackHref);
}
