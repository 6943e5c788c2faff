import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useLocalization } from './localization';
import { goBack } from './navigation/go-back';
import { useHeadingFocus } from './navigation/use-heading-focus';
import { Text } from './text';
import { createStyles, SPACING, useTheme } from './theme';

/** The longest word that fits between the buttons on a small phone. */
const MAX_INLINE_WORD_LENGTH = 11;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Uses the smaller title size on a phone, as a screen with a back button does. */
  hasLongTitle?: boolean;
  /** Shows a back button. This route is its target if there is no history, as after a deep link. */
  backHref?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backHref,
  hasLongTitle = backHref !== undefined,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const styles = useStyles();
  const headingRef = useHeadingFocus();
  const { fontScale } = useWindowDimensions();
  const hasLongWord = title
    .split(' ')
    .some((word) => word.length * fontScale > MAX_INLINE_WORD_LENGTH);
  const isRecordName = backHref !== undefined && subtitle !== undefined;
  // Such a title needs the full width of a phone, so it stands below the buttons.
  const isStacked = !hasSidebar && (isRecordName || hasLongWord);
  const titles = (
    <Column flex={isStacked ? undefined : 1}>
      <Text
        ref={headingRef}
        role="heading"
        variant={hasLongTitle && !hasSidebar ? 'heading' : 'title'}
        numberOfLines={3}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </Column>
  );

  return (
    <Column>
      <Row gap="xs" justify="space-between" style={styles.bar}>
        {backHref !== undefined && (
          <IconButton
            label={t('common.back')}
            icon={ArrowLeft}
            onPress={() => goBack(backHref)}
            style={styles.backButton}
          />
        )}
        {!isStacked && titles}
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      {isStacked && titles}
    </Column>
  );
}

const useStyles = createStyles(({ controlHeight, hasSidebar }) => ({
  bar: { minHeight: controlHeight },
  backButton: { marginStart: -SPACING.md },
  actions: hasSidebar ? {} : { gap: 0, marginEnd: -SPACING.sm },
}));
