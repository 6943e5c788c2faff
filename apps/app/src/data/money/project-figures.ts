import {
  calculateProjectFigures,
  type ProjectFigures,
} from '@craftsman/domain/ledger/project-figures';
import { getCompany } from '../company/company';
import type { StoreReader } from '../store/store';

export async function loadProjectFigures(
  store: StoreReader,
  projectId: string,
): Promise<ProjectFigures[]> {
  const range = { prefix: [projectId] };
  const [company, documents, reports, entries] = await Promise.all([
    getCompany(store),
    store.list('documents', 'byProject', range),
    store.list('workReports', 'byProject', range),
    store.list('ledgerEntries', 'byProject', range),
  ]);
  return calculateProjectFigures({ company, documents, reports, entries });
}
