import type { Point } from '../distance/point';

/** Where a course stands until someone maps a green on it, when it was added from elsewhere. It is open sea. */
export const UNPLACED: Point = { lat: 0, lng: 0 };

export function isPlaced({ lat, lng }: Point): boolean {
  return lat !== UNPLACED.lat || lng !== UNPLACED.lng;
}
