const FIRST_RETRY_MS = 1000;

/** Doubles with each failure, and is spread at random so that phones do not all come back at once. */
export function backoffDelay(failures: number, longestMs: number): number {
  return Math.min(longestMs, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}
