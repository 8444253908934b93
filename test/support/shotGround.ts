// A course of one straight hole, 400 m due north, for placing shots by the metre.
import { planeAt } from '@parlark/rules/distance/plane';

const TEE = { lat: 52.1, lng: -1.2 };

/** So many metres up the hole, and to the right of its line. */
export const up = (y, x = 0) => planeAt(TEE).toPoint({ x, y });

const box = (near, far, left, right) => [up(near, left), up(far, left), up(far, right), up(near, right)];

export const STRAIGHT_HOLE = {
  number: 1,
  par: 4,
  greenCentre: up(400),
  green: box(385, 415, -12, 12),
  line: [up(0), up(230), up(400)],
  teeBoxes: [box(-5, 25, -5, 5)],
  fairways: [box(150, 380, -15, 15)],
  hazards: [{ type: 'bunker', name: 'Bunker', points: box(385, 400, 15, 25) }],
};

export const STRAIGHT_COURSE = {
  course: TEE,
  holes: [STRAIGHT_HOLE],
  scenery: [{ type: 'wood', points: box(100, 300, -90, -40) }],
};
