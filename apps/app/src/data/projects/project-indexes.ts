import type { Project } from '@craftsman/domain/records/project';
import type { IndexDefinition } from '../store/index-definition';
import { invertKeyPart } from '../store/index-keys';

/** Planned and active projects are listed together, as `open`. */
export type ProjectStage = 'open' | 'done' | 'archived';

export function getProjectStage({ status }: Project): ProjectStage {
  return status === 'planned' || status === 'active' ? 'open' : status;
}

export const projectIndexes = {
  indexes: {
    byStage: (project) => [getProjectStage(project), invertKeyPart(project.createdAt)],
    byCustomer: (project) => [project.customerId, invertKeyPart(project.createdAt)],
  },
  getSearchEntry: (project) => ({
    texts: [project.title, project.siteAddress],
    parentIds: [project.customerId],
    tags: [project.customerId, getProjectStage(project)],
    sortValues: {
      title: project.title,
      startDate: project.startDate ?? '',
      endDate: project.endDate ?? '',
    },
    sortKey: [invertKeyPart(project.createdAt)],
  }),
} satisfies IndexDefinition<Project>;
