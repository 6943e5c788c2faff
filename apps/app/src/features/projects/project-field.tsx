import type { Project } from '@craftsman/domain/records/project';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import { listProjects } from '../../data/projects/projects';
import { useRecord } from '../../data/store/use-record';
import { PickerField } from '../../ui/fields/picker-field';
import { useLocalization } from '../../ui/localization';
import { FormSheet } from '../forms/form-frame';
import {
  RecordPicker,
  usePicker,
  type PickerCallbacks,
  type RecordFieldProps,
} from '../forms/record-picker';
import { getProjectValuesForCustomer, ProjectFormFields, useProjectForm } from './project-form';

interface CustomerFilter {
  /** Limits the choice to this customer's projects. */
  customerId?: string | null;
}

function NewProjectSheet({
  initialValues,
  onSelect,
  onClose,
}: PickerCallbacks<Project> & { initialValues: Partial<Project> }): ReactNode {
  const { t } = useLocalization();
  const form = useProjectForm(initialValues, onSelect);
  return (
    <FormSheet form={form} title={t('projects.new')} onClose={onClose}>
      <ProjectFormFields form={form} />
    </FormSheet>
  );
}

export function ProjectPicker({
  customerId,
  selectedId,
  ...callbacks
}: PickerCallbacks<Project> & CustomerFilter & { selectedId?: string | null }): ReactNode {
  const { t } = useLocalization();
  const customer = useRecord('customers', customerId) ?? null;
  return (
    <RecordPicker
      {...callbacks}
      title={t('fields.project')}
      query={listProjects}
      getFilter={(search) => ({ search, stage: 'open' as const, customerId })}
      describeItem={(project) => ({
        title: project.title,
        subtitle: joinNonEmpty([project.customerName, project.siteAddress]),
      })}
      selectedId={selectedId}
      createLabel={t('projects.new')}
      renderCreateSheet={(title) => (
        <NewProjectSheet
          {...callbacks}
          initialValues={{ ...getProjectValuesForCustomer(customer), title }}
        />
      )}
    />
  );
}

export function ProjectField({
  value,
  onSelect,
  customerId,
  ...fieldProps
}: RecordFieldProps<Project> & CustomerFilter): ReactNode {
  const { t } = useLocalization();
  const project = useRecord('projects', value);
  const { picker, openPicker } = usePicker(onSelect);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('fields.project')}
        valueText={project?.title}
        onPress={openPicker}
      />
      {picker && <ProjectPicker {...picker} customerId={customerId} selectedId={value} />}
    </>
  );
}
