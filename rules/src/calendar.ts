export const DAY_MS = 24 * 60 * 60 * 1000;

/** Dates are YYYY-MM-DD. */
export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

function datesIn(timeZone?: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  } catch (error) {
    // An older phone has not heard of newer zones, such as Europe/Kyiv. At the course, its own has the same date.
    if (timeZone === undefined) throw error;
    return datesIn();
  }
}

/** The calendar date at a moment in a time zone; the device's own zone when the course's is unknown. */
export function localDate(at: number, timeZone: string | null): string {
  const [month, day, year] = datesIn(timeZone ?? undefined)
    .format(at)
    .split('/');
  return `${year}-${month}-${day}`;
}
