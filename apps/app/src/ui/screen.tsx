import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Plus from 'lucide-react-native/icons/plus';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showPageTitle } from '../platform/page-title';
import { Button, IconButton, type Action } from './button';
import { Column, Row } from './layout';
import { useLocalization } from './localization';
import { goBack } from './navigation/go-back';
import { PaneContext } from './navigation/pane-context';
import { ScreenChromeContext } from './screen-chrome';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, useTheme } from './theme';

const MAX_WIDTHS = { form: 720, content: 1040, full: undefined } as const;
/** Lets the last row scroll clear of the floating create button. */
const BOTTOM_CLEARANCE = 96;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Uses the smaller title size on a phone, as a screen with a back button does. */
  hasLongTitle?: boolean;
  /** Shows a back button. This route is its target if there is no history, as after a deep link. */
  backHref?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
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
  title,
  subtitle,
  backHref,
  hasLongTitle = backHref !== undefined,
  actions,
  createAction,
  toolbar,
  footer,
  width = 'content',
  scrolls = true,
  children,
}: ScreenProps): ReactNode {
  const { t } = useLocalization();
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

  useEffect(() => showPageTitle(title), [title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[barStyle, styles.header]}>
        <Row gap="xs" style={styles.titleRow}>
          {backHref !== undefined && (
            <IconButton
              label={t('common.back')}
              icon={ArrowLeft}
              onPress={() => goBack(backHref)}
              style={styles.backButton}
            />
          )}
          <Column flex={1}>
            <Text
              role="heading"
              variant={hasLongTitle && !hasSidebar ? 'heading' : 'title'}
              numberOfLines={2}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Column>
          <Row gap={hasSidebar ? 'sm' : 'xs'}>
            {chrome.headerActions}
            {actions}
            {createAction && hasSidebar && (
              <Button variant="primary" icon={Plus} iconOnly={isListPane} {...createAction} />
            )}
          </Row>
        </Row>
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

const useStyles = createStyles(({ colors, controlHeight, hasSidebar }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    gap: SPACING.md,
    paddingTop: hasSidebar ? SPACING.xl : SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titleRow: { minHeight: controlHeight },
  backButton: { marginStart: -SPACING.md },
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
