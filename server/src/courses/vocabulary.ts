import { isUnspaced, nearSpellings } from '@parlark/rules/course/words';
import { sql, type SQL } from 'drizzle-orm';
import { isAmongPlaceholder } from '../database/conditions';
import type { Database } from '../database/connect';
import { definePreparedQuery } from '../database/prepared';
import { courseWords } from './tables';

const MAX_GUESS_COUNT = 8;
/** A shorter word with two typos is similar to too many others. */
const MIN_TRIGRAM_WORD_LENGTH = 7;
const MIN_SIMILARITY = 0.4;

export async function learnWords(db: Database, terms: readonly string[]): Promise<void> {
  // Sorted, so that two writers take their locks in the same order.
  const words = [...new Set(terms)].filter((term) => term.length > 2 && !isUnspaced(term)).sort();
  await db.execute(sql`insert into ${courseWords} select unnest(${sql.param(words)}::text[]) on conflict do nothing`);
}

const { word } = courseWords;
const typedWord = sql.placeholder('typed');

type WordQuery = (db: Database, values: { typed: string; spellings?: string[] }) => Promise<string[]>;

function defineWordQuery(statementName: string, condition: SQL): WordQuery {
  const getQuery = definePreparedQuery((db) =>
    db
      .select()
      .from(courseWords)
      .where(condition)
      .orderBy(sql`${word} <-> ${typedWord}`)
      .limit(MAX_GUESS_COUNT)
      .prepare(statementName),
  );
  return async (db, values) => (await getQuery(db).execute(values)).map((row) => row.word);
}

const selectKnownSpellings = defineWordQuery('course_words_by_spelling', isAmongPlaceholder(word, 'spellings'));

const selectSimilarWords = defineWordQuery(
  'course_words_by_similarity',
  sql`${word} % ${typedWord} and similarity(${word}, ${typedWord}) >= ${MIN_SIMILARITY}`,
);

/** Catalogue words at edit distance 1 from `typed` or, when there are none, with similar trigrams. */
export async function guessWords(db: Database, typed: string): Promise<string[]> {
  const knownSpellings = await selectKnownSpellings(db, { typed, spellings: nearSpellings(typed) });
  if (knownSpellings.length > 0 || typed.length < MIN_TRIGRAM_WORD_LENGTH) return knownSpellings;
  return selectSimilarWords(db, { typed });
}
