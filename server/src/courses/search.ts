import { queryTerms, rankCourses } from '@parlark/rules/course/search';
import type { Course } from '@parlark/rules/course/types';
import { isFiller, startsFiller } from '@parlark/rules/course/words';
import type { Point } from '@parlark/rules/distance/point';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { courseColumns } from './queries';
import { courses, onSphere } from './tables';
import { guessWords } from './vocabulary';

const MOST_RESULTS = 25;
const MOST_RANKED = 40;
/** A word as common as "lake" is ranked among this many matches, plus those among the golfer's nearest courses. */
const MOST_MATCHES = 1000;
const NEIGHBOURHOOD = 200;

function chordTo({ lat, lng }: Point): SQL {
  return sql`${onSphere(sql`lat`, sql`lng`)} <-> ${onSphere(sql`${lat}::float8`, sql`${lng}::float8`)}`;
}

function withIds(db: Database, ids: SQL): Promise<Course[]> {
  return db
    .select(courseColumns)
    .from(courses)
    .where(and(sql`${courses.id} = any(array(${ids}))`, ne(courses.standing, 'removed')));
}

/** A word's first spelling, the one typed, may be unfinished, unless it is a "St" or "No" with more after it. */
function toTsQuery(wanted: readonly string[][]): string {
  // Terms hold only letters and digits, so they need no quoting.
  const everyWord = wanted
    .map(([typed = '', ...others], at) => [
      typed.length > 2 || at === wanted.length - 1 ? `${typed}:*` : typed,
      ...others,
    ])
    .map((spellings) => `(${spellings.join(' | ')})`)
    .join(' & ');
  return wanted.length === 2 ? `${everyWord} | ${wanted.map(([typed]) => typed).join('')}:*` : everyWord;
}

function matching(db: Database, wanted: readonly string[][], from: Point | null): Promise<Course[]> {
  const isMatch = sql`terms @@ ${toTsQuery(wanted)}::tsquery`;
  // Materialized, so that the limit cannot tempt the planner into scanning the table for a rare word.
  const best = sql`
    with matches as materialized (select id, name, lat, lng from ${courses} where ${isMatch}),
      capped as materialized (select * from matches limit ${MOST_MATCHES})
    (select id from capped order by length(name) limit ${from ? MOST_RESULTS : MOST_RANKED})`;
  if (!from) return withIds(db, best);
  return withIds(
    db,
    sql`${best}
    union all (select id from capped order by ${chordTo(from)} limit ${MOST_RESULTS})
    union all (
      select id from (select id, terms from ${courses} order by ${chordTo(from)} limit ${NEIGHBOURHOOD}) near
      where (select count(*) from capped) = ${MOST_MATCHES} and ${isMatch} limit ${MOST_RESULTS})`,
  );
}

/** Allows for slips, and leaves out a word that was going to be "course" or "club". */
async function forgiving(db: Database, wanted: readonly string[][]): Promise<string[][]> {
  const guessed = await Promise.all(
    wanted.map(async ([typed = '', ...others]) => [typed, ...others, ...(await guessWords(db, typed))]),
  );
  const telling = guessed.filter(
    ([typed = '', ...others], at) =>
      !(at === guessed.length - 1 && startsFiller(typed)) && (others.includes(typed) || !others.some(isFiller)),
  );
  return telling.length > 0 ? telling : guessed;
}

async function candidates(db: Database, query: string, from: Point | null): Promise<Course[]> {
  const wanted = queryTerms(query);
  if (wanted.length > 0) {
    const found = await matching(db, wanted, from);
    return found.length > 0 ? found : matching(db, await forgiving(db, wanted), from);
  }
  if (query !== '') return [];
  if (from) return withIds(db, sql`select id from ${courses} order by ${chordTo(from)} limit ${MOST_RANKED}`);
  return db.select(courseColumns).from(courses).where(eq(courses.standing, 'confirmed')).limit(MOST_RESULTS);
}

export async function searchCourses(db: Database, query: string, from: Point | null): Promise<Course[]> {
  return rankCourses(await candidates(db, query, from), query, from).slice(0, MOST_RESULTS);
}
