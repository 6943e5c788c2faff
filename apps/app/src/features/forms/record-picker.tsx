import { useState, type ReactNode } from 'react';
import { usePagedQuery, type Query } from '../../data/store/use-query';
import type { FieldProps } from '../../ui/fields/field';
import { PickerSheet } from '../../ui/overlays/picker-sheet';

export interface PickerCallbacks<Value> {
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export interface RecordFieldProps<Value> extends Omit<FieldProps, 'label'> {
  /** The id of the chosen record. */
  value: string | null;
  onSelect: (record: Value) => void;
  /** Makes the field optional. */
  onClear?: () => void;
}

/** `picker` is defined while the picker is open. Both of its callbacks close it. */
export function usePicker<Value>(onSelect: (value: Value) => void): {
  picker: PickerCallbacks<Value> | undefined;
  openPicker: () => void;
} {
  const [isOpen, setIsOpen] = useState(false);
  const callbacks: PickerCallbacks<Value> = {
    onClose: () => setIsOpen(false),
    onSelect(value) {
      setIsOpen(false);
      onSelect(value);
    },
  };
  return { picker: isOpen ? callbacks : undefined, openPicker: () => setIsOpen(true) };
}

interface RecordPickerProps<Filter, Item> extends PickerCallbacks<Item> {
  title: string;
  query: Query<[filter: Filter, limit: number], Item[]>;
  getFilter: (search: string) => Filter;
  describeItem: (item: Item) => { title: string; subtitle?: string };
  selectedId?: string | null;
  createLabel: string;
  /** Renders the sheet that creates a missing record, named after what the user searched for. */
  renderCreateSheet: (search: string) => ReactNode;
}

/** A searchable sheet of records that can also create one. */
export function RecordPicker<Filter, Item extends { id: string }>({
  query,
  getFilter,
  createLabel,
  renderCreateSheet,
  ...sheetProps
}: RecordPickerProps<Filter, Item>): ReactNode {
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { items, loadMore } = usePagedQuery(query, getFilter(search));
  if (isCreating) return renderCreateSheet(search);
  return (
    <PickerSheet
      {...sheetProps}
      items={items}
      loadMore={loadMore}
      search={{ value: search, onChange: setSearch }}
      createAction={{ label: createLabel, onPress: () => setIsCreating(true) }}
    />
  );
}
