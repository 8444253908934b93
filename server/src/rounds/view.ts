import type { RoundView, ScoreView } from '@parlark/contract/roundShapes';
import { balancesOf } from '@parlark/rules/games/balances';
import { requireOwnCard, roundNotFound, seenBy } from '@parlark/rules/round/access';
import { cardOf, fairwayOn, greenInRegulation } from '@parlark/rules/round/card';
import type { HoleScore, RoundRecord } from '@parlark/rules/round/types';
import type { Database } from '../database/connect';
import { findRoundFigures, type RoundFigures } from '../handicap/queries';

export function viewOfScore(score: HoleScore, par: number | null): ScoreView {
  return { ...score, fairway: fairwayOn(score, par), gir: greenInRegulation(score, par) };
}

function viewOf(record: RoundRecord, userId: string, figures: RoundFigures | undefined): RoundView {
  const own = requireOwnCard(record.players, userId);
  const { totals } = cardOf(record, own);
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
      adjustedGross: figures?.adjustedGross ?? own.totalOnly,
      differential: figures?.differential ?? null,
      postedExternal: own.official?.state === 'accepted',
    },
    scores: record.scores.map((score) =>
      viewOfScore(score, teeOf.get(score.playerId)?.holes[score.hole - 1]?.par ?? null),
    ),
    balances: balancesOf(record),
  };
}

/** Rounds as the API sends them to one of their members. */
export async function viewsOfRounds(db: Database, records: RoundRecord[], userId: string): Promise<RoundView[]> {
  const anyFinished = records.some(({ players }) => requireOwnCard(players, userId).status !== 'in_progress');
  const figures = anyFinished ? await findRoundFigures(db, userId) : undefined;
  return records.map((record) => viewOf(record, userId, figures?.get(record.round.id)));
}

export async function viewOfRound(db: Database, record: RoundRecord | undefined, userId: string): Promise<RoundView> {
  const [view] = await viewsOfRounds(db, record ? [record] : [], userId);
  if (!view) throw roundNotFound();
  return view;
}
