import { Redirect, usePathname } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompanyContext } from '../../data/company/use-company';
import { Column } from '../../ui/layout';
import { Navigator, useBackToStart } from '../../ui/navigation/navigator';
import { ScreenChromeContext, type ScreenChrome } from '../../ui/screen-chrome';
import { useTheme } from '../../ui/theme';
import { PdfSupport } from '../pdf/pdf-support';
import { SearchButton, SearchProvider } from '../search/search-provider';
import { FirstSyncProgress } from '../sync/first-sync-progress';
import { RecordNoticeBanner } from '../sync/record-notice-banner';
import { SyncStatusButton } from '../sync/sync-indicators';
import { Sidebar } from './sidebar';
import { findActiveTab, TabBar } from './tab-bar';
import { useStartupTasks } from './use-startup-tasks';

const DESKTOP_CHROME: ScreenChrome = {
  notices: (
    <>
      <FirstSyncProgress />
      <RecordNoticeBanner />
    </>
  ),
};

/** Without a sidebar, the sync state and the search move to the header. */
const PHONE_CHROME: ScreenChrome = {
  ...DESKTOP_CHROME,
  headerActions: (
    <>
      <SyncStatusButton />
      <SearchButton />
    </>
  ),
};

/** The frame of every screen that needs a company: a sidebar on a desktop, bottom tabs on a phone. */
export function MainLayout(): ReactNode {
  const { hasSidebar } = useTheme();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  useStartupTasks();
  useBackToStart();
  if (!use(CompanyContext)) return <Redirect href="/onboarding" />;

  const activeTab = hasSidebar ? undefined : findActiveTab(pathname);
  return (
    <SearchProvider>
      <View style={{ flex: 1, flexDirection: hasSidebar ? 'row' : 'column' }}>
        {hasSidebar && <Sidebar />}
        <Column role="main" flex={1}>
          <SafeAreaInsetsContext value={activeTab ? { ...insets, bottom: 0 } : insets}>
            <ScreenChromeContext value={hasSidebar ? DESKTOP_CHROME : PHONE_CHROME}>
              <Navigator />
            </ScreenChromeContext>
          </SafeAreaInsetsContext>
        </Column>
        {activeTab && <TabBar activeTab={activeTab} />}
        <PdfSupport />
      </View>
    </SearchProvider>
  );
}
