import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../button';
import { EmptyState } from '../empty-state';
import { SearchField } from '../fields/search-field';
import { Icon } from '../icon';
import { Divider } from '../layout';
import { ListRow } from '../list-row';
import { useLocalization } from '../localization';
import { SPACING, useTheme } from '../theme';
import { VirtualList } from '../virtual-list';
import { Sheet } from './sheet';

const ARROW_KEY_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface PickerSheetProps<Item> {
  title: string;
  /** `undefined` while loading. */
  items: Item[] | undefined;
  describeItem: (item: Item) => { title: string; subtitle?: string };
  selectedId?: string | null;
  onSelect: (item: Item) => void;
  onClose: () => void;
  loadMore?: () => void;
  search?: { value: string; onChange: (value: string) => void };
  /** Creates what the list lacks. */
  createAction?: Action;
}

/** In the search field, the arrow keys move the highlight and Enter selects. */
export function PickerSheet<Item extends { id: string }>({
  title,
  items,
  describeItem,
  selectedId,
  onSelect,
  onClose,
  loadMore,
  search,
  createAction,
}: PickerSheetProps<Item>): ReactNode {
  const { t } = useLocalization();
  const { hasSplitView, colors } = useTheme();
  const [highlightedId, setHighlightedId] = useState<string>();
  const highlightedIndex = Math.max(0, items?.findIndex((item) => item.id === highlightedId) ?? 0);

  function moveHighlight(key: string): void {
    const step = ARROW_KEY_STEPS[key];
    const item = step === undefined ? undefined : items?.[highlightedIndex + step];
    if (item) setHighlightedId(item.id);
  }

  function selectHighlightedItem(): void {
    const item = items?.[highlightedIndex];
    if (item) onSelect(item);
    else createAction?.onPress?.();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      scrolls={false}
      footer={createAction && <Button icon={Plus} {...createAction} />}
    >
      {search && (
        <View style={styles.search}>
          <SearchField
            {...search}
            autoFocus={hasSplitView}
            onKeyPress={(event) => moveHighlight(event.nativeEvent.key)}
            onSubmitEditing={selectHighlightedItem}
          />
        </View>
      )}
      <VirtualList
        items={items ?? []}
        getKey={(item) => item.id}
        renderRow={(item, index) => (
          <>
            {index > 0 && <Divider />}
            <ListRow
              {...describeItem(item)}
              selected={hasSplitView && index === highlightedIndex}
              trailing={item.id === selectedId && <Icon glyph={Check} color={colors.primary} />}
              onPress={() => onSelect(item)}
            />
          </>
        )}
        emptyState={items && <EmptyState icon={SearchX} title={t('common.noResults')} />}
        onEndReached={loadMore}
        highlightedIndex={highlightedIndex}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
