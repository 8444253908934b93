// The statements that select search candidates. `rankCourses` orders them afterwards.
import type { Course } from '@parlark/rules/course/types';
import type { Point } from '@parlark/rules/distance/point';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { definePreparedQuery } from '../database/prepared';
import { courseColumns } from './queries';
import { courses, onSphere } from './tables';

export const MAX_RESULT_COUNT = 25;

// Limits are inlined, because a cached plan cannot see the value of a parameter.
const RESULT_LIMIT = sql.raw(`${MAX_RESULT_COUNT}`);
const CANDIDATE_LIMIT = sql.raw('40');
/** A term as common as "lake" is ranked among this many matches, plus those in the `NEIGHBOUR_LIMIT` nearest courses. */
const MATCH_LIMIT = sql.raw('1000');
const NEIGHBOUR_LIMIT = sql.raw('200');

// A parameter inside a subquery is evaluated once, not once per row.
const origin = sql`(select ${onSphere(sql`${sql.placeholder('lat')}::float8`, sql`${sql.placeholder('lng')}::float8`)})`;
const distanceToOrigin = sql`${onSphere(sql`lat`, sql`lng`)} <-> ${origin}`;
const tsQuery = sql`${sql.placeholder('tsQuery')}::text`;
const matchesQuery = sql`terms @@ (select ${tsQuery}::tsquery)`;
/** Uses `courses_by_prefix`. It treats every term as a prefix, so it selects a superset of `matchesQuery`. */
const matchesPrefixIndex = sql`term_prefixes(terms) @@ (select replace(${tsQuery}, ':*', '')::tsquery)`;

const selectMatches = (sortKeys: SQL): SQL =>
  sql`select id, ${sortKeys} from ${courses} where ${matchesPrefixIndex} and ${matchesQuery} limit ${MATCH_LIMIT}`;
const nameLength = sql`octet_length(name) as name_length`;

type CourseQuery = (db: Database, values: Partial<Point> & { tsQuery?: string }) => Promise<Course[]>;

function defineCourseQuery(statementName: string, selectIds: SQL): CourseQuery {
  const getQuery = definePreparedQuery((db) =>
    db
      .select(courseColumns)
      .from(courses)
      .where(and(sql`${courses.id} = any(array(${selectIds}))`, ne(courses.standing, 'removed')))
      .prepare(statementName),
  );
  return (db, values) => getQuery(db).execute(values);
}

export const selectNearestCourses = defineCourseQuery(
  'courses_nearest',
  sql`select id from ${courses} order by ${distanceToOrigin} limit ${CANDIDATE_LIMIT}`,
);

export const selectMatchingCourses = defineCourseQuery(
  'courses_matching',
  sql`select id from (${selectMatches(nameLength)}) matches order by name_length limit ${CANDIDATE_LIMIT}`,
);

export const selectMatchingCoursesNear = defineCourseQuery(
  'courses_matching_near',
  sql`with matches as (${selectMatches(sql`${nameLength}, ${distanceToOrigin} as distance`)})
    (select id from matches order by name_length limit ${RESULT_LIMIT})
    union all (select id from matches order by distance limit ${RESULT_LIMIT})
    union all (
      select id from (select id, terms from ${courses} order by ${distanceToOrigin} limit ${NEIGHBOUR_LIMIT}) neighbours
      where (select count(*) from matches) = ${MATCH_LIMIT} and ${matchesQuery} limit ${RESULT_LIMIT})`,
);

export function selectConfirmedCourses(db: Database): Promise<Course[]> {
  return db.select(courseColumns).from(courses).where(eq(courses.standing, 'confirmed')).limit(MAX_RESULT_COUNT);
}
