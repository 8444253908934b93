// Turns a watch's edits into the writes that any device makes. Phone and server give them the same ids and stamps,
// so an edit that arrives by both merges with itself.
import type { CourseDetail } from '../course/types';
import type { User } from '../golfer';
import { LIMITS, isWithin } from '../limits';
import { invalidField } from '../refusal';
import { requireOwnCard } from '../round/access';
import { requestFor } from '../round/plan';
import { blankHoleCount } from '../round/progress';
import type { ScoreBatch } from '../round/scoring';
import type { NewRound } from '../round/start';
import type { Round, RoundRecord } from '../round/types';
import type { ShotBatch } from '../shots/types';
import type { WatchEdit, WatchRequest } from './types';

/** One write, and the edits that it stands for. */
export type WatchStep = { roundId: string; editIds: string[] } & (
  | { kind: 'start'; edit: WatchEdit<'start'> }
  | { kind: 'score'; batchFor: (playerId: string) => ScoreBatch }
  | { kind: 'shot'; batchIn: (round: Round) => ShotBatch }
  | { kind: 'finish' }
);

const isoOf = (at: number): string => new Date(at).toISOString();

/** Shots that took different routes can arrive out of turn, so their order comes from when they were marked. */
function placeOf({ at, seq }: WatchEdit, { startedAt }: Round): number | undefined {
  const place = Math.floor((at - Date.parse(startedAt)) / 1000) + seq;
  return isWithin(place, LIMITS.shotSeq) ? place : undefined;
}

function stepsInRound(deviceId: string, roundId: string, edits: readonly WatchEdit[]): WatchStep[] {
  const scores = edits.filter((edit) => edit.kind === 'score');
  const shots = edits.filter((edit) => edit.kind === 'shot');
  const starts = edits.filter((edit) => edit.kind === 'start');
  const covering = (some: readonly WatchEdit[]): Pick<WatchStep, 'roundId' | 'editIds'> => ({
    roundId,
    editIds: some.map(({ id }) => id),
  });
  const batchFor = (playerId: string): ScoreBatch => ({
    deviceId,
    scores: scores.map(({ hole, strokes, putts, at, seq }) => {
      return { playerId, hole, strokes, putts, editedAt: isoOf(at), seq };
    }),
  });
  const batchIn = (round: Round): ShotBatch => ({
    deviceId,
    shots: shots.map((edit) => {
      const { id, hole, start, club } = edit;
      return { id, hole, start, club, seq: placeOf(edit, round), editedAt: isoOf(edit.at), editSeq: edit.seq };
    }),
  });
  const steps: WatchStep[] = [
    ...starts.slice(0, 1).map((edit): WatchStep => ({ kind: 'start', edit, ...covering(starts) })),
    { kind: 'score', batchFor, ...covering(scores) },
    { kind: 'shot', batchIn, ...covering(shots) },
    { kind: 'finish', ...covering(edits.filter(({ kind }) => kind === 'finish')) },
  ];
  return steps.filter(({ editIds }) => editIds.length > 0);
}

/** At most four writes for each round, however long the watch was out of touch. */
export function stepsOf({ deviceId, edits }: WatchRequest): WatchStep[] {
  const byRound = new Map<string, WatchEdit[]>(edits.map(({ roundId }) => [roundId, []]));
  for (const edit of edits) byRound.get(edit.roundId)?.push(edit);
  return [...byRound].flatMap(([roundId, inRound]) => stepsInRound(deviceId, roundId, inRound));
}

/** With no official index the card's handicap is left unstated, and the server fills in the estimate. */
export function roundStartedBy(
  { id, roundId, at, teeId, holes, groundHoles }: WatchEdit<'start'>,
  course: CourseDetail,
  user: User,
  officialIndex: number | null,
): NewRound {
  const player = { id, userId: user.id, name: user.displayName, teeId, handicapIndex: null };
  const routing = { holes, groundHoles };
  const plan = { courseId: course.course.id, routing, firstHole: null, players: [player], games: [] };
  const request = requestFor(plan, course, { roundId, gender: user.gender, now: at });
  if (!request) throw invalidField('teeId', 'This course has no tee.');
  const handicapIndex = officialIndex ?? undefined;
  return { ...request, players: request.players.map((card) => ({ ...card, handicapIndex })) };
}

/** A watch shows no card but the golfer's, so it ends the round for the group only when theirs are full. */
export function finishesForAll(record: RoundRecord, userId: string): boolean {
  const own = requireOwnCard(record.players, userId);
  const others = record.players.filter((card) => card !== own && card.status === 'in_progress');
  return blankHoleCount(record, others) === 0;
}
