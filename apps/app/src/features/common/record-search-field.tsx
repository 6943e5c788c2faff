import type { CollectionName } from '@craftsman/domain/records/collections';
import type { ReactNode } from 'react';
import { preloadSearchIndexes } from '../../data/search/search-everything';
import { SearchField, type SearchFieldProps } from '../../ui/fields/search-field';
import { useCommand } from './use-command';

interface RecordSearchFieldProps extends SearchFieldProps {
  /** The collections that the search reads. Their indexes start loading when the field gets the focus. */
  collections: CollectionName[];
}

export function RecordSearchField({ collections, ...props }: RecordSearchFieldProps): ReactNode {
  const runCommand = useCommand();
  return <SearchField {...props} onFocus={() => runCommand(preloadSearchIndexes, collections)} />;
}
