// Which part of the hole is shown, and which parts of the screen the map's own controls take up.
import { routeAhead } from '@parlark/rules/distance/ahead';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import { boxAround, gap, isInBox, type Box } from '@parlark/rules/distance/shapes';
import { fitting, toScreen, type Camera, type Size } from './camera';

export interface Viewport extends Size {
  /** Where the footer, or whatever stands on it, begins. */
  floor: number;
  /** The height of the prompts that stand over the foot of the map, when that exceeds `MIN_PROMPTS_HEIGHT`. */
  promptsHeight?: number;
}

/** The strip above the floor that the map's credits take. */
export const CREDITS_HEIGHT = 28;

/** The map always leaves this much room for prompts, so that one line of them does not reframe it. */
export const MIN_PROMPTS_HEIGHT = 44;

/** How far up from the foot of the map its controls stand. */
export function controlsBottom({ height, floor }: Viewport): number {
  return height - floor + CREDITS_HEIGHT;
}

const YARDAGE_CARD: Box = { min: { x: 0, y: 0 }, max: { x: 148, y: 158 } };

/** Prompts stay below this, which leaves room for the golfer under the yardage card. */
const MIN_PROMPTS_TOP = YARDAGE_CARD.max.y + 44;

export function getPromptsMaxHeight({ floor }: Viewport): number {
  return Math.max(MIN_PROMPTS_HEIGHT, floor - CREDITS_HEIGHT - MIN_PROMPTS_TOP);
}

function getPromptsTop({ floor, promptsHeight = MIN_PROMPTS_HEIGHT }: Viewport): number {
  return floor - CREDITS_HEIGHT - promptsHeight;
}

const GOLFER_MARGIN = 12;
const FARTHEST = 0.1;
const CLOSEST_UNASKED = 4.2;
const CLOSEST_ON_GREEN = 9;
const GREENSIDE_METRES = 35;

/** The rest of the hole, from `start` at the bottom to the green at the top. */
export function framingHole(plan: HolePlan, start: XY, viewport: Viewport): Camera {
  const { width } = viewport;
  const green = [plan.flag, ...plan.green];
  const greenside = plan.hazards
    .flatMap(({ type, edge }) => (type === 'bunker' ? edge : []))
    .filter((spot) => gap(spot, plan.flag) < GREENSIDE_METRES);
  const surrounds = boxAround([...green, ...greenside], 2);
  const ahead = boxAround([start, ...routeAhead(plan, start), ...green], 6);
  const bottom = getPromptsTop(viewport) - GOLFER_MARGIN;
  const frame = { min: { x: 80, y: 52 }, max: { x: width - 70, y: bottom } };

  // The green may have to move right, out from under the card, and what lies to its right must still fit.
  const besideCard = (screenX: number, groundX: number): number =>
    (screenX - YARDAGE_CARD.max.x) / (groundX - surrounds.min.x);
  const closest = Math.min(CLOSEST_UNASKED, besideCard(width, surrounds.max.x), besideCard(frame.max.x, ahead.max.x));
  const camera = fitting(ahead, frame, Math.max(closest, FARTHEST));

  const corner = toScreen(camera, { x: surrounds.min.x, y: surrounds.max.y });
  const hidden = corner.y < YARDAGE_CARD.max.y ? Math.max(0, YARDAGE_CARD.max.x - corner.x) : 0;
  const shifted = { ...camera, x: camera.x + hidden };
  if (!isInBox(toScreen(shifted, start), YARDAGE_CARD)) return shifted;

  // Tall prompts can push the golfer up behind the card too.
  const besideCardFrame = { ...frame, min: { ...frame.min, x: YARDAGE_CARD.max.x + GOLFER_MARGIN } };
  return fitting(ahead, besideCardFrame, camera.scale);
}

export function framingGreen({ flag, green }: HolePlan, viewport: Viewport): Camera {
  const frame = { min: { x: 0, y: YARDAGE_CARD.max.y / 2 }, max: { x: viewport.width, y: getPromptsTop(viewport) } };
  return fitting(boxAround([flag, ...green], 16), frame, CLOSEST_ON_GREEN);
}

export function controlAreas(viewport: Viewport): Box[] {
  const { width, floor } = viewport;
  return [
    YARDAGE_CARD,
    { min: { x: 0, y: getPromptsTop(viewport) }, max: { x: width, y: floor } },
    { min: { x: 0, y: floor - 192 }, max: { x: 64, y: floor } },
    { min: { x: width - 64, y: floor - 248 }, max: { x: width, y: floor } },
  ];
}
