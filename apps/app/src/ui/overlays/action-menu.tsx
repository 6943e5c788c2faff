import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { ActionSheetIOS, Platform } from 'react-native';
import { IconButton } from '../button';
import { ListCard } from '../card';
import type { IconGlyph } from '../icon';
import { ListRow } from '../list-row';
import { useLocalization } from '../localization';
import type { PressTarget } from '../touchable';
import { Sheet } from './sheet';

export interface MenuAction extends PressTarget {
  label: string;
  icon: IconGlyph;
  destructive?: boolean;
}

interface ActionMenuProps {
  title?: string;
  /** `false` entries are skipped, which allows `condition && action`. */
  actions: (MenuAction | false)[];
  /** Replaces the "…" button. */
  renderTrigger?: (openMenu: () => void) => ReactNode;
}

export function ActionMenu({ title, actions, renderTrigger }: ActionMenuProps): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  const menuTitle = title ?? t('common.moreActions');

  function runAction(action: MenuAction | undefined): void {
    setIsOpen(false);
    if (action?.href) router.push(action.href);
    else action?.onPress?.();
  }

  function openMenu(): void {
    if (Platform.OS !== 'ios') return setIsOpen(true);
    // iOS cannot present a picker or a share sheet while a modal closes. Its own sheet waits.
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        options: [...availableActions.map((action) => action.label), t('common.cancel')],
        cancelButtonIndex: availableActions.length,
        destructiveButtonIndex: availableActions.flatMap((action, index) =>
          action.destructive ? [index] : [],
        ),
      },
      (index) => runAction(availableActions[index]),
    );
  }

  return (
    <>
      {renderTrigger ? (
        renderTrigger(openMenu)
      ) : (
        <IconButton label={menuTitle} icon={Ellipsis} onPress={openMenu} />
      )}
      {isOpen && (
        <Sheet title={menuTitle} onClose={() => setIsOpen(false)}>
          <ListCard>
            {availableActions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                destructive={action.destructive}
                onPress={() => runAction(action)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
