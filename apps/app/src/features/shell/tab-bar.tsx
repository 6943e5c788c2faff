import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { useLocalization } from '../../ui/localization';
import { openSection } from '../../ui/navigation/navigator';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CreateMenu } from './create-menu';
import { SECTIONS, type SectionName } from './sections';

/** Per tab, the sections that a phone reaches through it. The tab's own section comes first. */
const TAB_SECTIONS: SectionName[][] = [
  ['agenda'],
  ['projects'],
  ['money', 'quotes', 'invoices', 'ledger', 'summary'],
  ['more', 'customers', 'catalog', 'team', 'settings'],
];

/** Returns `undefined` for a detail screen or an editor, whose main action replaces the tab bar. */
export function findActiveTab(pathname: string): SectionName | undefined {
  return TAB_SECTIONS.find((names) => names.some((name) => SECTIONS[name].href === pathname))?.[0];
}

function Tab({ name, activeTab }: { name: SectionName; activeTab: SectionName }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const { href, icon } = SECTIONS[name];
  const isActive = name === activeTab;
  const color = isActive ? 'primary' : 'secondaryText';
  return (
    <Touchable
      href={href}
      onPress={() => openSection(href)}
      aria-current={isActive ? 'page' : undefined}
      style={styles.tab}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon glyph={icon} color={colors[color]} />
      </View>
      <Text
        color={color}
        bold={isActive}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(`navigation.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ activeTab }: { activeTab: SectionName }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <Tab name="agenda" activeTab={activeTab} />
      <Tab name="projects" activeTab={activeTab} />
      <CreateMenu
        renderTrigger={(openMenu) => (
          <IconButton
            variant="primary"
            label={t('navigation.create')}
            icon={Plus}
            onPress={openMenu}
            style={styles.createButton}
          />
        )}
      />
      <Tab name="money" activeTab={activeTab} />
      <Tab name="more" activeTab={activeTab} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm, outlineOffset: -3 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  activeIndicator: { backgroundColor: colors.selected },
  label: { maxWidth: '100%', fontSize: 12, lineHeight: 16 },
  createButton: {
    alignSelf: 'center',
    width: 52,
    height: 52,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
  },
}));
