import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Total } from '../../data/money/overview';
import { Icon, type IconGlyph } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MoneySums } from './money-sums';

interface TotalTileProps {
  label: string;
  icon: IconGlyph;
  tone: Tone;
  /** `undefined` while it loads. */
  total: Total | undefined;
  href: string;
}

export function TotalTile({ label, icon, tone, total, href }: TotalTileProps): ReactNode {
  const { formats } = useLocalization();
  const styles = useStyles();
  const { text, background } = useTheme().tones[total?.count ? tone : 'neutral'];
  return (
    <Touchable href={href} style={styles.tile}>
      <View style={[styles.icon, { backgroundColor: background }]}>
        <Icon glyph={icon} color={text} />
      </View>
      <Column flex={1}>
        <Row justify="space-between">
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="caption" numeric color="secondaryText">
            {total && formats.formatQuantity(total.count)}
          </Text>
        </Row>
        {total ? (
          <MoneySums sums={total.sums} variant="heading" />
        ) : (
          <Text variant="heading">…</Text>
        )}
      </Column>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, hasSidebar }) => ({
  tile: {
    flexBasis: hasSidebar ? '40%' : '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: hasSidebar ? SPACING.lg : SPACING.md,
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  icon: { padding: SPACING.md, borderRadius: RADIUS.control },
}));
