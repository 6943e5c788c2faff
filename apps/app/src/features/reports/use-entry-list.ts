import { removeById, updateById } from '@craftsman/domain/lists/edit-by-id';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import {
  appendEntries,
  restoreEntry,
  type NewEntry,
} from '@craftsman/domain/reports/report-entries';
import { useStore } from '../../data/store/store-context';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import type { ReportEditor } from './use-report-editor';

type ListName = 'timeEntries' | 'materials';
type EntryOf<Name extends ListName> = WorkReport[Name][number];

interface EntryList<Name extends ListName> {
  addEntry: (entry: NewEntry<EntryOf<Name>>) => void;
  /** Appends copies of another report's entries. */
  copyEntries: (entries: EntryOf<Name>[]) => void;
  editEntry: (entryId: string, changes: Partial<EntryOf<Name>>) => void;
  /** Offers undo. */
  deleteEntry: (entry: EntryOf<Name>, displayName: string) => void;
}

export function useEntryList<Name extends ListName>(
  { editRecord, setInvalidText }: ReportEditor,
  listName: Name,
): EntryList<Name> {
  const { t } = useLocalization();
  const { createId } = useStore();
  const showToast = useToast();

  function editList(edit: (entries: EntryOf<Name>[]) => EntryOf<Name>[]): void {
    editRecord((report) => ({ [listName]: edit(report[listName]) }));
  }

  return {
    addEntry: (entry) => editList((entries) => appendEntries(entries, [entry])),
    copyEntries(sourceEntries) {
      const copies = sourceEntries.map((entry) => ({ ...entry, id: createId() }));
      editList((entries) => appendEntries(entries, copies));
    },
    editEntry: (entryId, changes) => editList((entries) => updateById(entries, entryId, changes)),
    deleteEntry(entry, displayName) {
      editList((entries) => removeById(entries, entry.id));
      setInvalidText(entry.id, undefined);
      showToast({
        message: t('common.deleted', { name: displayName }),
        action: {
          label: t('common.undo'),
          onPress: () => editList((entries) => restoreEntry(entries, entry)),
        },
      });
    },
  };
}
