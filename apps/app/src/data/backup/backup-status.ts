import { addDays, countDaysBetween, getLocalDate } from '@craftsman/domain/time/plain-date';
import { findCompany } from '../company/company';
import { getToday } from '../store/record-commands';
import type { Store, StoreReader } from '../store/store';

const LAST_BACKUP_KEY = 'lastBackupTimeMs';
const NEXT_REMINDER_KEY = 'nextBackupReminderDate';
const REMINDER_AGE_DAYS = 7;
const POSTPONEMENT_DAYS = 3;

interface BackupStatus {
  /** `null` if this device has neither made nor restored a backup. */
  ageDays: number | null;
  isReminderDue: boolean;
}

export async function getBackupStatus(store: StoreReader, today: string): Promise<BackupStatus> {
  const [company, lastBackupMs, nextReminderDate = today] = await Promise.all([
    findCompany(store),
    store.getLocal<number>(LAST_BACKUP_KEY),
    store.getLocal<string>(NEXT_REMINDER_KEY),
  ]);
  if (!company) return { ageDays: null, isReminderDue: false };

  const startDate = getLocalDate(lastBackupMs ?? Date.parse(company.createdAt));
  const dayCount = Math.max(0, countDaysBetween(startDate, today));
  return {
    ageDays: lastBackupMs === undefined ? null : dayCount,
    isReminderDue: dayCount >= REMINDER_AGE_DAYS && today >= nextReminderDate,
  };
}

export async function recordBackup(store: Store, createdAt: string): Promise<void> {
  const lastBackupMs = (await store.getLocal<number>(LAST_BACKUP_KEY)) ?? 0;
  await store.setLocal(LAST_BACKUP_KEY, Math.max(lastBackupMs, Date.parse(createdAt)));
}

export function postponeBackupReminder(store: Store): Promise<void> {
  return store.setLocal(NEXT_REMINDER_KEY, addDays(getToday(store), POSTPONEMENT_DAYS));
}
