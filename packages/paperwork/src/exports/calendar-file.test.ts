import { buildRecord } from '@craftsman/domain/test/record-builders';
import { buildAppointmentFields } from '@craftsman/domain/test/site-builders';
import { expect, it } from 'vitest';
import { createCalendarFile } from './calendar-file';

function exportLines(overrides) {
  const appointment = buildRecord('appointments', buildAppointmentFields(overrides));
  const details = { address: 'Lindenweg 5b, Thun', projectTitle: '', customerName: '', phone: '' };
  const bytes = createCalendarFile([{ ...appointment, ...details }]);
  return new TextDecoder()
    .decode(bytes)
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);
}

it('writes the wall-clock time without a time zone', () => {
  const lines = exportLines({ start: '2027-03-29T07:30', end: '2027-03-29T12:00' });
  expect(lines).toEqual(
    expect.arrayContaining(['DTSTART:20270329T073000', 'DTEND:20270329T120000']),
  );
});

it('writes an all-day appointment as dates with an exclusive end', () => {
  const lines = exportLines({ start: '2027-07-12T08:00', end: '2027-07-14T09:00', allDay: true });
  expect(lines).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270712', 'DTEND;VALUE=DATE:20270715']),
  );
});

it('writes the modification time in UTC', () => {
  expect(exportLines({})).toContain('DTSTAMP:20270108T090000Z');
});

it('line breaks and separators in a title stay text', () => {
  const lines = exportLines({ title: 'Bad; OG\rEND:VEVENT\u0000' });
  expect(lines).toContain('SUMMARY:Bad\\; OG\\nEND:VEVENT');
});

it('folds a long line without splitting a character', () => {
  const title = 'دهان 🎨'.repeat(30);
  expect(exportLines({ title })).toContain(`SUMMARY:${title}`);
});
