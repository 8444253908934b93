import { localDate } from '@parlark/rules/calendar';
import { formatDay } from './dates';

const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export const isSameDay = (a: string | number, b: string | number): boolean =>
  new Date(a).toDateString() === new Date(b).toDateString();

export function formatClock(time: string): string {
  return CLOCK.format(Date.parse(time));
}

/** The day on which a moment falls on this device. */
export function formatDayOf(time: string): string {
  return isSameDay(time, Date.now()) ? 'Today' : formatDay(localDate(Date.parse(time), null));
}

/** The time of day for today, and the day for anything else. */
export function formatMoment(time: string): string {
  return isSameDay(time, Date.now()) ? formatClock(time) : formatDayOf(time);
}
