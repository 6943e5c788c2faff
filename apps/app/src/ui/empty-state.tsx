import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconGlyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={styles.iconTile}>
        <Icon glyph={icon} color={colors.primary} size={32} />
      </View>
      <Column gap="xs" style={styles.texts}>
        <Text bold align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button variant="primary" {...action} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  iconTile: { padding: SPACING.lg, borderRadius: RADIUS.sheet, backgroundColor: colors.selected },
  texts: { alignSelf: 'stretch' },
}));
