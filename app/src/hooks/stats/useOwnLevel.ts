import type { PlayedRound } from '@parlark/rules/round/played';
import { handicapScoringLike, publishedBand } from '@parlark/rules/stats/benchmarks';
import { usePlayingIndex } from '../handicap/usePlayingIndex';

/** The published handicap nearest the golfer's own, or to how these rounds score while they have none. */
export function useOwnLevel(rounds: readonly PlayedRound[]): number {
  return Math.round(publishedBand('scoringAverage', usePlayingIndex() ?? handicapScoringLike(rounds) ?? 0));
}

export function golferOff(handicap: number): string {
  return handicap === 0 ? 'a scratch golfer' : `a typical ${handicap} handicap`;
}
