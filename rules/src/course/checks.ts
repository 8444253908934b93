// Whether what a golfer entered can be right. Forms and the server hold it to the same rules.
import { metresBetween } from '../distance/point';
import { LIMITS, isWithin, type Range } from '../limits';
import { Refusal, invalidField, type FieldProblems } from '../refusal';
import { numberable, type ChangeOf } from './changes';
import { isPlaced } from './position';
import type { CourseChange, CourseDetail, Hole, TeeFigures, TeeHole } from './types';

const NINE_RATING: Range = { min: LIMITS.rating.min, max: 46 };
const EIGHTEEN_RATING: Range = { min: 45, max: LIMITS.rating.max };
const FARTHEST_GREEN_METRES = 5000;
const FARTHEST_EDGE_METRES = 60;

const between = ({ min, max }: Range): string => `from ${min} to ${max}`;

const isWholeWithin = (value: number, range: Range): boolean => Number.isInteger(value) && isWithin(value, range);

/** Keyed `rating` and `slope`. */
export function ratingProblems(rating: number | null, slope: number | null, range: Range = NINE_RATING): FieldProblems {
  const problems: FieldProblems = {};
  if (rating === null && slope === null) return problems;
  if (rating === null) problems.rating = 'A slope needs its rating.';
  else if (!isWithin(rating, range)) problems.rating = `A number ${between(range)}.`;
  if (slope === null) problems.slope = 'A rating needs its slope.';
  else if (!isWholeWithin(slope, LIMITS.slope)) problems.slope = `A whole number ${between(LIMITS.slope)}.`;
  return problems;
}

/** Keyed like `holes.3.par`. Indexes may repeat from nine to nine where each nine has its own. */
export function holeProblems(holes: readonly TeeHole[]): FieldProblems {
  const problems: FieldProblems = {};
  const isPerNine = holes.length > 18 || holes.every(({ strokeIndex }) => (strokeIndex ?? 0) <= 9);
  holes.forEach(({ par, strokeIndex, metres }, at) => {
    const report = (field: keyof TeeHole, problem: string): void => {
      problems[`holes.${at}.${field}`] = `Hole ${at + 1}: ${problem}.`;
    };
    if (par !== null && !isWholeWithin(par, LIMITS.par)) report('par', `par is ${between(LIMITS.par)}`);
    if (metres !== null && !isWithin(metres, LIMITS.holeMetres)) report('metres', 'check the length');
    if (strokeIndex === null) return;
    const first = holes.findIndex(
      (other, otherAt) =>
        other.strokeIndex === strokeIndex && (!isPerNine || Math.floor(otherAt / 9) === Math.floor(at / 9)),
    );
    if (!isWholeWithin(strokeIndex, LIMITS.strokeIndex))
      report('strokeIndex', `a stroke index is ${between(LIMITS.strokeIndex)}`);
    else if (first < at) report('strokeIndex', `stroke index ${strokeIndex} is already on hole ${first + 1}`);
  });
  return problems;
}

export function under(prefix: string, problems: FieldProblems): FieldProblems {
  return Object.fromEntries(Object.entries(problems).map(([field, problem]) => [`${prefix}.${field}`, problem]));
}

export function teeProblems({ name, rating, slope, nines, holes }: TeeFigures): FieldProblems {
  return Object.assign(
    name.trim() === '' ? { name: 'Name the tee, such as White.' } : {},
    ratingProblems(rating, slope, holes.length === 18 ? EIGHTEEN_RATING : LIMITS.rating),
    holeProblems(holes),
    ...nines.map((nine, at) => nine && under(`nines.${at}`, ratingProblems(nine.rating, nine.slope))),
  ) as FieldProblems;
}

export function refuseAny(problems: FieldProblems): void {
  const [first] = Object.entries(problems);
  if (first) throw new Refusal('invalid', first.join(': '), problems);
}

/** The map's own numbers are not for golfers to overwrite. */
export function isOpenToNumbering({ numberedFrom, line, green }: Hole): boolean {
  return numberedFrom !== undefined || (line.length === 0 && green.length === 0);
}

function checkGreen({ course, holes }: CourseDetail, { hole, front, centre, back }: ChangeOf<'green'>): void {
  if (hole > holes.length) throw invalidField('hole', `This course has ${holes.length} holes.`);
  if (isPlaced(course) && metresBetween(course, centre) > FARTHEST_GREEN_METRES) {
    throw invalidField('centre', `That spot is too far from ${course.name}. Stand on the green to map it.`);
  }
  if ([front, back].some((edge) => edge && metresBetween(edge, centre) > FARTHEST_EDGE_METRES)) {
    throw invalidField('centre', 'That edge is too far from the middle of the green.');
  }
}

function checkNumbers(detail: CourseDetail, { holes }: ChangeOf<'numbers'>): void {
  const keys = new Set(numberable(detail).map(({ key }) => key));
  const numbers = new Set(detail.holes.filter(isOpenToNumbering).map(({ number }) => number));
  for (const { number, key } of holes) {
    if (!numbers.delete(number)) throw invalidField('holes', `Number ${number} is not free on this course.`);
    if (!keys.delete(key)) throw invalidField('holes', `Number ${number} was not given to an unnumbered hole.`);
  }
}

/** Throws the `Refusal` for a change that cannot be right on this course. */
export function checkChange(detail: CourseDetail, change: CourseChange): void {
  if (change.kind === 'green') checkGreen(detail, change);
  if (change.kind === 'numbers') checkNumbers(detail, change);
  if (change.kind !== 'tee') return;
  if (change.teeId === detail.course.id) throw invalidField('teeId', 'A tee needs an id of its own.');
  refuseAny(teeProblems(change.figures));
}
