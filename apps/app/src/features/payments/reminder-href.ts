import type { Reminder } from '@craftsman/domain/records/document';

export function getReminderHref(invoiceId: string, level: Reminder['level']): string {
  return `/reminders/${invoiceId}?level=${level}`;
}
