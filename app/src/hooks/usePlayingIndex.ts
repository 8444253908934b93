import { LIMITS } from '@parlark/rules/limits';
import { useHandicapRecord } from './useHandicapRecord';
import { useActiveLink } from './useOfficialLink';

/** The handicap that a golfer starts a round with: their official index while linked, otherwise the estimate. */
export function usePlayingIndex(): number | null {
  const estimate = useHandicapRecord().data?.estimate ?? null;
  const index = useActiveLink()?.index ?? estimate;
  // A mistyped total can put the estimate below what a card may carry, which must not stop a round from being saved.
  return index === null ? null : Math.max(LIMITS.handicapIndex.min, index);
}
