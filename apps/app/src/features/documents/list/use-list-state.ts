import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { DocumentSection } from '../../../data/documents/document-indexes';
import type { StageFilter } from '../../../data/documents/list-documents';

export const STAGE_FILTERS = {
  quotes: ['all', 'draft', 'open', 'accepted', 'rejected'],
  invoices: ['all', 'draft', 'open', 'overdue', 'paid', 'cancelled'],
} satisfies Record<DocumentSection, StageFilter[]>;

type ListParams = Partial<Record<'stage' | 'search' | 'column' | 'direction', string>>;

interface ListState extends ListParams {
  stage: StageFilter;
  search: string;
}

/** Mirrors the list's filter and order in the URL, so that they survive Back and a reload. */
export function useListState(section: DocumentSection): [ListState, (changes: ListParams) => void] {
  const [params, setParams] = useState(useLocalSearchParams<ListParams>());
  const stage = STAGE_FILTERS[section].find((filter) => filter === params.stage) ?? 'all';

  function updateState(changes: ListParams): void {
    setParams({ ...params, ...changes });
    router.setParams(changes);
  }
  return [{ ...params, stage, search: params.search ?? '' }, updateState];
}
