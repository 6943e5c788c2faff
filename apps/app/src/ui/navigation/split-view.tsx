import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { EmptyState } from '../empty-state';
import type { IconGlyph } from '../icon';
import { Column } from '../layout';
import { useLocalization } from '../localization';
import { createStyles, useTheme } from '../theme';
import { Navigator } from './navigator';
import { PaneContext } from './pane-context';

interface SplitViewOptions {
  /** The section's index route. */
  href: string;
  icon: IconGlyph;
  List: () => ReactNode;
}

interface SplitViewRoutes {
  /** The component of the section's `_layout` route. */
  Layout: () => ReactNode;
  /** The component of the section's `index` route. */
  Index: () => ReactNode;
}

/** On a phone the list is the first screen of a native stack. Elsewhere the layout keeps it mounted. */
function useIsListInLayout(): boolean {
  return useTheme().hasSplitView || Platform.OS === 'web';
}

/** Creates the routes of a section that shows its list beside the detail when there is room. */
export function createSplitView({ href, icon, List }: SplitViewOptions): SplitViewRoutes {
  function Layout(): ReactNode {
    const { hasSplitView } = useTheme();
    const styles = useStyles();
    const isIndex = usePathname() === href;
    const isListInLayout = useIsListInLayout();
    const listStyle = isIndex ? styles.fill : styles.invisible;
    const isDetailHidden = isListInLayout && isIndex && !hasSplitView;
    return (
      <View style={styles.container}>
        {isListInLayout && (
          <View style={hasSplitView ? styles.listPane : listStyle}>
            <PaneContext value={hasSplitView ? 'list' : null}>
              <List />
            </PaneContext>
          </View>
        )}
        <View style={isDetailHidden ? styles.hidden : styles.fill}>
          <PaneContext value={hasSplitView ? 'detail' : null}>
            <Navigator />
          </PaneContext>
        </View>
      </View>
    );
  }

  function Index(): ReactNode {
    const { t } = useLocalization();
    if (!useIsListInLayout()) return <List />;
    return (
      <Column flex={1} justify="center">
        <EmptyState icon={icon} title={t('common.nothingSelected')} />
      </Column>
    );
  }

  return { Layout, Index };
}

const useStyles = createStyles(({ colors, hasPreviewPane }) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: hasPreviewPane ? 380 : 310, borderEndWidth: 1, borderColor: colors.divider },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  // Without its size, a virtual list would lose its scroll position.
  invisible: { position: 'absolute', width: '100%', height: '100%', visibility: 'hidden' },
}));
