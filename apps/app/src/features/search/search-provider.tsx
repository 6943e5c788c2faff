import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { subscribeToShortcut } from '../../platform/keyboard-shortcut';
import { IconButton } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { SidebarItem } from '../../ui/navigation/sidebar-item';
import { Sheet } from '../../ui/overlays/sheet';
import { SearchPanel } from './search-panel';

const OpenSearchContext = createContext<() => void>(() => undefined);

function SearchDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();

  function openHit(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('common.search')} onClose={onClose} scrolls={false}>
      <SearchPanel onOpen={openHit} />
    </Sheet>
  );
}

/** Provides the search dialog, which Ctrl+K or Cmd+K opens over any screen. */
export function SearchProvider({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSearch = useCallback(() => setIsOpen(true), []);

  useEffect(() => subscribeToShortcut('k', openSearch), [openSearch]);

  return (
    <OpenSearchContext value={openSearch}>
      {children}
      {isOpen && <SearchDialog onClose={() => setIsOpen(false)} />}
    </OpenSearchContext>
  );
}

export function SearchSidebarItem(): ReactNode {
  const { t } = useLocalization();
  return <SidebarItem label={t('search.title')} icon={Search} onPress={use(OpenSearchContext)} />;
}

/** Opens the search screen. For headers where there is no sidebar. */
export function SearchButton(): ReactNode {
  const { t } = useLocalization();
  return <IconButton label={t('search.title')} icon={Search} href="/search" />;
}
