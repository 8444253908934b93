import { queryTerms, rankCourses } from '@parlark/rules/course/search';
import type { Course } from '@parlark/rules/course/types';
import { isFiller, startsFiller } from '@parlark/rules/course/words';
import type { Point } from '@parlark/rules/distance/point';
import type { Database } from '../database/connect';
import {
  MAX_RESULT_COUNT,
  selectConfirmedCourses,
  selectMatchingCourses,
  selectMatchingCoursesNear,
  selectNearestCourses,
} from './searchQueries';
import { guessWords } from './vocabulary';

/** For each word of a query: the word as typed, then its alternative spellings. */
type QueryTerms = readonly string[][];

/** The typed spelling is matched as a prefix, unless it is as short as "St" or "No" and another word follows it. */
function toTsQuery(terms: QueryTerms): string {
  // Terms hold only letters and digits, so they need no quoting.
  const everyWord = terms
    .map(([typed = '', ...alternatives], index) => [
      typed.length > 2 || index === terms.length - 1 ? `${typed}:*` : typed,
      ...alternatives,
    ])
    .map((spellings) => `(${spellings.join(' | ')})`)
    .join(' & ');
  return terms.length === 2 ? `${everyWord} | ${terms.map(([typed]) => typed).join('')}:*` : everyWord;
}

function findMatches(db: Database, terms: QueryTerms, origin: Point | null): Promise<Course[]> {
  const tsQuery = toTsQuery(terms);
  return origin ? selectMatchingCoursesNear(db, { tsQuery, ...origin }) : selectMatchingCourses(db, { tsQuery });
}

/** Adds spelling corrections to `terms`, and drops an unfinished or misspelt stop word such as "course" or "club". */
async function addCorrections(db: Database, terms: QueryTerms): Promise<QueryTerms> {
  const corrected = await Promise.all(
    terms.map(async ([typed = '', ...alternatives]) => [typed, ...alternatives, ...(await guessWords(db, typed))]),
  );
  const significant = corrected.filter(([typed = '', ...alternatives], index) => {
    const isUnfinishedStopWord = index === corrected.length - 1 && startsFiller(typed);
    const isMisspeltStopWord = !alternatives.includes(typed) && alternatives.some(isFiller);
    return !isUnfinishedStopWord && !isMisspeltStopWord;
  });
  return significant.length > 0 ? significant : corrected;
}

async function findCandidates(db: Database, query: string, origin: Point | null): Promise<Course[]> {
  if (query === '') return origin ? selectNearestCourses(db, origin) : selectConfirmedCourses(db);
  const terms = queryTerms(query);
  if (terms.length === 0) return [];
  const matches = await findMatches(db, terms, origin);
  return matches.length > 0 ? matches : findMatches(db, await addCorrections(db, terms), origin);
}

export async function searchCourses(db: Database, query: string, origin: Point | null): Promise<Course[]> {
  return rankCourses(await findCandidates(db, query, origin), query, origin).slice(0, MAX_RESULT_COUNT);
}
