import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RouteRecord } from '../common/route-record';
import { ProjectDocumentsTab } from '../documents/list/project-documents-tab';
import { ProjectFilesTab } from '../files/project-files-tab';
import { ProjectPhotosTab } from '../photos/project-photos-tab';
import { ProjectReportsTab } from '../reports/project-reports-tab';
import { ProjectTakeOffsTab } from '../take-offs/project-take-offs-tab';
import { ProjectOverviewTab } from './project-overview-tab';
import type { ProjectTab, ProjectTabProps } from './project-tab-screen';

const TAB_COMPONENTS = new Map<ProjectTab, (props: ProjectTabProps) => ReactNode>([
  ['overview', ProjectOverviewTab],
  ['reports', ProjectReportsTab],
  ['photos', ProjectPhotosTab],
  ['files', ProjectFilesTab],
  ['takeOffs', ProjectTakeOffsTab],
  ['documents', ProjectDocumentsTab],
]);

export function ProjectDetailScreen(): ReactNode {
  const { tab = 'overview' } = useLocalSearchParams<{ tab?: ProjectTab }>();
  const Tab = TAB_COMPONENTS.get(tab) ?? ProjectOverviewTab;
  return <RouteRecord collection="projects">{(project) => <Tab project={project} />}</RouteRecord>;
}
