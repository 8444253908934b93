import type { Spot } from '@parlark/rules/scorecard/types';

/** Clockwise from the top left, as its writing is read. */
export type Quad = [Spot, Spot, Spot, Spot];

/** Where a point of some flat sheet lies on the photo. */
export type Mapping = (x: number, y: number) => Spot;

export const minus = (a: Spot, b: Spot): Spot => ({ x: a.x - b.x, y: a.y - b.y });

export const moved = (from: Spot, step: Spot, times = 1): Spot => ({
  x: from.x + step.x * times,
  y: from.y + step.y * times,
});

export const dot = (a: Spot, b: Spot): number => a.x * b.x + a.y * b.y;

export const apart = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);

export const heading = (angle: number): Spot => ({ x: Math.cos(angle), y: Math.sin(angle) });

export const angleFrom = (a: Spot, b: Spot): number => Math.atan2(b.y - a.y, b.x - a.x);

export const QUARTER_TURN = Math.PI / 2;

/** Maps the unit square onto a quad, as a camera would. */
export function onto([a, b, c, d]: Quad): Mapping {
  const [right, bottom, skew] = [minus(b, c), minus(d, c), moved(minus(a, b), minus(c, d))];
  const area = right.x * bottom.y - right.y * bottom.x;
  const depthX = (skew.x * bottom.y - skew.y * bottom.x) / area;
  const depthY = (right.x * skew.y - right.y * skew.x) / area;
  const [alongX, alongY] = [moved(minus(b, a), b, depthX), moved(minus(d, a), d, depthY)];
  return (x, y) => {
    const depth = depthX * x + depthY * y + 1;
    return { x: (alongX.x * x + alongY.x * y + a.x) / depth, y: (alongX.y * x + alongY.y * y + a.y) / depth };
  };
}

export function quadOf(map: Mapping, left: number, top: number, right: number, bottom: number): Quad {
  return [map(left, top), map(right, top), map(right, bottom), map(left, bottom)];
}

/** With a margin on every side and a shift, all in shares of its own size. */
export function grown(quad: Quad, margin: number, { x, y }: Spot = { x: 0, y: 0 }): Quad {
  return quadOf(onto(quad), x - margin, y - margin, x + 1 + margin, y + 1 + margin);
}

export const middleOf = (quad: Quad): Spot => onto(quad)(0.5, 0.5);

/** Width over height. */
export const shapeOf = ([a, b, , d]: Quad): number => apart(a, b) / apart(a, d);
