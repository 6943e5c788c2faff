import Plus from 'lucide-react-native/icons/plus';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showPageTitle } from '../platform/page-title';
import { Button, type Action } from './button';
import { Column } from './layout';
import { PaneContext } from './navigation/pane-context';
import { ScreenChromeContext } from './screen-chrome';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { createStyles, RADIUS, SPACING, useTheme } from './theme';

const MAX_WIDTHS = { form: 720, content: 1040, full: undefined } as const;
/** Lets the last row scroll clear of the floating create button. */
const BOTTOM_CLEARANCE = 96;

export interface ScreenProps extends ScreenHeaderProps {
  /** The screen's "+" action: a floating button on a phone, and a header button on a desktop. */
  createAction?: Action;
  /** Stays below the header: a search field, filters or tabs. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** False if `children` scroll by themselves. */
  scrolls?: boolean;
  children?: ReactNode;
}

/** The padding of a screen's content, for children that scroll by themselves. */
export function useScreenContentStyle(): ViewStyle {
  const { hasSidebar } = useTheme();
  const isWide = hasSidebar && use(PaneContext) !== 'list';
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: isWide ? SPACING.xl : SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: bottom + BOTTOM_CLEARANCE,
  };
}

export function Screen({
  actions,
  createAction,
  toolbar,
  footer,
  width = 'content',
  scrolls = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { hasSidebar } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isListPane = use(PaneContext) === 'list';
  const chrome = use(ScreenChromeContext);
  const contentStyle = useScreenContentStyle();
  const columnStyle: ViewStyle = {
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    alignSelf: 'center',
  };
  const barStyle = [columnStyle, { paddingHorizontal: contentStyle.paddingHorizontal }];

  useEffect(() => showPageTitle(headerProps.title), [headerProps.title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[barStyle, styles.header]}>
        <ScreenHeader
          {...headerProps}
          actions={
            <>
              {chrome.headerActions}
              {actions}
              {createAction && hasSidebar && (
                <Button variant="primary" icon={Plus} iconOnly={isListPane} {...createAction} />
              )}
            </>
          }
        />
        {!isListPane && chrome.notices}
        {toolbar}
      </View>
      <Column flex={1}>
        {scrolls ? (
          <ScrollView
            // Lets the keyboard scroll content that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, contentStyle, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column flex={1} style={columnStyle}>
            {children}
          </Column>
        )}
        {createAction && !hasSidebar && (
          <Button
            variant="primary"
            icon={Plus}
            {...createAction}
            style={[styles.floatingButton, { marginBottom: footer ? 0 : insets.bottom }]}
          />
        )}
      </Column>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
          <Column gap="sm" style={barStyle}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, hasSidebar }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    gap: SPACING.md,
    paddingTop: hasSidebar ? SPACING.xl : SPACING.sm,
    paddingBottom: SPACING.md,
  },
  content: { gap: hasSidebar ? SPACING.xl : SPACING.lg },
  floatingButton: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    maxWidth: '90%',
    minHeight: 56,
    borderRadius: RADIUS.sheet,
    boxShadow: '0 4px 14px #0B121B47',
  },
  footer: {
    paddingTop: SPACING.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
