import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import type { DocumentLine } from '@craftsman/domain/records/document';
import { useState } from 'react';
import { convertCatalogItemToLine } from '@craftsman/domain/documents/lines';
import { listCatalogItems } from '../../../data/catalog/catalog-items';
import type { StoreReader } from '../../../data/store/store';
import { usePagedQuery } from '../../../data/store/use-query';
import { useLiveLineField } from './live-draft';
import type { LineActions } from './use-line-actions';

const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 5;

interface CatalogSuggestions {
  /** The live value, as typed. */
  description: string;
  suggestions: CatalogItem[];
  changeDescription: (description: string) => void;
  applySuggestion: (item: CatalogItem) => void;
  closeSuggestions: () => void;
}

async function listSuggestions(store: StoreReader, search: string): Promise<CatalogItem[]> {
  return search === '' ? [] : listCatalogItems(store, { search }, MAX_SUGGESTION_COUNT);
}

/** Suggests catalogue items for the description that the user is typing into an item line. */
export function useCatalogSuggestions(
  line: DocumentLine,
  actions: LineActions,
): CatalogSuggestions {
  const [search, setSearch] = useState('');
  const { items = [] } = usePagedQuery(listSuggestions, search);
  return {
    description: useLiveLineField(line, 'description'),
    suggestions: search === '' ? [] : items,
    closeSuggestions: () => setSearch(''),
    changeDescription(description) {
      const { length } = description.trim();
      const isSearchable =
        line.type === 'item' && length >= MIN_SEARCH_LENGTH && length <= MAX_SEARCH_LENGTH;
      setSearch(isSearchable ? description : '');
      actions.changeLine(line.id, { description });
    },
    applySuggestion(item) {
      setSearch('');
      actions.setInvalidText(`${line.id}/unitPrice`, undefined);
      actions.changeLine(line.id, convertCatalogItemToLine(item));
    },
  };
}
