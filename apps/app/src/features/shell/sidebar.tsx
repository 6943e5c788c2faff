import { usePathname } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '../../data/company/use-company';
import { AppLogo } from '../../ui/app-logo';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { openSection } from '../../ui/navigation/navigator';
import { SidebarItem } from '../../ui/navigation/sidebar-item';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { SearchSidebarItem } from '../search/search-provider';
import { SyncSidebarItems } from '../sync/sync-indicators';
import { CreateMenu } from './create-menu';
import { isInSection, SECTIONS, type SectionName } from './sections';

const SECTION_GROUPS: SectionName[][] = [
  ['agenda', 'projects', 'customers'],
  ['money', 'quotes', 'invoices', 'ledger', 'summary'],
  ['catalog', 'team', 'settings'],
];

const SectionItem = memo(function SectionItem({
  name,
  selected,
}: {
  name: SectionName;
  selected: boolean;
}): ReactNode {
  const { t } = useLocalization();
  return (
    <SidebarItem
      {...SECTIONS[name]}
      label={t(`navigation.${name}`)}
      selected={selected}
      onPress={() => openSection(SECTIONS[name].href)}
    />
  );
});

function SectionLink({ name }: { name: SectionName }): ReactNode {
  return <SectionItem name={name} selected={isInSection(usePathname(), name)} />;
}

/** A navigation renders only the two items whose selection changes. */
export const Sidebar = memo(function Sidebar(): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const company = useCompany();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Row gap="md" style={styles.brand}>
          <AppLogo size={32} />
          <Column flex={1}>
            <Text bold color="sidebarSelectedText" numberOfLines={2}>
              {company.name}
            </Text>
          </Column>
        </Row>
        <View>
          <SearchSidebarItem />
          <CreateMenu
            renderTrigger={(openMenu) => (
              <SidebarItem label={t('navigation.create')} icon={Plus} onPress={openMenu} />
            )}
          />
        </View>
        {SECTION_GROUPS.map((names) => (
          <View key={names[0]}>
            {names.map((name) => (
              <SectionLink key={name} name={name} />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <SyncSidebarItems />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  sidebar: { width: 224, backgroundColor: colors.sidebar },
  content: { padding: SPACING.md, gap: SPACING.lg },
  footer: { padding: SPACING.md },
  brand: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md },
}));
