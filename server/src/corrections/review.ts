// What the operator reads before approving or reverting a golfer's entry.
import { teeIdentity } from '@parlark/rules/course/changes';
import { describeChange, placeOf } from '@parlark/rules/course/labels';
import type { CourseChange, CourseDetail, TeeFigures } from '@parlark/rules/course/types';
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { and, between, desc, eq, inArray, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import { findCourse } from '../courses/queries';
import { courses } from '../courses/tables';
import type { Database } from '../database/connect';
import { OperatorError } from '../operatorError';
import { corrections, type Correction } from './tables';

interface Entry {
  correction: Correction;
  courseName: string;
  email: string | null;
}

const MOST_LISTED = 200;

/** Golfers' text must not reach a terminal as control codes. */
const printable = (text: string): string => text.replace(/[\p{Cc}\p{Cf}]/gu, ' ');

function findEntries(db: Database, which: SQL | undefined): Promise<Entry[]> {
  return db
    .select({ correction: corrections, courseName: courses.name, email: users.email })
    .from(corrections)
    .innerJoin(courses, eq(courses.id, corrections.courseId))
    .leftJoin(users, eq(users.id, corrections.userId))
    .where(which)
    .orderBy(desc(corrections.changedAt))
    .limit(MOST_LISTED);
}

/** The start of an id is enough, if no other entry shares it. */
export async function findEntry(db: Database, given: string): Promise<Entry> {
  const digits = given.replaceAll('-', '');
  const startsSo = between(corrections.id, digits.padEnd(32, '0'), digits.padEnd(32, 'f'));
  const found = /^[\da-f]{4,32}$/i.test(digits) ? await findEntries(db, startsSo) : [];
  if (found.length > 1) {
    throw new OperatorError(`${given} could be any of:\n${found.map(({ correction }) => correction.id).join('\n')}`);
  }
  if (!found[0]) throw new OperatorError(`There is no entry ${given}.`);
  return found[0];
}

export function summarise({ correction: { id, status, changedAt, change }, courseName, email }: Entry): string {
  const what = `${courseName}: ${describeChange(change)}, by ${email ?? 'a deleted account'}`;
  return printable(`${id.slice(0, 8)}  ${changedAt.slice(0, 10)}  ${status.padEnd(8)}  ${what}`);
}

/** Latest first, on one course or on all. */
export async function listEntries(db: Database, statuses: Correction['status'][], courseId?: string): Promise<string> {
  const onCourse = courseId === undefined ? undefined : eq(corrections.courseId, courseId);
  const entries = await findEntries(
    db,
    and(inArray(corrections.status, statuses), eq(corrections.isPicked, false), onCourse),
  );
  const more =
    entries.length === MOST_LISTED ? [`These are the latest ${MOST_LISTED}. Give a course's id for its own.`] : [];
  return [...entries.map(summarise), ...more].join('\n') || 'There are none.';
}

function teeLines({ rating, slope, nines, holes }: TeeFigures): string[] {
  const row = (label: string, figures: (number | null)[]): string =>
    `  ${label.padEnd(7)}${figures.map((figure) => `${figure === null ? '-' : Math.round(figure)}`.padStart(4)).join('')}`;
  const byNine = nines.flatMap((nine, at) => (nine ? `; nine ${at + 1}: ${nine.rating}/${nine.slope}` : []));
  return [
    `  Rating ${rating ?? '-'}, slope ${slope ?? '-'}${byNine.join('')}`,
    row(
      'Hole',
      holes.map((_, at) => at + 1),
    ),
    row(
      'Par',
      holes.map(({ par }) => par),
    ),
    row(
      'Index',
      holes.map(({ strokeIndex }) => strokeIndex),
    ),
    row(
      'Metres',
      holes.map(({ metres }) => metres),
    ),
  ];
}

const mapLink = ({ lat, lng }: Point): string => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=18`;

function detailLines(change: CourseChange, now: CourseDetail | null): string[] {
  switch (change.kind) {
    case 'course':
      return now ? [placeOf(now.course), mapLink(now.course)] : [];
    case 'tee': {
      const current = now?.tees.find(
        (tee) => tee.id === change.teeId || teeIdentity(tee) === teeIdentity(change.figures),
      );
      return [
        'Entered:',
        ...teeLines(change.figures),
        ...(current ? [`Now, as ${current.name}:`, ...teeLines(current)] : []),
      ];
    }
    case 'green': {
      const current = now?.holes[change.hole - 1]?.greenCentre;
      const moved = current && Math.round(metresBetween(current, change.centre));
      return [mapLink(change.centre), current ? `${moved} m from the green as it is now.` : 'It has no green now.'];
    }
    case 'numbers':
      return change.holes.toSorted((a, b) => a.number - b.number).map(({ number, key }) => `  ${number}: ${key}`);
  }
}

/** An entry in full, beside what holds for everyone now. */
export async function showEntry(db: Database, entry: Entry): Promise<string> {
  const { courseId, change } = entry.correction;
  const lines = detailLines(change, await findCourse(db, courseId, null));
  return [summarise(entry), `Course ${courseId}`, ...lines.filter(Boolean).map(printable)].join('\n');
}
