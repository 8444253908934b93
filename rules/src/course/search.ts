// What a search matches and in what order. The server indexes the same terms that the phone scans offline.
import { metresBetween, type Point } from '../distance/point';
import type { Course } from './types';
import { isFiller, isUnspaced, nearSpellings, plainWords, shortForm, startsFiller, tellingWords } from './words';

/** About an hour's drive. */
const NEAR_METRES = 80_000;
const MOST_QUERY_TERMS = 12;

/** A run of unspaced script is found by each pair of neighbouring characters. */
function termsOfWord(word: string): string[] {
  return isUnspaced(word) ? [...word].map((_, at) => word.slice(at, at + 2)) : [word];
}

/** What a course is found by. Its first two words also count as one, as in "pinevalley". */
export function indexTerms(name: string, others: readonly (string | null | undefined)[]): string[] {
  const words = plainWords([name, ...others].join(' '));
  const joined = tellingWords(name).slice(0, 2).join('');
  const unspaced = plainWords(name).filter(isUnspaced).join('');
  return [...new Set([...words, ...words.map(shortForm), joined, unspaced].filter(Boolean).flatMap(termsOfWord))];
}

/** For each word of a query, the spellings of which one must begin a term of the course. */
export function queryTerms(query: string): string[][] {
  const words = plainWords(query);
  const telling = words.filter((word) => !isFiller(word));
  const terms = (telling.length > 0 ? telling : words).flatMap((word) =>
    isUnspaced(word) && word.length > 1 ? termsOfWord(word).slice(0, -1) : word,
  );
  return terms.slice(0, MOST_QUERY_TERMS).map((term) => [...new Set([term, shortForm(term)])]);
}

function coversAll(wanted: readonly string[][], terms: readonly string[]): boolean {
  return wanted.every((spellings) => spellings.some((start) => terms.some((term) => term.startsWith(start))));
}

/** For the few courses on a phone. Slips are allowed for only when nothing matches as typed. */
export function filterCourses(courses: readonly Course[], query: string): Course[] {
  const matching = (wanted: string[][]): Course[] =>
    courses.filter(({ name, city, region }) => coversAll(wanted, indexTerms(name, [city, region])));
  const asTyped = matching(queryTerms(query));
  if (asTyped.length > 0) return asTyped;
  const telling = queryTerms(query).filter(([term = ''], at) => at === 0 || !startsFiller(term));
  return matching(telling.map((spellings) => [...spellings, ...spellings.flatMap(nearSpellings)]));
}

function compareSortKeys(a: readonly number[], b: readonly number[]): number {
  for (const [index, value] of a.entries()) {
    if (value !== b[index]) return value - (b[index] ?? 0);
  }
  return 0;
}

/** Near courses come first; then a whole name beats part of a name, which beats a town; then the nearer wins. */
export function rankCourses(courses: readonly Course[], query: string, origin: Point | null): Course[] {
  const terms = queryTerms(query);
  const wholeName = tellingWords(query).join('');

  function getSortKey(course: Course): number[] {
    const metres = origin ? metresBetween(origin, course) : 0;
    if (terms.length === 0) return [metres];
    const isNear = origin !== null && metres <= NEAR_METRES;
    const nameWords = tellingWords(course.name);
    const isWholeName = nameWords.join('') === wholeName;
    // `nameWords` is a subset of `indexTerms`, and is tried first because it is already computed.
    const isNearOrInName = isNear || coversAll(terms, nameWords) || coversAll(terms, indexTerms(course.name, []));
    const completeness = Number(course.confirmed) * 3 + Number(course.hasGps) + Number(course.hasRatings);
    return [!isNear, !isWholeName, !isNearOrInName, metres, -completeness, course.name.length].map(Number);
  }

  return courses
    .map((course) => ({ course, sortKey: getSortKey(course) }))
    .sort((a, b) => compareSortKeys(a.sortKey, b.sortKey) || a.course.name.localeCompare(b.course.name))
    .map(({ course }) => course);
}
