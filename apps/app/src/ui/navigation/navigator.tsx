import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '../theme';

/** Renders the child routes of a layout, with the platform's transitions and back gesture. */
export function Navigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
  );
}

/** Opens a top-level section as the only screen on the stack. */
export function openSection(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
