// Printed cards in the five-file layout of github.com/lukhed/yardage-hub-data.
import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { teeIdentity } from '@parlark/rules/course/changes';
import { teeProblems } from '@parlark/rules/course/checks';
import type { TeeFigures, TeeHole } from '@parlark/rules/course/types';
import { toMetres } from '@parlark/rules/distance/units';
import type { Gender } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { span } from '@parlark/rules/numbers';
import type { CourseEntry, PrintedCard } from '../../sources';
import { readText } from '../files';
import { HOLE_NUMBERS, believableMetres, wholeWithin } from '../layout/tagValues';
import { tidy } from '../names';
import { BrokenFile, type Tally } from '../report';
import { LIST_COLUMNS, listingIn } from './courseList';
import { readTable, type Row } from './table';

const COLUMNS = {
  courses: [['id'], ...LIST_COLUMNS],
  holes: [['course_id'], ['number'], ['par']],
  tees: [['course_id'], ['tee_key']],
  tee_holes: [['course_id'], ['tee_key'], ['hole_number'], ['yards']],
  tee_ratings: [['course_id'], ['tee_key'], ['rating'], ['slope']],
};

/** A facility only groups the courses of one club. */
const NOT_COURSES = ['practice', 'disc', 'mini', 'facility'];

type TableName = keyof typeof COLUMNS;
type CardRows = Record<Exclude<TableName, 'courses'>, Row[]>;

const tableNameOf = (file: string): string => /^(\w+)\.csv(\.gz)?$/.exec(basename(file).toLowerCase())?.[1] ?? '';

/** The folder, when this file is one of a set. On its own, courses.csv is a plain list. */
export function cardFolderOf(file: string): string | undefined {
  const isOfSet = (name: string): boolean => Object.hasOwn(COLUMNS, tableNameOf(name));
  return isOfSet(file) && readdirSync(dirname(file)).filter(isOfSet).length > 1 ? join(dirname(file), '/') : undefined;
}

function readRows(folder: string, table: TableName): Row[] {
  const file = readdirSync(folder).find((name) => tableNameOf(name) === table);
  // A region with no tees has no files for them.
  const hasTees = readdirSync(folder).some((name) => tableNameOf(name).startsWith('tee_'));
  if (!file && (table === 'courses' || (table === 'tees' && hasTees))) throw new BrokenFile(`${table}.csv is missing.`);
  if (!file) return [];
  try {
    return readTable(readText(join(folder, file)), COLUMNS[table], file);
  } catch (error) {
    throw error instanceof BrokenFile ? new BrokenFile(`${file}: ${error.message}`) : error;
  }
}

function groupRows(rows: readonly Row[], column: string): Map<string | undefined, Row[]> {
  const groups = new Map<string | undefined, Row[]>();
  for (const row of rows) {
    const key = row.text(column)?.toLowerCase();
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

function genderIn(row: Row | undefined): Gender | null {
  const stated = row?.text('gender');
  if (stated === undefined) return null;
  if (/^[mfwl]/i.test(stated)) return /^m/i.test(stated) ? 'male' : 'female';
  throw new BrokenFile(`${row?.place}: gender is "${stated}", where M, F or a blank is expected.`);
}

/** A hole or two beyond a full nine, such as a 19th, is a spare. */
function countHoles({ holes, tee_holes }: CardRows, stated: number | undefined, tally: Tally): number {
  const numbers = [...holes, ...tee_holes].map((row) => wholeWithin(row.number('number', 'hole_number'), HOLE_NUMBERS));
  const last = Math.max(0, ...numbers.map(Number));
  const spare = last > 9 && last % 9 <= 2 && last !== stated ? last % 9 : 0;
  tally('spareHole', spare);
  return last === 0 ? (stated ?? 0) : Math.max(last - spare, Math.min(stated ?? 0, 18));
}

/** Women's par and stroke index are printed only where they differ from the men's. */
function holesFor(rows: CardRows, count: number, gender: Gender | null, lengths: readonly Row[] = []): TeeHole[] {
  const columns = (name: string): string[] => (gender === 'female' ? [`women_${name}`, name] : [name]);
  return span(1, count).map((number) => {
    const hole = rows.holes.find((row) => row.number('number') === number);
    const yards = lengths.find((row) => row.number('hole_number') === number)?.number('yards');
    return {
      par: wholeWithin(hole?.number(...columns('par')), LIMITS.par),
      strokeIndex: wholeWithin(hole?.number(...columns('handicap')), LIMITS.strokeIndex),
      metres: believableMetres(toMetres(yards ?? NaN, 'yards')),
    };
  });
}

function teesOf(rows: CardRows, count: number, tally: Tally): TeeFigures[] {
  const [lengths, ratings] = [groupRows(rows.tee_holes, 'tee_key'), groupRows(rows.tee_ratings, 'tee_key')];
  const tees = [...groupRows(rows.tees, 'tee_key')].flatMap(([key, [tee]]) =>
    // Earlier snapshots keep a tee's rating in its own row.
    (ratings.get(key) ?? [tee]).map((row): TeeFigures => {
      const gender = genderIn(row);
      const figures = {
        name: tidy(tee?.text('name', 'tee_key')?.slice(0, LIMITS.nameLength.max)) ?? 'Tee',
        gender,
        rating: row?.number('rating') ?? null,
        slope: row?.number('slope') ?? null,
        nines: [],
        holes: holesFor(rows, count, gender, lengths.get(key)),
      };
      const problems = teeProblems(figures);
      const isRated = figures.rating !== null && !problems.rating && !problems.slope && count <= 18;
      tally(isRated ? 'tees' : 'noRating');
      return isRated ? figures : { ...figures, rating: null, slope: null };
    }),
  );
  const lengthOf = ({ holes }: TeeFigures): number => holes.reduce((total, { metres }) => total + (metres ?? 0), 0);
  return [...new Map(tees.map((tee) => [teeIdentity(tee), tee])).values()].sort(
    (a, b) => lengthOf(b) - lengthOf(a) || Number(a.gender === 'female') - Number(b.gender === 'female'),
  );
}

export function* readCardFolder(folder: string, tally: Tally): Iterable<CourseEntry> {
  const courses = readRows(folder, 'courses');
  const [holes, tees, teeHoles, teeRatings] = (['holes', 'tees', 'tee_holes', 'tee_ratings'] as const).map((table) =>
    groupRows(readRows(folder, table), 'course_id'),
  );

  for (const course of courses) {
    const id = course.text('id')?.toLowerCase() ?? '';
    const isCourse = !NOT_COURSES.includes(course.text('kind')?.toLowerCase() ?? '');
    const listing = isCourse ? listingIn(course, 'card', tally) : tally('notACourse');
    if (!listing) continue;
    const rows: CardRows = {
      holes: holes?.get(id) ?? [],
      tees: tees?.get(id) ?? [],
      tee_holes: teeHoles?.get(id) ?? [],
      tee_ratings: teeRatings?.get(id) ?? [],
    };
    const count = countHoles(rows, listing.holes, tally);
    const card: PrintedCard = { holes: holesFor(rows, count, null), tees: count > 0 ? teesOf(rows, count, tally) : [] };
    yield { listing: { ...listing, holes: count || undefined }, card };
  }
}
