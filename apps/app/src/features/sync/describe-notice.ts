import { isLedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { Localization } from '@craftsman/i18n/localization';
import type { Notice } from '../../data/notices/notices';

/** Says in a sentence or two what happened. */
export function describeNotice(
  notice: Notice,
  { t, formats, translateProblem }: Localization,
): string {
  if (notice.type === 'rejected') {
    // The text of `invalidRecord` says that nothing was saved, which is not true on this device.
    const problems = notice.problems.filter(({ code }) => code !== 'invalidRecord');
    return [t('notices.rejected'), ...problems.map(translateProblem)].join('\n');
  }
  if (notice.type === 'frozenTwice') return t('notices.frozenTwice');
  if (notice.type === 'possibleDuplicate') {
    const amount = formats.formatMoney(notice.lost.amount, notice.lost.currency);
    return t('notices.possibleDuplicate', { amount });
  }

  const { kept, lost, groups } = notice;
  if (notice.type === 'renumbered' && 'number' in kept && 'number' in lost) {
    return t('notices.renumbered', {
      previous: isolateLeftToRight(lost.number ?? ''),
      number: isolateLeftToRight(kept.number ?? ''),
    });
  }
  if (groups.includes('deleted')) return t(kept.deleted ? 'notices.deleted' : 'notices.notDeleted');
  if ('paidAt' in lost && lost.status === 'paid' && groups.includes('status'))
    return t('notices.paidAndCancelled');
  if (isLedgerEntry(kept) && kept.source === 'bank') return t('notices.assignedTwice');
  if ('snapshot' in kept && kept.snapshot !== null) return t('notices.locked');
  return t('notices.overwritten');
}
