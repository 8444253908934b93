import { playedShots } from '../shots/played';
import type { Shot } from '../shots/types';
import { findOwnCard } from './access';
import { cardOf, type Card, type CardHole, type Totals } from './card';
import type { Player, Round, RoundRecord } from './types';

/** One golfer's own card in one round: what the handicap, stats and trophies are worked out from. */
export interface PlayedRound
  extends
    Pick<Round, 'id' | 'courseId' | 'courseName' | 'date' | 'startedAt' | 'source'>,
    Pick<Player, 'teeId' | 'tee' | 'courseHandicap' | 'status' | 'accepted' | 'totalOnly' | 'official'> {
  playerId: string;
  /** Rows of the card in the order they were played. */
  playOrder: number[];
  holes: CardHole[];
  totals: Totals;
  shots: Shot[];
}

/** A played round with the group's results: what a list shows without opening the whole record. */
export interface RoundDigest extends PlayedRound {
  revision: number;
  note: string;
  group: (Pick<Player, 'id' | 'userId' | 'name' | 'teeId' | 'handicapIndex'> & Pick<Card, 'totals' | 'isFinished'>)[];
}

export function playedRoundOf(record: Pick<RoundRecord, 'round' | 'scores'>, player: Player): PlayedRound {
  const { id, courseId, courseName, date, startedAt, source, holes: playOrder } = record.round;
  const { id: playerId, teeId, tee, courseHandicap, status, accepted, totalOnly, official } = player;
  const { holes, totals } = cardOf(record, player);
  return {
    id,
    courseId,
    courseName,
    date,
    startedAt,
    source,
    playOrder,
    playerId,
    teeId,
    tee,
    courseHandicap,
    status,
    accepted,
    totalOnly,
    official,
    shots: playedShots(player.shots),
    holes,
    totals,
  };
}

/** Null when the golfer has no card in the round. */
export function digestOf(record: RoundRecord, userId: string): RoundDigest | null {
  const own = findOwnCard(record.players, userId);
  if (!own) return null;
  const group = record.players.map((player) => {
    const { id, userId: golferId, name, teeId, handicapIndex } = player;
    const { totals, isFinished } = cardOf(record, player);
    return { id, userId: golferId, name, teeId, handicapIndex, totals, isFinished };
  });
  return { ...playedRoundOf(record, own), revision: record.round.revision, note: own.note, group };
}

/** A completed card counts toward stats and the estimate, posted or not, if its golfer made or accepted it. */
export function countsOnRecord({ status, accepted }: Pick<PlayedRound, 'status' | 'accepted'>): boolean {
  return accepted && (status === 'completed' || status === 'posted');
}

type Dated = Pick<PlayedRound, 'id' | 'date' | 'startedAt'>;

/** Orders rounds by the date played, then start time, then id. */
export function oldestFirst(a: Dated, b: Dated): number {
  for (const key of ['date', 'startedAt', 'id'] as const) {
    if (a[key] !== b[key]) return a[key] < b[key] ? -1 : 1;
  }
  return 0;
}
