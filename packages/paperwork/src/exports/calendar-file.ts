import { getDatePart } from '@craftsman/domain/agenda/appointment-time';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { addDays } from '@craftsman/domain/time/plain-date';
import ICAL from 'ical.js';

interface CalendarEntry extends Appointment {
  address: string;
  projectTitle: string;
  customerName: string;
  phone: string;
}

/** RFC 5545 allows no control character in a text but the tab. ical.js escapes the line feed. */
function sanitizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, '');
}

function createEvent(entry: CalendarEntry): ICAL.Component {
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', entry.id);
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(new Date(entry.updatedAt), true));

  if (entry.allDay) {
    const exclusiveEndDate = addDays(getDatePart(entry.end), 1);
    event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(getDatePart(entry.start)));
    event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(exclusiveEndDate));
  } else {
    event.addPropertyWithValue('dtstart', ICAL.Time.fromDateTimeString(`${entry.start}:00`));
    // RFC 5545 requires DTEND to be later than DTSTART.
    if (entry.end > entry.start)
      event.addPropertyWithValue('dtend', ICAL.Time.fromDateTimeString(`${entry.end}:00`));
  }

  const { title, address, projectTitle, customerName, phone, notes } = entry;
  const description = joinNonEmpty([projectTitle, customerName, phone, notes], '\n');
  for (const [name, text] of Object.entries({ summary: title, location: address, description })) {
    if (text !== '') event.addPropertyWithValue(name, sanitizeText(text));
  }
  return event;
}

/** Returns an iCalendar file. Times are floating, so they read the same in every time zone. */
export function createCalendarFile(entries: CalendarEntry[]): Uint8Array {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Craftsman//Agenda//EN');
  for (const entry of entries) calendar.addSubcomponent(createEvent(entry));
  return new TextEncoder().encode(`${calendar.toString()}\r\n`);
}
