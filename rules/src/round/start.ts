import type { Rating, TeeFigures } from '../course/types';
import { withLineUp } from '../games/lineUp';
import type { Game } from '../games/types';
import { courseHandicapOn } from '../handicap/strokes';
import { LIMITS } from '../limits';
import { span } from '../numbers';
import { invalidField } from '../refusal';
import { ratingFor, teeForCard, usualGroundHoles } from './layout';
import { finishRound } from './lifecycle';
import { CARD_ROWS, type Actor, type Player, type Round, type RoundRecord } from './types';

export interface NewPlayer {
  id: string;
  userId?: string | null;
  name?: string;
  teeId?: string | null;
  /** The card's copy of the tee as the phone had it; without one the course's tee is copied. */
  tee?: TeeFigures;
  handicapIndex?: number | null;
  courseHandicap?: number | null;
}

/** The body of `POST /rounds`. */
export interface NewRound extends Pick<Round, 'id' | 'courseId' | 'date' | 'source'> {
  courseName?: string;
  teeId: string | null;
  startedAt?: string;
  holes?: number[];
  groundHoles?: number[];
  adjustedGross?: number;
  players: NewPlayer[];
  games?: Game[];
}

/** What fills the gaps in a request. The app's own requests leave none. */
export interface Known {
  courseName?: string;
  tees?: ReadonlyMap<string, TeeFigures>;
  /** Those who may be given a card. */
  golfers?: ReadonlyMap<string, { name: string; handicapIndex: number | null }>;
}

type Rows = Pick<Round, 'holes' | 'groundHoles'>;

function cardTeeOf({ tee, teeId }: NewPlayer, { holes, groundHoles }: Rows, known: Known): TeeFigures {
  if (tee) {
    if (tee.holes.length === CARD_ROWS) return tee;
    if (tee.holes.length !== 9 && Math.max(...holes) > tee.holes.length) {
      throw invalidField('tee', 'The tee does not cover every hole of the round.');
    }
    return teeForCard(tee, usualGroundHoles(tee.holes.length));
  }
  const courseTee = known.tees?.get(teeId ?? '');
  if (!courseTee) throw invalidField('teeId', 'This course has no such tee.');
  if (Math.max(...groundHoles) > courseTee.holes.length) {
    throw invalidField('groundHoles', `This course has ${courseTee.holes.length} holes.`);
  }
  return teeForCard(courseTee, groundHoles);
}

/** A fresh card, made by `userId` for themselves or for someone else. */
export function newCard(entry: NewPlayer, rows: Rows, userId: string, known: Known = {}): Player {
  const golfer = known.golfers?.get(entry.userId ?? '');
  const name = golfer?.name ?? entry.name;
  if (name === undefined) {
    throw invalidField(
      'players',
      entry.userId ? 'One of these golfers cannot be found.' : 'Every player needs a name.',
    );
  }
  // The round may have been played offline, so a partner who has since left or blocked is kept as a guest.
  const golferId = known.golfers && !golfer ? null : (entry.userId ?? null);
  const tee = cardTeeOf(entry, rows, known);
  const isUnstated = entry.handicapIndex === undefined && entry.courseHandicap === undefined;
  const handicapIndex = (isUnstated ? golfer?.handicapIndex : entry.handicapIndex) ?? null;
  return {
    id: entry.id,
    userId: golferId,
    name,
    teeId: entry.teeId ?? null,
    tee,
    handicapIndex,
    courseHandicap:
      entry.courseHandicap ?? (handicapIndex === null ? null : courseHandicapOn(handicapIndex, tee, rows.holes)),
    isScorer: false,
    accepted: golferId === null || golferId === userId,
    status: 'in_progress',
    completedAt: null,
    totalOnly: null,
    note: '',
    official: null,
    shots: [],
  };
}

function requireSoundGroup(players: readonly NewPlayer[], userId: string): void {
  const userIds = players.flatMap((player) => player.userId ?? []);
  if (!userIds.includes(userId)) throw invalidField('players', 'You must be one of the players.');
  if (new Set(userIds).size < userIds.length || new Set(players.map(({ id }) => id)).size < players.length) {
    throw invalidField('players', 'A player is listed twice.');
  }
}

const FEWEST_STROKES_A_HOLE = 2;

/** Why an adjusted total cannot be right for this many holes, or null when it can. */
export function totalProblem(total: number, holeCount: number, rated: Rating | null): string | null {
  // Nobody beats a rating by a stroke a hole: such a total is a nine's, and would wreck the estimate.
  const least = Math.max(holeCount * FEWEST_STROKES_A_HOLE, Math.floor((rated?.rating ?? 0) - holeCount));
  const most = holeCount * LIMITS.strokes.max;
  const isPossible = Number.isInteger(total) && total >= least && total <= most;
  return isPossible ? null : `A total for ${holeCount} holes is a whole number from ${least} to ${most}.`;
}

export function startRound(request: NewRound, actor: Actor, known: Known = {}): RoundRecord {
  requireSoundGroup(request.players, actor.userId);
  const courseName = known.courseName ?? request.courseName;
  if (courseName === undefined) throw invalidField('courseId', 'There is no such course.');

  const holeCount = known.tees?.get(request.teeId ?? '')?.holes.length ?? CARD_ROWS;
  const round: Round = {
    id: request.id,
    ownerId: actor.userId,
    courseId: request.courseId,
    courseName,
    date: request.date,
    startedAt: request.startedAt ?? actor.at,
    finishedAt: null,
    source: request.source,
    holes: request.holes ?? span(1, Math.min(holeCount, CARD_ROWS)),
    groundHoles: request.groundHoles ?? usualGroundHoles(holeCount),
    revision: 0,
  };

  const totalOnly = request.adjustedGross ?? null;
  const players = request.players.map((entry) => {
    const card = newCard({ ...entry, teeId: entry.teeId ?? request.teeId }, round, actor.userId, known);
    if (card.userId !== actor.userId) return card;
    const problem = totalOnly !== null && totalProblem(totalOnly, round.holes.length, ratingFor(card.tee, round.holes));
    if (problem) throw invalidField('adjustedGross', problem);
    return { ...card, isScorer: true, totalOnly };
  });
  const games = (request.games ?? []).map((game) => withLineUp(game, players));
  const record: RoundRecord = { round, players, scores: [], games };
  return totalOnly === null ? record : finishRound(record, actor);
}
