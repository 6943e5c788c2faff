import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import { listCatalogItems } from '../../data/catalog/catalog-items';
import { useLocalization } from '../../ui/localization';
import { useNameOrder } from '../common/use-list-filter';
import { FormSheet } from '../forms/form-frame';
import { RecordPicker, type PickerCallbacks } from '../forms/record-picker';
import { CatalogItemFormFields, useCatalogItemForm } from './catalog-item-form';
import { formatUnitPrice } from './format-unit-price';

function NewCatalogItemSheet({
  name,
  onSelect,
  onClose,
}: PickerCallbacks<CatalogItem> & { name: string }): ReactNode {
  const { t } = useLocalization();
  const form = useCatalogItemForm({ name }, onSelect);
  return (
    <FormSheet form={form} title={t('catalog.new')} onClose={onClose}>
      <CatalogItemFormFields form={form} />
    </FormSheet>
  );
}

export function CatalogPicker(callbacks: PickerCallbacks<CatalogItem>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const order = useNameOrder();
  return (
    <RecordPicker
      {...callbacks}
      title={t('navigation.catalog')}
      query={listCatalogItems}
      getFilter={(search) => ({ search, order })}
      describeItem={(item) => ({
        title: item.name,
        subtitle: joinNonEmpty([formatUnitPrice(item, localization), item.articleNo]),
      })}
      createLabel={t('catalog.new')}
      renderCreateSheet={(name) => <NewCatalogItemSheet {...callbacks} name={name} />}
    />
  );
}
