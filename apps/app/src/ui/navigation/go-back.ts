import { router } from 'expo-router';

/** Goes to the previous screen, or to `fallbackHref` if there is no history. */
export function goBack(fallbackHref: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
