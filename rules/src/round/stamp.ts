/** When an edit was made (epoch milliseconds), on which device, and its place in that device's sequence. */
export type Stamp = [at: number, deviceId: string, seq: number];

export function compareStamps(a: Stamp, b: Stamp): number {
  if (a[0] !== b[0]) return a[0] - b[0];
  if (a[1] !== b[1]) return a[1] < b[1] ? -1 : 1;
  return a[2] - b[2];
}

export function isLater(stamp: Stamp, than: Stamp | undefined): boolean {
  return than === undefined || compareStamps(stamp, than) > 0;
}

/** The time for a new edit: now, or just after what it replaces if that clock ran ahead of this one. */
export function timeAfter(replaced: readonly Stamp[], now: number): number {
  return Math.max(now, ...replaced.map(([at]) => at + 1));
}
