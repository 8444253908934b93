// SVG path data. Many shapes of one kind go in one path, which is far quicker to draw than one path for each.
import type { XY } from '@parlark/rules/distance/plane';
import { closed, gap, legsOf, partWay } from '@parlark/rules/distance/shapes';
import { sum } from '@parlark/rules/numbers';

function pair({ x, y }: XY): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Rounds a corner by no more than `radius`, so that a shape loses its facets and keeps its place. */
function corner(before: XY, at: XY, after: XY, radius: number): string {
  const toward = (other: XY): string => pair(partWay(at, other, Math.min(0.5, radius / gap(at, other))));
  return `${toward(before)}Q${pair(at)} ${toward(after)}`;
}

/** Outlines wound opposite ways would cancel out where they overlap. */
export function woundAlike(outline: XY[]): XY[] {
  const turning = sum(legsOf(closed(outline)).map(([a, b]) => a.x * b.y - b.x * a.y));
  return turning < 0 ? [...outline].reverse() : outline;
}

export function outlinesPath(outlines: readonly XY[][], radius = 8): string {
  const rounded = (ring: XY[]): string[] =>
    ring.map((at, place) => corner(ring.at(place - 1) ?? at, at, ring[(place + 1) % ring.length] ?? at, radius));
  return outlines.map((ring) => `M${rounded(ring).join('L')}Z`).join('');
}

export function linesPath(lines: readonly XY[][], radius = 0): string {
  const rounded = (line: XY[]): string[] =>
    line.map((at, place) => (radius ? corner(line[place - 1] ?? at, at, line[place + 1] ?? at, radius) : pair(at)));
  return lines.map((line) => `M${rounded(line).join('L')}`).join('');
}

/** Stroked with round caps, each becomes a disc as wide as the stroke. */
export function dotsPath(spots: readonly XY[]): string {
  return spots.map((spot) => `M${pair(spot)}h.01`).join('');
}
