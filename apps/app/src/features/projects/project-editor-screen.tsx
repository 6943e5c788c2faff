import type { Project } from '@craftsman/domain/records/project';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/store/use-record';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { RouteRecord } from '../common/route-record';
import { FormScreen } from '../forms/form-frame';
import { getProjectValuesForCustomer, ProjectFormFields, useProjectForm } from './project-form';

function ProjectEditor({ project }: { project: Partial<Project> }): ReactNode {
  const { t } = useLocalization();
  const isNew = project.id === undefined;
  const form = useProjectForm(project, ({ id }) =>
    isNew ? router.replace(`/projects/${id}`) : goBack(`/projects/${id}`),
  );
  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'projects.new' : 'projects.edit')}
      backHref={`/projects/${project.id ?? ''}`}
    >
      <ProjectFormFields form={form} />
    </FormScreen>
  );
}

export function NewProjectScreen(): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const customer = useRecord('customers', customerId);
  return (
    customer !== undefined && <ProjectEditor project={getProjectValuesForCustomer(customer)} />
  );
}

export function EditProjectScreen(): ReactNode {
  return (
    <RouteRecord collection="projects">
      {(project) => <ProjectEditor project={project} />}
    </RouteRecord>
  );
}
