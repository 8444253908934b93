// Lines and outlines on a plane.
import { clamp } from '../numbers';
import type { XY } from './plane';

export function gap(from: XY, to: XY): number {
  // Math.hypot is several times slower, and this runs thousands of times for each fix.
  const across = to.x - from.x;
  const along = to.y - from.y;
  return Math.sqrt(across * across + along * along);
}

export function partWay(from: XY, to: XY, share: number): XY {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function legsOf(line: readonly XY[]): [XY, XY][] {
  return line.slice(1).map((end, at) => [line[at] ?? end, end]);
}

/** An outline as a line that returns to its start. */
export function closed(outline: readonly XY[]): XY[] {
  return [...outline, ...outline.slice(0, 1)];
}

export function isInside({ x, y }: XY, outline: readonly XY[]): boolean {
  return outline.reduce((isIn, a, at) => {
    const b = outline.at(at - 1) ?? a;
    const crosses = a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x);
    return crosses ? !isIn : isIn;
  }, false);
}

/** The spot that scores lowest; undefined when there are none. */
export function leastBy(spots: readonly XY[], score: (spot: XY) => number): XY | undefined {
  let [best, least] = [spots[0], Infinity];
  for (const spot of spots) {
    const value = score(spot);
    if (value < least) [best, least] = [spot, value];
  }
  return best;
}

function gapToLeg(spot: XY, a: XY, b: XY): number {
  const share = ((spot.x - a.x) * (b.x - a.x) + (spot.y - a.y) * (b.y - a.y)) / (gap(a, b) ** 2 || 1);
  return gap(spot, partWay(a, b, clamp(share, 0, 1)));
}

/** Infinity for an empty line. */
export function gapToLine(spot: XY, line: readonly XY[]): number {
  return line.reduce(
    (least, end, at) => Math.min(least, gapToLeg(spot, line[Math.max(0, at - 1)] ?? end, end)),
    Infinity,
  );
}

/** Zero inside the outline. */
export function gapToArea(spot: XY, outline: readonly XY[]): number {
  return isInside(spot, outline) ? 0 : gapToLine(spot, closed(outline));
}

export function crossingsOf(line: readonly XY[], other: readonly XY[]): XY[] {
  const sideOf = ([a, b]: [XY, XY], { x, y }: XY): number => (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x);
  const straddles = (leg: [XY, XY], [a, b]: [XY, XY]): boolean => sideOf(leg, a) > 0 !== sideOf(leg, b) > 0;
  return legsOf(line).flatMap((leg) =>
    legsOf(other)
      .filter((each) => straddles(leg, each) && straddles(each, leg))
      .map(([a, b]) => partWay(a, b, sideOf(leg, a) / (sideOf(leg, a) - sideOf(leg, b)))),
  );
}

/** The same line, with no two neighbouring points more than `step` apart. */
export function dotted(line: readonly XY[], step: number): XY[] {
  const between = legsOf(line).flatMap(([a, b]) => {
    const count = Math.ceil(gap(a, b) / step);
    return Array.from({ length: count }, (_, at) => partWay(a, b, at / count));
  });
  return [...between, ...line.slice(-1)];
}

/** The unbroken stretches of a line that pass a test. */
export function stretchesOf(line: readonly XY[], isKept: (spot: XY) => boolean): XY[][] {
  const stretches: XY[][] = [[]];
  for (const spot of line) {
    if (isKept(spot)) stretches.at(-1)?.push(spot);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 0);
}

export interface Box {
  min: XY;
  max: XY;
}

export function boxAround(spots: readonly XY[], margin = 0): Box {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of spots) {
    min.x = Math.min(min.x, x - margin);
    min.y = Math.min(min.y, y - margin);
    max.x = Math.max(max.x, x + margin);
    max.y = Math.max(max.y, y + margin);
  }
  return { min, max };
}

export function overlaps(a: Box, b: Box): boolean {
  return a.min.x < b.max.x && b.min.x < a.max.x && a.min.y < b.max.y && b.min.y < a.max.y;
}

export function isInBox({ x, y }: XY, { min, max }: Box): boolean {
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y;
}
