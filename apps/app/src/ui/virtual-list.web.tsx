// FlashList recycles DOM nodes out of order, which breaks the tab order and screen readers.
export { FlatList as VirtualList } from 'react-native';
