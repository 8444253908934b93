import type { RoundView, ScoreView } from '@parlark/contract/roundShapes';
import { balancesOf } from '@parlark/rules/games/balances';
import { requireOwnCard, seenBy } from '@parlark/rules/round/access';
import { cardOf, fairwayOn, greenInRegulation } from '@parlark/rules/round/card';
import type { HoleScore, RoundRecord } from '@parlark/rules/round/types';
import type { RoundFigures } from '../handicap/workOut';

export function viewOfScore(score: HoleScore, par: number | null): ScoreView {
  return { ...score, fairway: fairwayOn(score, par), gir: greenInRegulation(score, par) };
}

/** A round as the API sends it to one of its members. */
export function viewOf(record: RoundRecord, userId: string, figures: readonly RoundFigures[] = []): RoundView {
  const own = requireOwnCard(record.players, userId);
  const { totals } = cardOf(record, own);
  const [, adjustedGross, differential] = figures.find((entry) => entry[0] === record.round.id) ?? [];
  const teeOf = new Map(record.players.map(({ id, tee }) => [id, tee]));
  return {
    ...seenBy(record, userId),
    round: {
      ...record.round,
      userId,
      teeId: own.teeId,
      status: own.status,
      holesPlayed: totals.holesPlayed,
      grossScore: totals.gross,
      adjustedGross: adjustedGross ?? own.totalOnly,
      differential: differential ?? null,
      postedExternal: own.official?.state === 'accepted',
    },
    scores: record.scores.map((score) =>
      viewOfScore(score, teeOf.get(score.playerId)?.holes[score.hole - 1]?.par ?? null),
    ),
    balances: balancesOf(record),
  };
}
