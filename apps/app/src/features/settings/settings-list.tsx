import { usePathname } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Cloud from 'lucide-react-native/icons/cloud';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Percent from 'lucide-react-native/icons/percent';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { Screen } from '../../ui/screen';
import { useTabBackHref } from '../common/use-back-href';

const SECTION_GROUPS = [
  [
    { name: 'company', icon: Building },
    { name: 'bank', icon: Landmark },
    { name: 'vat', icon: Percent },
  ],
  [
    { name: 'documents', icon: FileText },
    { name: 'numbering', icon: Hash },
    { name: 'language', icon: Languages },
  ],
  [
    { name: 'account', icon: Cloud },
    { name: 'backup', icon: DatabaseBackup },
    { name: 'import', icon: FileUp },
    { name: 'export', icon: FileDown },
  ],
] as const;

function SettingsList(): ReactNode {
  const { t } = useLocalization();
  const pathname = usePathname();
  return (
    <Screen title={t('navigation.settings')} backHref={useTabBackHref('/more')}>
      {SECTION_GROUPS.map((sections) => (
        <ListCard key={sections[0].name}>
          {sections.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.sections.${name}`)}
              href={`/settings/${name}`}
              selected={pathname.startsWith(`/settings/${name}`)}
            />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}

export const { Layout: SettingsLayout, Index: SettingsIndex } = createSplitView({
  href: '/settings',
  icon: Settings,
  List: SettingsList,
});
