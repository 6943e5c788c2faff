import {
  router,
  Stack,
  useFocusEffect,
  useNavigation,
  usePathname,
  type NativeStackNavigationProp,
} from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useTheme } from '../theme';

/** Renders the child routes of a layout, with the platform's transitions and back gesture. */
export function Navigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.page },
        // A tab replaces the first screen, which must not look like a step forward.
        animation: navigation.getState().routes[0]?.key === route.key ? 'none' : 'default',
      })}
    />
  );
}

/** Opens a top-level section as the only screen on the stack. */
export function openSection(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** For a screen of the root layout. `Redirect` would keep the screens below it on the stack. */
export function StartRedirect(): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  useFocusEffect(
    useCallback(() => navigation.reset({ routes: [{ name: '(main)' }] }), [navigation]),
  );
  return null;
}

/** Makes Android's back button return to the start screen before it leaves the app. */
export function useBackToStart(): void {
  const isAtStart = usePathname() === '/';
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isAtStart || router.canGoBack()) return false;
      openSection('/');
      return true;
    });
    return () => subscription.remove();
  }, [isAtStart]);
}
