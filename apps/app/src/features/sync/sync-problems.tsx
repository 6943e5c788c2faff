import { createContext, type ReactNode } from 'react';
import { countNotices } from '../../data/notices/notices';
import type { StoreReader } from '../../data/store/store';
import { useQuery } from '../../data/store/use-query';
import { countFailedUploads } from '../../sync/files/upload-queue';

/** Usually false, which spares each row of a list the query for its own problem. */
export const HasSyncProblemsContext = createContext(false);

async function hasSyncProblems(store: StoreReader): Promise<boolean> {
  const counts = await Promise.all([countNotices(store), countFailedUploads(store)]);
  return counts.some((count) => count > 0);
}

export function SyncProblemsProvider({ children }: { children: ReactNode }): ReactNode {
  const hasProblems = useQuery(hasSyncProblems) ?? false;
  return <HasSyncProblemsContext value={hasProblems}>{children}</HasSyncProblemsContext>;
}
