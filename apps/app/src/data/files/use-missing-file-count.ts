import { useEffect } from 'react';
import { useStore } from '../store/store-context';
import { useQuery } from '../store/use-query';
import { listMissingContent, requestFileContent } from './file-content';

/** Requests the contents of `fileIds`, and returns how many have not reached this device yet. */
export function useMissingFileCount(fileIds: string[]): number | undefined {
  const store = useStore();
  const missingIds = useQuery(listMissingContent, fileIds);
  useEffect(() => {
    if (missingIds) requestFileContent(store, missingIds).catch(console.warn);
  }, [store, missingIds]);
  return missingIds?.length;
}
