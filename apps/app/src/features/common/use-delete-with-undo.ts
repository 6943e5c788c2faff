import type { CollectionName } from '@craftsman/domain/records/collections';
import { deleteRecord, restoreRecord } from '../../data/store/record-commands';
import type { Store } from '../../data/store/store';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from './use-command';

/**
 * Returns a function that deletes a record, offers undo, and resolves to whether it succeeded.
 * `deleteCommand` replaces the plain deletion where the collection has a rule for it.
 */
export function useDeleteWithUndo(
  collection: CollectionName,
  deleteCommand = (store: Store, id: string): Promise<void> => deleteRecord(store, collection, id),
): (id: string, displayName: string) => Promise<boolean> {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  return async (id, displayName) => {
    const { ok } = await runCommand(deleteCommand, id);
    if (ok) {
      showToast({
        message: t('common.deleted', { name: displayName }),
        action: {
          label: t('common.undo'),
          onPress: () => runCommand(restoreRecord, collection, id),
        },
      });
    }
    return ok;
  };
}
