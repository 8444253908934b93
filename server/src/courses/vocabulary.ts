import { isUnspaced, nearSpellings } from '@parlark/rules/course/words';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { courseWords } from './tables';

const MOST_GUESSES = 8;
/** A shorter word with two slips in it could be anything. */
const LONG_WORD = 7;
const LEAST_SIMILARITY = 0.4;

export async function learnWords(db: Database, terms: readonly string[]): Promise<void> {
  // Sorted, so that two writers take their locks in the same order.
  const words = [...new Set(terms)].filter((term) => term.length > 2 && !isUnspaced(term)).sort();
  await db.execute(sql`insert into ${courseWords} select unnest(${sql.param(words)}::text[]) on conflict do nothing`);
}

/** Words in the catalogue that a misspelt one may stand for. */
export async function guessWords(db: Database, typed: string): Promise<string[]> {
  const { word } = courseWords;
  // Seeing hundreds of spellings, the planner would scan the table; the subquery hides how many there are.
  const oneSlip = sql`${word} = any((select ${sql.param(nearSpellings(typed))}::text[])::text[])`;
  const lookAlike = sql`${word} % ${typed} and similarity(${word}, ${typed}) >= ${LEAST_SIMILARITY}`;

  for (const isClose of typed.length >= LONG_WORD ? [oneSlip, lookAlike] : [oneSlip]) {
    const rows = await db
      .select()
      .from(courseWords)
      .where(isClose)
      .orderBy(sql`${word} <-> ${typed}`)
      .limit(MOST_GUESSES);
    if (rows.length > 0) return rows.map((row) => row.word);
  }
  return [];
}
