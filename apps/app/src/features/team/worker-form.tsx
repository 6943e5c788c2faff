import { formatPriceInput } from '@craftsman/domain/input/parse-number';
import type { Worker, WorkerFields } from '@craftsman/domain/records/worker';
import { suggestWorkerColor, WORKER_COLORS, workerForm } from '@craftsman/domain/team/worker-form';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/fields/field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { FormField, FormTextField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';
import type { PickerCallbacks } from '../forms/record-picker';
import type { DraftForm } from '../forms/use-draft-form';
import { useRecordForm } from '../forms/use-record-form';

type WorkerForm = DraftForm<WorkerFields, WorkerFields>;

/** Without `worker`, the form creates one, in a colour that is rare among `team`. */
export function useWorkerForm(
  { worker, team = [] }: { worker?: Worker; team?: Worker[] },
  onSaved: (worker: Worker) => void,
): WorkerForm {
  return useRecordForm('workers', {
    recordId: worker?.id ?? null,
    definition: workerForm,
    initialValues: worker
      ? { ...worker, hourlyRate: formatPriceInput(worker.hourlyRate) }
      : { name: '', color: suggestWorkerColor(team), hourlyRate: '' },
    onSaved,
  });
}

export function WorkerFormFields({ form: { control } }: { form: WorkerForm }): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="hourlyRate"
        label={t('team.hourlyRate')}
        hint={t('team.hourlyRateHint')}
        numeric
      />
      <FormField control={control} name="color">
        {(field) => (
          <Field label={t('team.color')}>
            {(ariaProps) => (
              <Row {...ariaProps} role="radiogroup" wrap>
                {WORKER_COLORS.map(({ name, value }) => (
                  <Chip
                    key={name}
                    role="radio"
                    label={t(`team.colors.${name}`)}
                    color={value}
                    selected={value === field.value}
                    onPress={() => field.onChange(value)}
                  />
                ))}
              </Row>
            )}
          </Field>
        )}
      </FormField>
    </>
  );
}

export function NewWorkerSheet({
  team,
  onSelect,
  onClose,
}: PickerCallbacks<Worker> & { team: Worker[] }): ReactNode {
  const { t } = useLocalization();
  const form = useWorkerForm({ team }, onSelect);
  return (
    <FormSheet form={form} title={t('team.new')} onClose={onClose}>
      <WorkerFormFields form={form} />
    </FormSheet>
  );
}
