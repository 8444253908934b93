import { sum } from '../numbers';
import type { Spot } from './types';

export const CORNERS_PROBLEM = 'The four corners must make a box round the scores.';

/** As a share of the photo: about one row of a card that fills a quarter of its width. */
const LEAST_AREA = 0.001;

/** Corners marked on a photo, in shares of its sides, from the top left; null when they make no box. */
export function inClockwiseOrder(corners: readonly Spot[]): Spot[] | null {
  const [middleX, middleY] = [sum(corners.map(({ x }) => x)) / 4, sum(corners.map(({ y }) => y)) / 4];
  const bearing = ({ x, y }: Spot): number => Math.atan2(y - middleY, x - middleX);
  const ordered = [...corners].sort((a, b) => bearing(a) - bearing(b));
  const isBox = ordered.every((corner, at) => {
    const [next = corner, previous = corner] = [ordered[(at + 1) % 4], ordered[(at + 3) % 4]];
    return (next.x - corner.x) * (previous.y - corner.y) - (next.y - corner.y) * (previous.x - corner.x) > LEAST_AREA;
  });
  return isBox ? ordered : null;
}
