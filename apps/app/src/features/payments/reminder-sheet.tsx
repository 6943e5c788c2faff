import {
  proposeReminder,
  REMINDER_LEVELS,
  reminderForm,
} from '@craftsman/domain/payments/reminders';
import type { Reminder } from '@craftsman/domain/records/document';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createReminder } from '../../data/payments/reminders';
import { useToday } from '../../data/store/use-today';
import { DateField } from '../../ui/fields/date-field';
import { SelectField } from '../../ui/fields/select-field';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';
import { FormField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';
import { OpenAmountRow } from './open-amount-row';
import type { AccountSheetProps } from './payment-sheets';
import { getReminderHref } from './reminder-href';
import { useCommandForm } from '../common/use-command-form';

export function ReminderSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const { invoice } = account;
  const form = useCommandForm({
    draftKey: `reminder/${invoice.id}`,
    definition: reminderForm,
    initialValues: proposeReminder(invoice, useToday()),
    async save(request) {
      const result = await runCommand(createReminder, invoice.id, request);
      if (result.ok) router.push(getReminderHref(invoice.id, request.level));
      return result;
    },
    onSaved: onClose,
  });
  const levelOptions = REMINDER_LEVELS.map((level) => ({
    value: String(level),
    label: t(`reminders.level${level}`),
  }));

  return (
    <FormSheet
      form={form}
      title={t('payments.reminder')}
      submitLabel={t('common.continue')}
      onClose={onClose}
    >
      <OpenAmountRow account={account} />
      <FormField control={form.control} name="level">
        {({ value, onChange }) => (
          <SelectField
            label={t('reminders.level')}
            options={levelOptions}
            value={String(value)}
            onChange={(level) => onChange(Number(level) as Reminder['level'])}
          />
        )}
      </FormField>
      <FormField control={form.control} name="dueDate">
        {(field) => <DateField {...field} label={t('pdf.dueDate')} />}
      </FormField>
    </FormSheet>
  );
}
