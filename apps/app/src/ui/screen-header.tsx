import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useLocalization } from './localization';
import { goBack } from './navigation/go-back';
import { Text } from './text';
import { createStyles, SPACING, useTheme } from './theme';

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
  // A record's name needs the full width of a phone, so it stands below the buttons.
  const isStacked = !hasSidebar && backHref !== undefined && subtitle !== undefined;
  const titles = (
    <Column flex={isStacked ? undefined : 1}>
      <Text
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
