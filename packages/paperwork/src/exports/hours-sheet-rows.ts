import type { WorkerHours } from '@craftsman/domain/team/hours-sheet';
import type { Translate } from '@craftsman/i18n/translator';

/** Returns the rows for `createCsv`: a header, then each worker's time entries and their total. */
export function createHoursSheetRows(sheet: WorkerHours[], t: Translate): string[][] {
  const header = [
    t('team.worker'),
    t('fields.date'),
    t('fields.project'),
    t('reports.workDone'),
    t('reports.extraWork'),
    t('reports.signedBy'),
    t('reports.hours'),
    t('fields.total'),
  ];
  // The total has a column of its own, so that summing the hours column counts nothing twice.
  const workerRows = sheet.flatMap(({ name, rows, totalHours }) =>
    rows.map((row, index) => [
      name,
      row.date,
      row.projectTitle,
      row.description,
      row.isExtraWork ? 'x' : '',
      row.signerName,
      row.hours,
      index === rows.length - 1 ? totalHours : '',
    ]),
  );
  return [header, ...workerRows];
}
