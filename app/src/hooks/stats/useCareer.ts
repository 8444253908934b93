import { remembered } from '@parlark/rules/remembered';
import type { PlayedRound } from '@parlark/rules/round/played';
import { careerOf } from '@parlark/rules/stats/holes';
import type { Loadable } from '../../components/common/Loaded';
import { useFinishedRounds } from '../round/useRounds';

const sharedCareerOf = remembered(careerOf);

/** The rounds on this device that stats and trophies are made of, oldest first. */
export function useCareer(): Loadable<PlayedRound[]> {
  const { data: finished, ...loading } = useFinishedRounds();
  return { ...loading, data: finished && sharedCareerOf(finished) };
}
