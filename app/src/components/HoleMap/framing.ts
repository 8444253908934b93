// Which part of the hole is shown, and which parts of the screen the map's own controls take up.
import { routeAhead } from '@parlark/rules/distance/ahead';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import { boxAround, type Box } from '@parlark/rules/distance/shapes';
import { fitting, toScreen, type Camera, type Size } from './camera';

export interface Viewport extends Size {
  /** Where the footer begins. */
  floor: number;
}

export const YARDAGE_CARD: Box = { min: { x: 0, y: 0 }, max: { x: 148, y: 158 } };

const CLOSEST_UNASKED = 4.2;
const CLOSEST_ON_GREEN = 9;

/** The rest of the hole, from `start` at the bottom to the green at the top. */
export function framingHole(plan: HolePlan, start: XY, { width, floor }: Viewport): Camera {
  const green = [plan.flag, ...plan.green];
  const frame = { min: { x: 60, y: 48 }, max: { x: width - 60, y: floor - 76 } };
  const camera = fitting(boxAround([start, ...routeAhead(plan, start), ...green], 6), frame, CLOSEST_UNASKED);

  const { min } = boxAround(
    green.map((spot) => toScreen(camera, spot)),
    12,
  );
  const hidden = min.y < YARDAGE_CARD.max.y ? Math.max(0, YARDAGE_CARD.max.x - min.x) : 0;
  return { ...camera, x: camera.x + hidden };
}

export function framingGreen({ flag, green }: HolePlan, { width, floor }: Viewport): Camera {
  const frame = { min: { x: 0, y: YARDAGE_CARD.max.y / 2 }, max: { x: width, y: floor } };
  return fitting(boxAround([flag, ...green], 16), frame, CLOSEST_ON_GREEN);
}

export function controlAreas({ width, floor }: Viewport): Box[] {
  return [
    YARDAGE_CARD,
    { min: { x: 0, y: floor - 192 }, max: { x: 64, y: floor } },
    { min: { x: width - 64, y: floor - 248 }, max: { x: width, y: floor } },
  ];
}
