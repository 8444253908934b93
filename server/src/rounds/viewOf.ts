import type { RoundView, ScoreView } from '@parlark/contract/roundShapes';
import { balancesOf } from '@parlark/rules/games/balances';
import { requireOwnCard, seenBy } from '@parlark/rules/round/access';
import { cardOf, fairwayOn, greenInRegulation } from '@parlark/rules/round/card';
import type { HoleScore, RoundRecord } from '@parlark/rules/round/types';
import type { RoundFigures } from '../handicap/workOut';

export function viewOfScore(score: HoleScore, par: number | null): ScoreView {
  // Spelt out, because a spread that adds a field is many times slower, and an export makes tens of thousands.
  const { playerId, hole, strokes, pickedUp, putts, penalties, sand, stamps } = score;
  const [fairway, gir] = [fairwayOn(score, par), greenInRegulation(score, par)];
  return { playerId, hole, strokes, pickedUp, putts, fairway, penalties, sand, stamps, gir };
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
