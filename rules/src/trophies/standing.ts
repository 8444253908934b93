import type { PlayedRound } from '../round/played';
import { TROPHIES, TROPHY_CODES, type Challenge, type TrophyCode } from './catalogue';

export interface TrophyStanding {
  code: TrophyCode;
  /** The round that earned it, and that round's date; null while it is locked. */
  roundId: string | null;
  earnedAt: string | null;
  /** The figure that earned it, or the nearest so far; null when no round could have. */
  best: number | null;
  goal: number;
  /** From 0 to 1. */
  progress: number;
}

/** Progress toward a low score starts from this much above it. */
const LOW_SCORE_RUN_UP = 1.25;

/** Takes each round in turn, and answers with where the challenge then stands. */
function follow(challenge: Challenge): (round: PlayedRound, best: number | null) => number | null {
  if (challenge.kind === 'different') {
    const seen = new Set<string>();
    return (round) => seen.add(challenge.keyOf(round)).size;
  }
  const combine = { career: (a: number, b: number) => a + b, most: Math.max, lowest: Math.min }[challenge.kind];
  return (round, best) => {
    const figure = challenge.feat(round);
    return figure === null || best === null ? (figure ?? best) : combine(best, figure);
  };
}

function standingOf(code: TrophyCode, career: readonly PlayedRound[]): TrophyStanding {
  const { challenge } = TROPHIES[code];
  const { goal, kind } = challenge;
  const after = follow(challenge);
  let best: number | null = null;
  for (const round of career) {
    best = after(round, best);
    if (best !== null && (kind === 'lowest' ? best <= goal : best >= goal))
      return { code, roundId: round.id, earnedAt: round.date, best, goal, progress: 1 };
  }
  const share = (best ?? 0) / goal;
  const progress = kind === 'lowest' && best !== null ? (LOW_SCORE_RUN_UP - share) / (LOW_SCORE_RUN_UP - 1) : share;
  return { code, roundId: null, earnedAt: null, best, goal, progress: Math.max(0, progress) };
}

/** Worked out afresh from the rounds as they now stand, so trophies follow every edit and deletion. */
export function trophyRoom(career: readonly PlayedRound[]): TrophyStanding[] {
  return TROPHY_CODES.map((code) => standingOf(code, career));
}
