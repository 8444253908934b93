// Tells a file's new rounds from those that the golfer already has, however they got there.
import { nameKey } from '@parlark/rules/course/nameKey';
import type { User } from '@parlark/rules/golfer';
import { sum } from '@parlark/rules/numbers';
import type { PlayedRound } from '@parlark/rules/round/played';
import type { RoundRecord } from '@parlark/rules/round/types';
import { inArray } from 'drizzle-orm';
import { stableId } from '../courses/queries';
import type { Database } from '../database/connect';
import { deletedRounds } from '../rounds/tables';
import type { Place } from './places';

/** More rounds than this with one date and score are not golf, and are not compared. */
const MOST_ALIKE = 10;

/** A round with one card, and its place unless it is from our own export. */
export interface Arrival {
  record: RoundRecord;
  place?: Place;
  fileIndex: number;
}

interface Sorted {
  fresh: Arrival[];
  /** Brought in by an earlier import of the same rounds, and still unrated there. */
  unrated: Arrival[];
}

function scoreKey(
  date: string,
  totalOnly: number | null | undefined,
  holes: readonly { strokes: number | null }[],
): string {
  return `${date}/${totalOnly ?? sum(holes.map(({ strokes }) => strokes ?? 0))}`;
}

const scoreKeyOf = ({ round, players, scores }: RoundRecord): string =>
  scoreKey(round.date, players[0]?.totalOnly, scores);

/** Apps spell one course differently, so on the same day and score one shared word is enough. */
function isSameCourse(held: Pick<PlayedRound, 'courseName'>, { round }: RoundRecord): boolean {
  const words = nameKey(held.courseName).split(' ');
  return nameKey(round.courseName)
    .split(' ')
    .some((word) => words.includes(word));
}

/** Two equal rounds in one file were both played. In two files they are copies, and the first is kept. */
function dropCopies(arrivals: Arrival[]): Arrival[] {
  const keptByScore = new Map<string, { courseName: string; fileIndexes: Set<number> }[]>();
  return arrivals.filter(({ record, fileIndex }) => {
    const key = scoreKeyOf(record);
    const kept = keptByScore.get(key) ?? [];
    const original = kept.find((other) => !other.fileIndexes.has(fileIndex) && isSameCourse(other, record));
    if (original) {
      original.fileIndexes.add(fileIndex);
      return false;
    }
    const entry = { courseName: record.round.courseName, fileIndexes: new Set([fileIndex]) };
    keptByScore.set(key, [entry, ...kept.slice(0, MOST_ALIKE)]);
    return true;
  });
}

/** History is marked as posted, so that nothing invites sending it to an official record again. */
function adopt({ round, players, scores }: RoundRecord, id: string, startedAt: number, user: User): RoundRecord {
  const seat = { userId: user.id, name: user.displayName, isScorer: true, status: 'posted' as const, official: null };
  return {
    round: {
      ...round,
      id,
      ownerId: user.id,
      startedAt: new Date(startedAt).toISOString(),
      finishedAt: round.finishedAt ?? round.startedAt,
    },
    players: players.map((card) => ({ ...card, ...seat })),
    scores: scores.map((score) => ({
      ...score,
      stamps: Object.fromEntries(Object.keys(score.stamps).map((field) => [field, [0, '', 0]])),
    })),
    games: [],
  };
}

/** The same file always gives the same ids, so two imports at once cannot both add a round. */
async function withOwnIds(db: Database, arrivals: Arrival[], user: User): Promise<(Arrival & { formerId: string })[]> {
  const seen = new Map<string, number>();
  function occurrenceOf(key: string): number {
    seen.set(key, (seen.get(key) ?? -1) + 1);
    return seen.get(key) ?? 0;
  }
  let ids = arrivals.map(({ record, place }) => {
    const key = place ? `${scoreKeyOf(record)}/${nameKey(place.courseName)}` : record.round.id;
    return stableId('history', user.id, key, String(occurrenceOf(key)));
  });
  // A deleted round's id is never used again, but importing is a fair way to get the round back.
  for (;;) {
    const gone = new Set(
      (await db.select().from(deletedRounds).where(inArray(deletedRounds.id, ids))).map(({ id }) => id),
    );
    if (gone.size === 0) break;
    ids = ids.map((id) => (gone.has(id) ? stableId(id) : id));
  }
  return arrivals.map(({ record, ...arrival }, position) => {
    // Rounds with one start time are ordered by id, so they are set a millisecond apart to keep the file's order.
    const startedAt = Date.parse(record.round.startedAt) + occurrenceOf(record.round.startedAt);
    return { ...arrival, record: adopt(record, ids[position] ?? '', startedAt, user), formerId: record.round.id };
  });
}

export async function sortOut(
  db: Database,
  brought: Arrival[],
  played: readonly PlayedRound[],
  user: User,
): Promise<Sorted> {
  const arrivals = await withOwnIds(db, dropCopies(brought), user);
  const heldById = new Map(played.map((round) => [round.id, round]));
  const knownIds = new Set(arrivals.flatMap(({ record, formerId }) => [record.round.id, formerId]));
  const unclaimed = new Map<string, PlayedRound[]>();
  for (const held of played.filter(({ id }) => !knownIds.has(id))) {
    const key = scoreKey(held.date, held.totalOnly, held.holes);
    unclaimed.set(key, [held, ...(unclaimed.get(key) ?? []).slice(0, MOST_ALIKE)]);
  }

  const sorted: Sorted = { fresh: [], unrated: [] };
  for (const { formerId, ...arrival } of arrivals) {
    const held = heldById.get(arrival.record.round.id);
    if (held?.tee.rating === null) sorted.unrated.push(arrival);
    if (held || heldById.has(formerId)) continue;
    const alike = unclaimed.get(scoreKeyOf(arrival.record)) ?? [];
    const twin = alike.findIndex((other) => isSameCourse(other, arrival.record));
    if (twin >= 0) alike.splice(twin, 1);
    else sorted.fresh.push(arrival);
  }
  return sorted;
}
