import type { Instant, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';

type CalendarEntry = { uid: string; createdAt: Instant; date: LocalDate; title: string };

const ALARM_OFFSET = 'PT9H';

const toBasicFormat = (isoText: string): string => isoText.replace(/[-:]|\.\d+/g, '');

const escapeText = (text: string): string => text.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');

/** An all-day iCalendar event (RFC 5545) with an alarm at 09:00. `title` must fit on one line of 75 bytes. */
export const buildCalendarEntry = ({ uid, createdAt, date, title }: CalendarEntry): string =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Rondel//EN',
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `DTSTAMP:${toBasicFormat(new Date(createdAt).toISOString())}`,
    `DTSTART;VALUE=DATE:${toBasicFormat(date)}`,
    `DTEND;VALUE=DATE:${toBasicFormat(addLocalDays(date, 1))}`,
    `SUMMARY:${escapeText(title)}`,
    'CLASS:PRIVATE',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escapeText(title)}`,
    `TRIGGER:${ALARM_OFFSET}`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
