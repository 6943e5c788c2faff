import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Project } from '@craftsman/domain/records/project';
import type { Store, StoreReader } from '../store/store';
import type { ProjectStage } from './project-indexes';

export interface ProjectListItem extends Project {
  customerName: string;
}

export interface ProjectFilter {
  /** A search covers all stages. */
  search: string;
  stage: ProjectStage;
  /** Lists this customer's projects, of all stages. */
  customerId?: string | null;
}

function findProjects(
  store: StoreReader,
  { search, stage, customerId }: ProjectFilter,
  limit: number,
): Promise<Project[]> {
  if (search !== '')
    return store.search('projects', search, { tags: customerId ? [customerId] : [], limit });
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
