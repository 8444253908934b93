/** What a stat's figure for one hole is multiplied by, and how the result is written. */
export const STAT_UNITS = {
  perRound: { scale: 18, digits: 1, isSigned: false, suffix: '' },
  perNine: { scale: 9, digits: 1, isSigned: false, suffix: '' },
  perHole: { scale: 1, digits: 2, isSigned: false, suffix: '' },
  roundToPar: { scale: 18, digits: 1, isSigned: true, suffix: '' },
  holeToPar: { scale: 1, digits: 2, isSigned: true, suffix: '' },
  percent: { scale: 100, digits: 0, isSigned: false, suffix: '%' },
};

export type StatUnit = keyof typeof STAT_UNITS;

/** How much, with no sign. */
export function formatSize(value: number, unit: StatUnit): string {
  return Math.abs(value).toFixed(STAT_UNITS[unit].digits) + STAT_UNITS[unit].suffix;
}

/** Whether a figure is too small to show. */
export function roundsToNothing(value: number, unit: StatUnit): boolean {
  return parseFloat(formatSize(value, unit)) === 0;
}

/** A dash for a stat with no holes behind it. */
export function formatStat(value: number | null, unit: StatUnit): string {
  if (value === null) return '–';
  const sign = value < 0 ? '−' : '+';
  return (STAT_UNITS[unit].isSigned && !roundsToNothing(value, unit) ? sign : '') + formatSize(value, unit);
}
