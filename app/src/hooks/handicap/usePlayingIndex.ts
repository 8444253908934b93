import { useHandicapRecord } from './useHandicapRecord';
import { useActiveLink } from './useOfficialLink';

/** The handicap that a golfer starts a round with: their official index while linked, otherwise the estimate. */
export function usePlayingIndex(): number | null {
  const estimate = useHandicapRecord().data?.estimate ?? null;
  return useActiveLink()?.index ?? estimate;
}
