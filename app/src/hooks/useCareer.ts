import type { PlayedRound } from '@parlark/rules/round/played';
import { careerOf } from '@parlark/rules/stats/holes';
import { useMemo } from 'react';
import type { Loadable } from '../components/common/Loaded';
import { useFinishedRounds } from './useRounds';

/** The rounds on this device that stats and trophies are made of, oldest first. */
export function useCareer(): Loadable<PlayedRound[]> {
  const { data: finished, ...loading } = useFinishedRounds();
  return { ...loading, data: useMemo(() => finished && careerOf(finished), [finished]) };
}
