import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Column } from './layout';
import { useLocalization } from './localization';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, useTheme } from './theme';

export function Spinner(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={useStyles().spinner}
    />
  );
}

/** `fraction` ranges from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column gap="sm">
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  spinner: { padding: SPACING.xxl },
  track: {
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
