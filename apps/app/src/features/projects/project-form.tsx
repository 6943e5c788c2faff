import { formatAddressLine } from '@craftsman/domain/customers/customer-text';
import {
  checkProject,
  PROJECT_DEFAULTS,
  projectForm,
} from '@craftsman/domain/projects/project-form';
import type { Customer } from '@craftsman/domain/records/customer';
import type { Project, ProjectFields } from '@craftsman/domain/records/project';
import type { ReactNode } from 'react';
import { DateField } from '../../ui/fields/date-field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { CustomerField } from '../customers/customer-field';
import { FormField, FormTextField } from '../forms/form-fields';
import type { DraftForm } from '../forms/use-draft-form';
import { useRecordForm } from '../forms/use-record-form';

type ProjectForm = DraftForm<ProjectFields, ProjectFields>;

/** Most work is done at the customer's address, so it is the initial site address. */
export function getProjectValuesForCustomer(customer: Customer | null): Partial<ProjectFields> {
  return customer ? { customerId: customer.id, siteAddress: formatAddressLine(customer) } : {};
}

/** `project` is a stored project, or the initial values of a new one. */
export function useProjectForm(
  project: Partial<Project>,
  onSaved: (project: Project) => void,
): ProjectForm {
  return useRecordForm('projects', {
    recordId: project.id ?? null,
    definition: projectForm,
    checkFields: checkProject,
    initialValues: { ...PROJECT_DEFAULTS, ...project },
    onSaved,
  });
}

export function ProjectFormFields({
  form: { control, getValues, setValue },
}: {
  form: ProjectForm;
}): ReactNode {
  const { t } = useLocalization();

  function selectCustomer(customer: Customer): void {
    setValue('customerId', customer.id, { shouldValidate: true });
    if (getValues('siteAddress') === '') setValue('siteAddress', formatAddressLine(customer));
  }

  return (
    <>
      <FormTextField control={control} name="title" label={t('fields.title')} />
      <FormField control={control} name="customerId">
        {({ value, error }) => (
          <CustomerField value={value} error={error} onSelect={selectCustomer} />
        )}
      </FormField>
      <FormTextField control={control} name="siteAddress" label={t('projects.siteAddress')} />
      <Row gap="md" align="flex-start">
        {(['startDate', 'endDate'] as const).map((name) => (
          <FormField key={name} control={control} name={name}>
            {(field) => (
              <DateField
                {...field}
                label={t(`fields.${name}`)}
                onClear={() => field.onChange(null)}
                style={{ flex: 1 }}
              />
            )}
          </FormField>
        ))}
      </Row>
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        multiline
        minLineCount={3}
      />
    </>
  );
}
