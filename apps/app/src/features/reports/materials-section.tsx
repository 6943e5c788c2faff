import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { useStore } from '../../data/store/store-context';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { CatalogPicker } from '../catalog/catalog-picker';
import { usePicker } from '../forms/record-picker';
import { MaterialRow } from './material-row';
import { useEntryList } from './use-entry-list';
import type { ReportEditorProps } from './use-report-editor';

export function MaterialsSection({ editor }: ReportEditorProps): ReactNode {
  const { t } = useLocalization();
  const { createId } = useStore();
  const { defaultVat } = useCompany();
  const { materials } = editor.record;
  const previousMaterials = editor.previousReport?.materials ?? [];
  const { addEntry, copyEntries } = useEntryList(editor, 'materials');
  const { picker, openPicker } = usePicker(addCatalogItem);
  const [focusedEntryId, setFocusedEntryId] = useState<string>();

  function addCatalogItem({ name, unit, unitPrice, vatRate }: CatalogItem): void {
    addEntry({ id: createId(), description: name, qty: '1', unit, unitPrice, vatRate });
  }

  function addFreeText(): void {
    const id = createId();
    addEntry({ id, description: '', qty: '1', unit: 'pc', unitPrice: '0', vatRate: defaultVat });
    setFocusedEntryId(id);
  }

  return (
    <Section title={t('reports.material')}>
      <ListCard>
        {materials.map((entry) => (
          <MaterialRow
            key={entry.id}
            editor={editor}
            entry={entry}
            autoFocus={entry.id === focusedEntryId}
          />
        ))}
        {materials.length === 0 && previousMaterials.length > 0 && (
          <ListRow
            icon={Copy}
            title={t('reports.sameAsLastTime')}
            subtitle={joinNonEmpty(previousMaterials.map((entry) => entry.description))}
            onPress={() => copyEntries(previousMaterials)}
          />
        )}
        <ListRow icon={Package} title={t('reports.fromCatalog')} onPress={openPicker} />
        <ListRow icon={Plus} title={t('reports.otherMaterial')} onPress={addFreeText} />
      </ListCard>
      {picker && <CatalogPicker {...picker} />}
    </Section>
  );
}
