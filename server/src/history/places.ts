// Ties a file's course and tee names to the catalogue, where there is one clear match or the golfer has chosen.
import type { PlaceChoice } from '@parlark/contract/history';
import { isStrangersTee } from '@parlark/rules/course/detail';
import { nameKey } from '@parlark/rules/course/nameKey';
import type { CourseDetail, Rating, Tee } from '@parlark/rules/course/types';
import type { User } from '@parlark/rules/golfer';
import { onlyOne } from '@parlark/rules/onlyOne';
import { likelyTee } from '@parlark/rules/round/plan';
import type { PlayedRound } from '@parlark/rules/round/played';
import { findCourse } from '../courses/queries';
import { searchCourses } from '../courses/search';
import type { Database } from '../database/connect';
import type { CheckedRound } from './check';

const MOST_LOOK_UPS = 500;

export interface Place extends Pick<CheckedRound, 'courseName' | 'teeName'> {
  key: string;
  course: CourseDetail['course'] | null;
  tee: Tee | null;
  /** Gives pars and stroke indexes when the tee is unknown. */
  usualTee: Tee | null;
  /** Typed by the golfer. */
  rated: Rating | null;
}

export const placeKeyOf = ({ courseName, teeName }: CheckedRound): string => JSON.stringify([courseName, teeName]);

function teeNamed(name: string | null, tees: Tee[], { gender }: User): Tee | null {
  const keyOf = (text: string): string => nameKey(text.replace(/\btees?\b/i, ''));
  const suitable = tees.filter((tee) => (tee.gender ?? gender) === gender && !isStrangersTee(tee));
  return name === null ? null : onlyOne(suitable.filter((tee) => keyOf(tee.name) === keyOf(name)));
}

export async function findPlaces(
  db: Database,
  rounds: CheckedRound[],
  { user, played, choices }: { user: User; played: readonly PlayedRound[]; choices: PlaceChoice[] },
): Promise<Map<string, Place>> {
  const familiar = new Set([user.homeCourseId, ...played.map(({ courseId }) => courseId)]);
  const choiceFor = new Map(choices.map((choice) => [choice.key, choice]));
  const found = new Map<string, Pick<CourseDetail, 'course' | 'tees'> | null>();

  async function idOfNamesake(name: string): Promise<string | undefined> {
    const namesakes = (await searchCourses(db, name, null)).filter((course) => nameKey(course.name) === nameKey(name));
    return (onlyOne(namesakes.filter(({ id }) => familiar.has(id))) ?? onlyOne(namesakes))?.id;
  }

  async function lookUp(name: string, chosenId?: string): Promise<Pick<CourseDetail, 'course' | 'tees'> | null> {
    if (!found.has(chosenId ?? name) && found.size < MOST_LOOK_UPS) {
      const courseId = chosenId ?? (await idOfNamesake(name));
      const detail = courseId === undefined ? null : await findCourse(db, courseId, user.id);
      found.set(chosenId ?? name, detail && { course: detail.course, tees: detail.tees });
    }
    return found.get(chosenId ?? name) ?? null;
  }

  const places = new Map<string, Place>();
  for (const [key, { courseName, teeName }] of new Map(rounds.map((round) => [placeKeyOf(round), round]))) {
    const { courseId, teeId, rated = null } = choiceFor.get(key) ?? {};
    const { course = null, tees = [] } = (courseId === null ? null : await lookUp(courseName, courseId)) ?? {};
    // At a club with more than two nines, a file does not say which were played.
    const plainTees = tees.filter(({ holes }) => holes.length <= 18);
    const tee = tees.find(({ id }) => id === teeId) ?? teeNamed(teeName, plainTees, user);
    const usualTee = likelyTee(plainTees, user.gender) ?? null;
    places.set(key, { key, courseName, teeName, course, tee, usualTee, rated });
  }
  return places;
}
