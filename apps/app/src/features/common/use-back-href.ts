import { use } from 'react';
import { PaneContext } from '../../ui/navigation/pane-context';
import { useTheme } from '../../ui/theme';

/** For a detail screen: returns `listHref` unless the list is visible beside the screen. */
export function useListBackHref(listHref: string): string | undefined {
  return use(PaneContext) === 'detail' ? undefined : listHref;
}

/** For a section that a phone reaches through a tab's screen: returns `tabHref` unless there is a sidebar. */
export function useTabBackHref(tabHref: '/more' | '/money'): string | undefined {
  return useTheme().hasSidebar ? undefined : tabHref;
}
