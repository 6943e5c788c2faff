import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

// The browser keeps the history, so only the current route is mounted.
export { Slot as Navigator } from 'expo-router';

export function openSection(href: string): void {
  router.navigate(href);
}

export function StartRedirect(): ReactNode {
  return <Redirect href="/" />;
}

export function useBackToStart(): void {}
