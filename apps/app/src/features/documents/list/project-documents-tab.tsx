import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { listProjectDocuments } from '../../../data/documents/list-documents';
import { usePagedQuery } from '../../../data/store/use-query';
import { Button } from '../../../ui/button';
import { ButtonBar } from '../../../ui/button-bar';
import { EmptyState } from '../../../ui/empty-state';
import { useLocalization } from '../../../ui/localization';
import { PagedList } from '../../../ui/paged-list';
import { ProjectTabScreen, type ProjectTabProps } from '../../projects/project-tab-screen';
import { DocumentRow } from '../document-row';

export function ProjectDocumentsTab({ project }: ProjectTabProps): ReactNode {
  const { t } = useLocalization();
  const documents = usePagedQuery(listProjectDocuments, project.id);
  return (
    <ProjectTabScreen
      project={project}
      tab="documents"
      scrolls={false}
      footer={
        <ButtonBar>
          <Button
            label={t('documents.invoices.new')}
            href={`/invoices/new?projectId=${project.id}`}
          />
          <Button
            variant="primary"

            label={t('documents.quotes.new')}
            href={`/quotes/new?projectId=${project.id}`}
          />
        </ButtonBar>
      }
    >
      <PagedList
        {...documents}
        renderRow={(document) => <DocumentRow document={document} customerName="" />}
        emptyState={
          <EmptyState
            icon={FileText}
            title={t('documents.emptyTitle')}
            message={t('documents.quotes.emptyMessage')}
          />
        }
      />
    </ProjectTabScreen>
  );
}
