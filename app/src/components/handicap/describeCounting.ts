import { SCORES_ON_RECORD, averagingFor } from '@parlark/rules/handicap/average';
import { formatDifferential } from '@parlark/rules/handicap/differential';
import { latestScores, type HandicapRecord } from '@parlark/rules/handicap/replay';
import type { Omission } from '@parlark/rules/handicap/working';
import { CARD_ROWS } from '@parlark/rules/round/types';

const OMISSIONS: Record<Omission, string> = {
  unrated: 'Its tee has no rating and slope. It still counts in your stats.',
  too_few_holes: 'A round needs 14 holes, or 7 of one nine.',
  gaps_without_handicap: 'Until you have an estimate, only a whole nine or eighteen counts.',
};

export function describeAveraging(scoreCount: number): string {
  const averaging = averagingFor(scoreCount);
  if (!averaging) return 'An estimate takes three rounds from rated tees. Two nines count as one round.';
  const { lowest, adjustment } = averaging;
  const of = scoreCount >= SCORES_ON_RECORD ? `last ${SCORES_ON_RECORD}` : scoreCount;
  const best = `The estimate ${lowest === 1 ? 'is the best' : `averages the best ${lowest}`} of your ${of} differentials`;
  return adjustment === 0 ? `${best}.` : `${best}, less ${(-adjustment).toFixed(1)} while you have so few.`;
}

function placeOnRecord(record: HandicapRecord, roundId: string): string {
  if (record.waitingNine?.round.id === roundId) return 'Waiting for another nine to pair with';
  const score = latestScores(record).find(({ roundIds }) => roundIds.includes(roundId));
  if (!score) return `Older than your last ${SCORES_ON_RECORD} scores`;
  const paired = score.parts.length > 1 ? `${formatDifferential(score.differential)} with its other nine. ` : '';
  if (record.estimate === null) return `${paired}Goes toward your first estimate`;
  return paired + (score.counted ? 'One of the scores in your estimate' : 'Not among the best that count');
}

/** A finished round's differential and its place in the estimate, or why it has none. */
export function describeCounting(record: HandicapRecord, roundId: string): { title: string; detail: string } {
  const working = record.rounds.get(roundId);
  if (typeof working !== 'object') {
    return {
      title: 'Not in your estimate',
      detail: working ? OMISSIONS[working] : 'It counts once you accept your card.',
    };
  }
  const name = working.rows.length === CARD_ROWS ? 'Differential' : 'Nine-hole differential';
  return { title: `${name} ${formatDifferential(working.exactDifferential)}`, detail: placeOnRecord(record, roundId) };
}
