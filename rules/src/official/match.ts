// Finds our course and tee among a platform's. Anything short of one clear match is null, and the golfer is asked.
import { nameKey } from '../course/nameKey';
import type { Rating } from '../course/types';
import { metresBetween, type Point } from '../distance/point';
import type { Gender } from '../golfer';
import { toTenths } from '../numbers';
import { onlyOne } from '../onlyOne';
import type { OfficialCourse, OfficialTee } from './types';

const SAME_CLUB_METRES = 5000;

/** Courses are rated afresh every few years, and a nine's rating may be just half of the whole. */
const RATING_DRIFT = 1.5;

export interface PlayedTee {
  name: string;
  gender: Gender;
  /** On the ground, counted from 0; null for 18 holes. */
  nine: number | null;
  rated: Rating | null;
}

export function matchCourse(name: string, point: Point | null, courses: OfficialCourse[]): OfficialCourse | null {
  const isNear = (other: Point | null): boolean => !point || !other || metresBetween(point, other) <= SAME_CLUB_METRES;
  return onlyOne(courses.filter((course) => nameKey(course.name) === nameKey(name) && isNear(course.point)));
}

export function suits(tee: OfficialTee, { gender, nine }: Pick<PlayedTee, 'gender' | 'nine'>): boolean {
  return (tee.gender ?? gender) === gender && (tee.nine === null) === (nine === null);
}

export function matchTee(played: PlayedTee, tees: OfficialTee[]): OfficialTee | null {
  const { rated } = played;
  if (!rated) return null;
  const close = tees.filter((tee) => suits(tee, played) && Math.abs(tee.rating - rated.rating) <= RATING_DRIFT);
  const isNamesake = (tee: OfficialTee): boolean => nameKey(tee.name) === nameKey(played.name);
  const sameHoles = close.filter(({ nine }) => nine === played.nine);
  const sameFigures = sameHoles.filter(
    ({ rating, slope }) => slope === rated.slope && toTenths(rating) === toTenths(rated.rating),
  );
  return onlyOne(sameFigures.filter(isNamesake)) ?? onlyOne(sameHoles.filter(isNamesake)) ?? onlyOne(sameFigures);
}
