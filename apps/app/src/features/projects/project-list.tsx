import { usePathname } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { memo, useState, type ReactNode } from 'react';
import type { ProjectStage } from '../../data/projects/project-indexes';
import { listProjects, type ProjectListItem } from '../../data/projects/projects';
import { usePagedQuery } from '../../data/store/use-query';
import { EmptyState } from '../../ui/empty-state';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { NoSearchResults } from '../common/no-search-results';
import { useListFilter } from '../common/use-list-filter';
import { RejectionBadge } from '../sync/rejection-badge';
import { ProjectStatusBadge } from './project-status-badge';

const SORT_COLUMNS = {
  title: 'fields.title',
  startDate: 'fields.startDate',
  endDate: 'fields.endDate',
} as const;
const STAGES = ['open', 'done', 'archived'] as const;

function ProjectRow({
  project,
  selected,
}: {
  project: ProjectListItem;
  selected: boolean;
}): ReactNode {
  return (
    <ListRow
      title={project.title}
      subtitle={project.customerName}
      trailing={<ProjectStatusBadge status={project.status} />}
      href={`/projects/${project.id}`}
      selected={selected}
    >
      {project.siteAddress !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {project.siteAddress}
        </Text>
      )}
      <RejectionBadge recordId={project.id} />
    </ListRow>
  );
}

const MemoizedRow = memo(ProjectRow, isDeepEqual);

function ProjectList(): ReactNode {
  const { t } = useLocalization();
  const pathname = usePathname();
  const { filter, filterBar } = useListFilter(['projects', 'customers'], SORT_COLUMNS);
  const [stage, setStage] = useState<ProjectStage>('open');
  const projects = usePagedQuery(listProjects, { ...filter, stage });
  const toolbar = (
    <>
      {filterBar}
      {filter.search === '' && (
        <SegmentedField
          label={t('common.filter')}
          labelHidden
          value={stage}
          onChange={setStage}
          options={STAGES.map((value) => ({ value, label: t(`projects.status.${value}`) }))}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('navigation.projects')}
      createAction={{ label: t('projects.new'), href: '/projects/new' }}
      toolbar={toolbar}
      scrolls={false}
    >
      <PagedList
        {...projects}
        emptyState={
          filter.search === '' ? (
            <EmptyState
              icon={HardHat}
              title={t('projects.emptyTitle')}
              message={t('projects.emptyMessage')}
            />
          ) : (
            <NoSearchResults />
          )
        }
        renderRow={(project) => (
          <MemoizedRow project={project} selected={pathname.includes(project.id)} />
        )}
      />
    </Screen>
  );
}

export const { Layout: ProjectsLayout, Index: ProjectsIndex } = createSplitView({
  href: '/projects',
  icon: HardHat,
  List: ProjectList,
});
