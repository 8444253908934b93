import { compareStamps, timeAfter, type Stamp } from './stamp';

/** Stamps that arrived from the future for one hole score, each with the time it was given instead. */
export type HeldTimes = [claimed: Stamp, heldAt: number][];

const MOST_REMEMBERED = 50;

/**
 * Brings a stamp from a fast clock back to the present, so that it cannot outrank edits made after it.
 * It still beats what the hole holds now, and gets the same time again on every retry.
 */
export function holdToPresent(
  claimed: Stamp,
  current: readonly Stamp[],
  held: HeldTimes,
  now: number,
): { stamp: Stamp; held: HeldTimes } {
  const [at, deviceId, seq] = claimed;
  const earlier = held.find(([stamp]) => compareStamps(stamp, claimed) === 0);
  if (earlier) return { stamp: [earlier[1], deviceId, seq], held };
  const present = timeAfter(current, now);
  if (at <= present) return { stamp: claimed, held };
  return { stamp: [present, deviceId, seq], held: [...held.slice(1 - MOST_REMEMBERED), [claimed, present]] };
}
