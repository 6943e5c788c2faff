import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { MAX_LONG_TEXT_LENGTH } from '@craftsman/domain/records/field-types';
import { useId, useState, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../../../ui/fields/text-field';
import { useLocalization } from '../../../../ui/localization';
import { Text } from '../../../../ui/text';
import { createStyles, RADIUS, SPACING } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/touchable';
import { formatUnitPrice } from '../../../catalog/format-unit-price';
import type { LineEditorProps } from '../editor-props';
import { useCatalogSuggestions } from '../use-catalog-suggestions';
import { focusCell, getCellId } from './cell-focus.web';

/** A description with catalogue suggestions. The arrow keys highlight one, and Enter or Tab takes it. */
export function DescriptionCell({ line, actions }: LineEditorProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const listId = useId();
  const { description, suggestions, changeDescription, applySuggestion, closeSuggestions } =
    useCatalogSuggestions(line, actions);
  const [highlightedIndex, setHighlightedIndex] = useState(-1);
  const highlightedItem = suggestions[highlightedIndex];
  const isOpen = suggestions.length > 0;

  function selectItem(item: CatalogItem): void {
    applySuggestion(item);
    focusCell(line.id, 'qty');
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (!isOpen || event.altKey || event.shiftKey) return;
    if (event.key === 'ArrowDown')
      setHighlightedIndex(Math.min(highlightedIndex + 1, suggestions.length - 1));
    else if (event.key === 'ArrowUp') setHighlightedIndex(Math.max(highlightedIndex - 1, -1));
    else if (event.key === 'Escape') closeSuggestions();
    else if (highlightedItem && ['Enter', 'Tab'].includes(event.key)) selectItem(highlightedItem);
    else return;
    event.preventDefault();
  }

  return (
    <div onKeyDownCapture={handleKeyDown}>
      <TextField
        multiline
        labelHidden
        bold={line.type === 'heading'}
        id={getCellId(line.id, 'description')}
        label={t('fields.description')}
        placeholder={line.type === 'item' ? undefined : t(`documents.lineTypes.${line.type}`)}
        maxLength={MAX_LONG_TEXT_LENGTH}
        aria-autocomplete="list"
        aria-controls={isOpen ? listId : undefined}
        aria-activedescendant={highlightedItem && `${listId}-${highlightedItem.id}`}
        value={description}
        onChange={(text) => {
          setHighlightedIndex(-1);
          changeDescription(text);
        }}
        onBlur={closeSuggestions}
      />
      {isOpen && (
        // Without preventDefault the field would lose focus, and the list close, before the click.
        <div
          id={listId}
          role="listbox"
          aria-label={t('navigation.catalog')}
          onMouseDown={(event) => event.preventDefault()}
        >
          <View style={styles.list}>
            {suggestions.map((item) => (
              <Touchable
                key={item.id}
                id={`${listId}-${item.id}`}
                role="option"
                tabIndex={-1}
                aria-selected={item === highlightedItem}
                onPress={() => selectItem(item)}
                style={[styles.option, item === highlightedItem && styles.highlighted]}
              >
                <Text numberOfLines={1}>{item.name}</Text>
                <Text numeric variant="caption" color="secondaryText">
                  {formatUnitPrice(item, localization)}
                </Text>
              </Touchable>
            ))}
          </View>
        </div>
      )}
    </div>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: {
    position: 'absolute',
    start: 0,
    width: 440,
    marginTop: SPACING.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.pressed}`,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  highlighted: { backgroundColor: colors.selected },
}));
