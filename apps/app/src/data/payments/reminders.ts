import { addReminder, type ReminderRequest } from '@craftsman/domain/payments/reminders';
import { unwrapResult } from '@craftsman/domain/result';
import { getToday } from '../store/record-commands';
import type { Store } from '../store/store';

export async function createReminder(
  store: Store,
  invoiceId: string,
  request: ReminderRequest,
): Promise<void> {
  await store.update('documents', invoiceId, (invoice) => ({
    reminders: unwrapResult(addReminder(invoice, request, getToday(store))),
  }));
}

export async function removeReminder(
  store: Store,
  invoiceId: string,
  reminderId: string,
): Promise<void> {
  await store.update('documents', invoiceId, ({ reminders }) => ({
    reminders: reminders.filter((reminder) => reminder.id !== reminderId),
  }));
}
