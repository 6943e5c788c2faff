import { type } from '../arktype';
import { isPositive } from '../money/decimal';
import { deriveId } from '../records/derive-id';
import type { Document, Reminder } from '../records/document';
import { plainDate } from '../records/field-types';
import { createFailure, createSuccess, type Result } from '../result';
import { addDays } from '../time/plain-date';
import { getDueDate, getOpenAmount } from './open-items';
import { getLatestDate } from './reconciliation';

const REMINDER_TERM_DAYS = 10;

export const REMINDER_LEVELS = [1, 2, 3] as const;

export const reminderForm = type({
  level: type.enumerated(...REMINDER_LEVELS),
  dueDate: plainDate,
});
export type ReminderRequest = typeof reminderForm.infer;

export function findLastReminder({ reminders }: Document): Reminder | undefined {
  return [...reminders].sort((left, right) => right.level - left.level)[0];
}

export function proposeReminder(invoice: Document, today: string): ReminderRequest {
  const lastLevel = findLastReminder(invoice)?.level ?? 0;
  return {
    level: REMINDER_LEVELS.find((level) => level > lastLevel) ?? 3,
    dueDate: getLatestDate(addDays(today, REMINDER_TERM_DAYS), getDueDate(invoice)),
  };
}

/** Returns the invoice's reminders with a new one, which replaces an earlier one of its level. */
export function addReminder(
  invoice: Document,
  { level, dueDate }: ReminderRequest,
  today: string,
): Result<Reminder[]> {
  if (!isPositive(getOpenAmount(invoice))) return createFailure('nothingOpen');
  if (dueDate < today) return createFailure('dueBeforeDate', { field: 'dueDate' });
  const id = deriveId('reminder', invoice.id, level);
  const reminders = [
    ...invoice.reminders.filter((reminder) => reminder.level !== level),
    { id, position: level, level, date: today, dueDate },
  ];
  return createSuccess(reminders.sort((left, right) => left.position - right.position));
}
