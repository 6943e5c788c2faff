import type { Localization } from '@craftsman/i18n/localization';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocalizationContext } from './localization';
import { ConfirmationProvider } from './overlays/confirmation';
import { ToastProvider } from './overlays/toast';
import { BREAKPOINTS, createTheme, ThemeContext } from './theme';

interface UiProviderProps {
  localization: Localization;
  children: ReactNode;
}

export function UiProvider({ localization, children }: UiProviderProps): ReactNode {
  const { direction } = localization;
  const isDark = useColorScheme() === 'dark';
  const insets = useSafeAreaInsets();
  // In landscape, a phone has its camera or its navigation buttons at one side.
  const paddingHorizontal = Math.max(insets.left, insets.right);
  const width = useWindowDimensions().width - 2 * paddingHorizontal;
  const hasSidebar = width >= BREAKPOINTS.sidebar;
  const hasSplitView = width >= BREAKPOINTS.splitView;
  const hasPreviewPane = width >= BREAKPOINTS.previewPane;
  const theme = useMemo(
    () => createTheme(isDark, direction, { hasSidebar, hasSplitView, hasPreviewPane }),
    [isDark, direction, hasSidebar, hasSplitView, hasPreviewPane],
  );

  return (
    <LocalizationContext value={localization}>
      <ThemeContext value={theme}>
        <View
          dir={direction}
          style={{ flex: 1, paddingHorizontal, backgroundColor: theme.colors.page }}
        >
          <ToastProvider>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </ToastProvider>
        </View>
      </ThemeContext>
    </LocalizationContext>
  );
}
