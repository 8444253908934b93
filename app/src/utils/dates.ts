// A round's date is a calendar day with no zone, so it is read and written as UTC.
import { DAY_MS } from '@parlark/rules/calendar';

const THIS_YEAR = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});
const ANY_YEAR = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

const RECENT_MS = 300 * DAY_MS;

/** A YYYY-MM-DD date in the device's language: with its weekday while it is recent, and its year after that. */
export function formatDay(date: string): string {
  const day = Date.parse(date);
  return (Math.abs(Date.now() - day) < RECENT_MS ? THIS_YEAR : ANY_YEAR).format(day);
}
