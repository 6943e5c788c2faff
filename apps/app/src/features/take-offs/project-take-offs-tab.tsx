import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { usePagedQuery } from '../../data/store/use-query';
import { listTakeOffs } from '../../data/take-offs/take-offs';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { ProjectTabScreen, type ProjectTabProps } from '../projects/project-tab-screen';
import { formatQuantities } from './format-quantities';

export function ProjectTakeOffsTab({ project }: ProjectTabProps): ReactNode {
  const localization = useLocalization();
  const { t, formats } = localization;
  const { currency } = useCompany();
  const takeOffs = usePagedQuery(listTakeOffs, project.id);
  return (
    <ProjectTabScreen
      project={project}
      tab="takeOffs"
      createAction={{ label: t('takeOffs.new'), href: `/take-offs/new?projectId=${project.id}` }}
      scrolls={false}
    >
      <PagedList
        {...takeOffs}
        emptyState={
          <EmptyState
            icon={Ruler}
            title={t('takeOffs.emptyTitle')}
            message={t('takeOffs.emptyMessage')}
          />
        }
        renderRow={({ id, title, date, quantities, total }) => (
          <ListRow
            title={title || t('create.takeOff')}
            subtitle={joinNonEmpty([
              formats.formatDate(date),
              formatQuantities(quantities, localization),
            ])}
            trailing={
              <Text bold numeric>
                {formats.formatMoney(total, currency)}
              </Text>
            }
            href={`/take-offs/${id}`}
          />
        )}
      />
    </ProjectTabScreen>
  );
}
