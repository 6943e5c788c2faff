import { getDatePart, getMovedEnd, getTimePart } from '@craftsman/domain/agenda/appointment-time';
import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { AppointmentFields } from '@craftsman/domain/records/appointment';
import type { Customer } from '@craftsman/domain/records/customer';
import type { Project } from '@craftsman/domain/records/project';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Checkbox } from '../../ui/fields/checkbox';
import { DateField } from '../../ui/fields/date-field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { CustomerField } from '../customers/customer-field';
import { FormField, FormTextField } from '../forms/form-fields';
import type { DraftForm } from '../forms/use-draft-form';
import { ProjectField } from '../projects/project-field';
import { WorkersField } from '../team/workers-field';
import { AppointmentTypeField } from './appointment-type-field';
import { DoubleBookingBanner } from './double-booking-banner';

interface DateTimeFieldsProps {
  name: 'start' | 'end';
  value: string;
  onChange: (dateTime: string) => void;
  error?: string;
  showsTime: boolean;
}

function DateTimeFields({
  name,
  value,
  onChange,
  error,
  showsTime,
}: DateTimeFieldsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap="md" align="flex-start" wrap>
      <DateField
        label={t(`fields.${name}Date`)}
        value={getDatePart(value)}
        onChange={(date) => onChange(`${date}T${getTimePart(value)}`)}
        error={error}
        style={styles.dateField}
      />
      {showsTime && (
        <DateField
          label={t(`agenda.${name}Time`)}
          mode="time"
          value={getTimePart(value)}
          onChange={(time) => onChange(`${getDatePart(value)}T${time}`)}
          style={styles.timeField}
        />
      )}
    </Row>
  );
}

interface AppointmentFormFieldsProps {
  form: DraftForm<AppointmentFields, AppointmentFields>;
  /** `null` for a new appointment. */
  appointmentId: string | null;
}

export function AppointmentFormFields({
  form: { control, getValues, setValue, clearErrors },
  appointmentId,
}: AppointmentFormFieldsProps): ReactNode {
  const { t } = useLocalization();
  const [type, start, end, allDay, projectId, customerId, workerIds] = useWatch({
    control,
    name: ['type', 'start', 'end', 'allDay', 'projectId', 'customerId', 'workerIds'],
  });

  function suggestTitle(title: string): void {
    if (getValues('title') === '') setValue('title', title, { shouldValidate: true });
  }

  function selectProject(project: Project): void {
    setValue('projectId', project.id);
    setValue('customerId', project.customerId);
    suggestTitle(project.title);
  }

  function selectCustomer(customer: Customer): void {
    setValue('customerId', customer.id);
    suggestTitle(getCustomerName(customer));
  }

  function setAllDay(isAllDay: boolean): void {
    setValue('allDay', isAllDay);
    clearErrors('end');
  }

  function moveStart(newStart: string): void {
    setValue('end', getMovedEnd({ start, end, allDay }, newStart));
    setValue('start', newStart);
    clearErrors('end');
  }

  return (
    <>
      <FormTextField control={control} name="title" label={t('fields.title')} />
      <FormField control={control} name="type">
        {(field) => <AppointmentTypeField {...field} />}
      </FormField>
      <Checkbox label={t('agenda.allDay')} value={allDay} onChange={setAllDay} />
      <DateTimeFields name="start" value={start} onChange={moveStart} showsTime={!allDay} />
      <FormField control={control} name="end">
        {(field) => <DateTimeFields {...field} name="end" showsTime={!allDay} />}
      </FormField>
      <ProjectField
        value={projectId}
        onSelect={selectProject}
        onClear={() => setValue('projectId', null)}
      />
      <CustomerField
        value={customerId}
        onSelect={selectCustomer}
        onClear={() => setValue('customerId', null)}
      />
      <FormField control={control} name="workerIds">
        {(field) => <WorkersField {...field} />}
      </FormField>
      <DoubleBookingBanner booking={{ id: appointmentId, type, start, end, allDay, workerIds }} />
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

const styles = StyleSheet.create({
  dateField: { flexGrow: 3, flexBasis: 160 },
  timeField: { flexGrow: 2, flexBasis: 120 },
});
