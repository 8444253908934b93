import { metresBetween, type Point } from '../distance/point';
import { toMetres } from '../distance/units';
import type { Ground, Shot, StampedShot } from './types';

/** A card's shots in playing order, without what only merging needs. */
export function playedShots(shots: readonly StampedShot[]): Shot[] {
  return shots.flatMap(({ stamps, held, ...shot }) => (shot.deleted ? [] : shot));
}

export function startOf({ startLat, startLng }: Shot): Point {
  return { lat: startLat, lng: startLng };
}

export function endOf({ endLat, endLng }: Shot): Point | null {
  return endLat === null || endLng === null ? null : { lat: endLat, lng: endLng };
}

/** Null for a putt, without both ends, and after a penalty, since a drop is not where the ball finished. */
export function lengthOf(shot: Shot): number | null {
  const end = endOf(shot);
  const isMeasured = !shot.isGuessed && shot.lie !== 'green' && shot.penalties === 0;
  return end && isMeasured ? metresBetween(startOf(shot), end) : null;
}

const AROUND_GREEN_METRES = toMetres(30, 'yards');

/** Within 30 yards of the green's edge. */
export function isAroundGreen(ground: Ground | null): boolean {
  return ground !== null && ground.toGreenMetres <= AROUND_GREEN_METRES;
}
