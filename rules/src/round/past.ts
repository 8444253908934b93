// A round that is entered after it was played.
import type { TeeFigures } from '../course/types';
import { requireOwnCard } from './access';
import { finishRound } from './lifecycle';
import { playedRoundOf, type PlayedRound } from './played';
import { applyEdits } from './scoring';
import { startRound, type NewPlayer, type NewRound } from './start';
import type { Actor, Round, RoundRecord, ScoreChanges, ScoreEdit } from './types';

export interface PastOuting extends Pick<Round, 'date' | 'holes' | 'groundHoles'> {
  course: { id: string | null; name: string };
  teeId: string | null;
  /** Laid out by the card's rows, as `teeForCard` gives it. */
  tee: TeeFigures;
}

/** In the order of `holes`; null leaves a hole blank. */
export type HoleEntries = (ScoreChanges | null)[];

export interface PastCard extends Pick<NewPlayer, 'id' | 'userId' | 'handicapIndex'> {
  name: string;
  scores: HoleEntries;
}

interface PastEntry extends PastOuting, Pick<NewRound, 'id' | 'source' | 'startedAt' | 'adjustedGross'> {
  cards: PastCard[];
}

export function pastDateProblem(date: string, today: string): string | null {
  if (!/^\d{4}-\d\d-\d\d$/.test(date) || date < '1900') return 'Enter the date you played.';
  return date > today ? 'A round cannot be dated in the future.' : null;
}

export function requestForPast({ course, tee, cards, ...round }: PastEntry): NewRound {
  const players = cards.map(({ scores, ...player }) => ({ ...player, tee }));
  return { ...round, courseId: course.id, courseName: course.name, players };
}

export function editsForPast({ holes, cards }: PastEntry): Omit<ScoreEdit, 'stamp'>[] {
  return cards.flatMap(({ id, scores }) =>
    holes.flatMap((hole, position) => {
      const changes = scores[position];
      return changes ? { playerId: id, hole, changes } : [];
    }),
  );
}

export function recordOfPast(entry: PastEntry, actor: Actor): RoundRecord {
  const edits = editsForPast(entry).map((edit): ScoreEdit => ({ ...edit, stamp: [0, '', 0] }));
  return finishRound(applyEdits(startRound(requestForPast(entry), actor), edits, actor.userId), actor);
}

export function ownCardOfPast(entry: PastEntry, actor: Actor): PlayedRound {
  const record = recordOfPast(entry, actor);
  return playedRoundOf(record, requireOwnCard(record.players, actor.userId));
}
