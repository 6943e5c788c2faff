import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { useLocalization } from '../localization';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { Overlay } from './overlay';
import { ToastOutlet } from './toast';
import { useRestoreFocus } from './use-restore-focus';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False if `children` scroll by themselves. The sheet then has a fixed height. */
  scrolls?: boolean;
  children: ReactNode;
}

function SheetContent({ title, onClose, footer, scrolls = true, children }: SheetProps): ReactNode {
  const { t } = useLocalization();
  const { direction } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View
        dir={direction}
        style={[styles.sheet, !scrolls && styles.fixedHeight, { paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
            {title}
          </Text>
          <IconButton label={t('common.close')} icon={X} onPress={onClose} />
        </Row>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <Column flex={1}>{children}</Column>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <ToastOutlet />
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on a phone and a dialog on a desktop. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  useRestoreFocus();
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, hasSidebar }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: hasSidebar ? 'center' : 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 580,
    maxHeight: '92%',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: RADIUS.sheet,
    ...(hasSidebar ? {} : { borderBottomStartRadius: 0, borderBottomEndRadius: 0 }),
  },
  fixedHeight: { height: hasSidebar ? 600 : '92%' },
  header: { padding: SPACING.sm, paddingTop: SPACING.md, paddingStart: SPACING.lg },
  content: { padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.lg },
  footer: {
    padding: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
