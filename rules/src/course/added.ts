// A course that a golfer adds, which the phone shows before the server has it.
import type { Point } from '../distance/point';
import type { Gender } from '../golfer';
import { invalidField } from '../refusal';
import { teeIdentity, withChanges, type ChangeOf } from './changes';
import { holeProblems, refuseAny, teeProblems, under } from './checks';
import { NO_LAYOUT, blankHole } from './detail';
import type { CourseDetail, TeeHole } from './types';

/** The body of `POST /courses`. */
export interface NewCourse extends Point {
  id: string;
  name: string;
  city?: string | null;
  country?: string | null;
  holes: { number: number; par: number | null; strokeIndex?: number | null }[];
  tees: { id: string; name: string; gender: Gender; rating?: number | null; slope?: number | null }[];
}

function cardOf({ holes }: NewCourse): TeeHole[] {
  const inOrder = [...holes].sort((a, b) => a.number - b.number);
  return inOrder.map(({ par, strokeIndex = null }) => ({ par, strokeIndex, metres: null }));
}

export function checkNewCourse(request: NewCourse): void {
  const { holes, tees } = request;
  const numbers = new Set(holes.map(({ number }) => number));
  if (numbers.size < holes.length || Math.max(...numbers) > holes.length) {
    throw invalidField('holes', `Number the holes from 1 to ${holes.length}, each once.`);
  }
  const ids = new Set([request.id, ...tees.map(({ id }) => id)]);
  if (ids.size <= tees.length || new Set(tees.map(teeIdentity)).size < tees.length) {
    throw invalidField('tees', 'Each tee needs its own id, and its own name for its gender.');
  }
  refuseAny(holeProblems(cardOf(request)));
  teeChangesOf(request).forEach(({ figures }, index) => refuseAny(under(`tees.${index}`, teeProblems(figures))));
}

export function teeChangesOf(request: NewCourse): ChangeOf<'tee'>[] {
  return request.tees.map(({ id, name, gender, rating = null, slope = null }) => ({
    kind: 'tee',
    teeId: id,
    figures: { name, gender, rating, slope, nines: [], holes: cardOf(request) },
  }));
}

/** The course as the golfer who added it sees it. */
export function addedCourse(request: NewCourse): CourseDetail {
  const { id, name, lat, lng, city = null, country = null } = request;
  const holes = cardOf(request).map(({ par, strokeIndex }, at) => ({ ...blankHole(at + 1), par, strokeIndex }));
  const flags = { hasGps: false, hasRatings: false, hasGreenMap: false, confirmed: false };
  const course = { id, name, lat, lng, city, country, region: null, timeZone: null, holes: holes.length, ...flags };
  return withChanges(
    { ...NO_LAYOUT, course, holes, tees: [], offered: [] },
    teeChangesOf(request).map((change) => ({ change, confirmed: false })),
  );
}
