import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useListBackHref } from '../common/use-back-href';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { FormScreen } from '../forms/form-frame';
import { CatalogItemFormFields, useCatalogItemForm } from './catalog-item-form';

function returnToList(): void {
  router.dismissTo('/catalog');
}

export function CatalogItemEditor({ item }: { item?: CatalogItem }): ReactNode {
  const { t } = useLocalization();
  const backHref = useListBackHref('/catalog');
  const deleteWithUndo = useDeleteWithUndo('catalogItems');
  const form = useCatalogItemForm(item ?? {}, returnToList);

  async function handleDelete({ id, name }: CatalogItem): Promise<void> {
    if (await deleteWithUndo(id, name)) returnToList();
  }

  return (
    <FormScreen
      form={form}
      title={t(item ? 'catalog.edit' : 'catalog.new')}
      backHref={backHref}
      actions={item && <RecordActions onDelete={() => handleDelete(item)} />}
    >
      <CatalogItemFormFields form={form} />
    </FormScreen>
  );
}

export function CatalogItemScreen(): ReactNode {
  return (
    <RouteRecord collection="catalogItems">
      {(item) => <CatalogItemEditor item={item} />}
    </RouteRecord>
  );
}
