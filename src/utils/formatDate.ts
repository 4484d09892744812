import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { hi } from 'date-fns/locale/hi';

import { getLanguage } from '../i18n';

function formatInLanguage(isoDate: string, pattern: string): string {
  // Without a time, Date would read the value as UTC and could show the previous day.
  const date = new Date(isoDate.includes('T') ? isoDate : `${isoDate}T00:00:00`);
  return format(date, pattern, { locale: getLanguage() === 'hi' ? hi : undefined });
}

/** Formats an ISO date or timestamp as `4 Jan 2027`. */
export function formatDate(isoDate: string): string {
  return formatInLanguage(isoDate, getLanguage() === 'hi' ? 'd MMMM yyyy' : 'd MMM yyyy');
}

export function formatTime(isoTimestamp: string): string {
  // Hindi speakers write am and pm too; the locale's own words are formal.
  return format(isoTimestamp, 'h:mm\u00A0aaa');
}

export function formatDateTime(isoTimestamp: string): string {
  return `${formatDate(isoTimestamp)}, ${formatTime(isoTimestamp)}`;
}

/** The time for today, and the date for any other day. */
export function formatRecentDate(isoTimestamp: string): string {
  return isToday(isoTimestamp) ? formatTime(isoTimestamp) : formatDate(isoTimestamp);
}
