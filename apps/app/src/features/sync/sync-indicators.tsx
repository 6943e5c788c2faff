import { usePathname } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { countNotices } from '../../data/notices/notices';
import { useQuery } from '../../data/store/use-query';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { SidebarItem } from '../../ui/navigation/sidebar-item';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSyncSummary, type SyncSummary } from './use-sync-summary';

const SETTINGS_HREF = '/settings/account';
const NOTICES_HREF = '/notices';

type Indicator = SyncSummary & { href: string };

function useIndicators(): Indicator[] {
  const { t, formats } = useLocalization();
  const summary = useSyncSummary();
  const noticeCount = useQuery(countNotices) ?? 0;
  const indicators: Indicator[] = [];
  if (noticeCount > 0) {
    const figure = formats.formatQuantity(noticeCount);
    const label = t('notices.count', { number: figure });
    indicators.push({ tone: 'warning', icon: TriangleAlert, label, figure, href: NOTICES_HREF });
  }
  if (summary) indicators.push({ ...summary, href: SETTINGS_HREF });
  return indicators;
}

/** For the phone's header, which has room for one indicator. Open notices come first. */
export function SyncStatusButton(): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const [indicator] = useIndicators();
  if (!indicator) return null;

  const { label, href, icon, tone, figure } = indicator;
  const needsAttention = tone !== 'success';
  return (
    <Touchable href={href} aria-label={label} style={styles.button}>
      <Row
        gap="xs"
        style={[styles.pill, needsAttention && { backgroundColor: tones[tone].background }]}
      >
        <Icon glyph={icon} color={needsAttention ? tones[tone].text : undefined} />
        {figure !== undefined && (
          <Text variant="caption" tone={tone} bold numeric>
            {figure}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

export function SyncSidebarItems(): ReactNode {
  const pathname = usePathname();
  return useIndicators().map(({ label, icon, href }) => (
    <SidebarItem
      key={href}
      label={label}
      icon={icon}
      href={href}
      selected={href === NOTICES_HREF && pathname === href}
    />
  ));
}

const useStyles = createStyles(({ controlHeight }) => ({
  button: {
    minWidth: controlHeight,
    minHeight: controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.round },
}));
