import type { Point } from '../distance/point';
import type { HoleShapes, Scenery } from './types';

/** The line of play, on to the middle of the green. Either may be all that is mapped. */
export function trackOf({ line, greenCentre }: Pick<HoleShapes, 'line' | 'greenCentre'>): Point[] {
  return greenCentre ? [...line, greenCentre] : line;
}

/** A hole's own ground, in the same form as what lies around it. */
export function featuresOf({ fairways, teeBoxes, green, hazards }: HoleShapes): Scenery[] {
  const outlined = (type: Scenery['type'], outlines: Point[][]): Scenery[] =>
    outlines.flatMap((points) => (points.length > 0 ? { type, points } : []));
  return [...outlined('fairway', fairways), ...outlined('tee', teeBoxes), ...outlined('green', [green]), ...hazards];
}
