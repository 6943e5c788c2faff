import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

export interface VirtualListProps<Item> {
  items: Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Called when the last row is less than a viewport away. */
  onEndReached?: () => void;
  header?: ReactElement;
  emptyState?: ReactElement;
  contentStyle?: ViewStyle;
  /** Stands in until a row is measured. Only the web needs it. */
  estimatedRowHeight?: number;
  /** The row that the arrow keys have reached. The web keeps it in view. */
  highlightedIndex?: number;
  /** Rows that the web keeps mounted outside the viewport. */
  pinnedIndexes?: number[];
}
