import type { Translate } from '@craftsman/i18n/translator';

export function describeBackupAge(ageDays: number | null, t: Translate): string {
  if (ageDays === null) return t('backup.never');
  return ageDays === 0 ? t('backup.today') : t('backup.age', { count: ageDays });
}
