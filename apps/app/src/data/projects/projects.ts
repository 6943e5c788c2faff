import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Project } from '@craftsman/domain/records/project';
import { requiresSearchIndex, type ListFilter } from '../store/list-filter';
import type { Store, StoreReader } from '../store/store';
import type { ProjectStage } from './project-indexes';

export interface ProjectListItem extends Project {
  customerName: string;
}

export interface ProjectFilter extends ListFilter {
  /** Ignored by a search, which covers all stages. */
  stage: ProjectStage;
  /** Lists this customer's projects, of all stages. */
  customerId?: string | null;
}

function findProjects(
  store: StoreReader,
  filter: ProjectFilter,
  limit: number,
): Promise<Project[]> {
  const { search, order, stage, customerId } = filter;
  if (requiresSearchIndex(filter)) {
    const stageTags = search === '' ? [stage] : [];
    const tags = customerId ? [customerId] : stageTags;
    return store.search('projects', search, { tags, order, limit });
  }
  if (customerId) return store.list('projects', 'byCustomer', { prefix: [customerId], limit });
  return store.list('projects', 'byStage', { prefix: [stage], limit });
}

export async function listProjects(
  store: StoreReader,
  filter: ProjectFilter,
  limit: number,
): Promise<ProjectListItem[]> {
  const projects = await findProjects(store, filter, limit);
  const customers = await store.getMany(
    'customers',
    projects.map((project) => project.customerId),
  );
  return projects.map((project) => {
    const customer = customers.get(project.customerId);
    return { ...project, customerName: customer ? getCustomerName(customer) : '' };
  });
}

export async function setProjectStatus(
  store: Store,
  projectId: string,
  status: Project['status'],
): Promise<void> {
  await store.update('projects', projectId, { status });
}
