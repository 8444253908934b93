import { replayHandicap, type HandicapRecord } from '@parlark/rules/handicap/replay';
import { remembered } from '@parlark/rules/remembered';
import { useStore } from 'zustand';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount } from '../../contexts/appContexts';
import { useFinishedRounds } from '../round/useRounds';

/** Several screens read the record at once, and share one replay of each list of rounds. */
const recordOf = remembered(replayHandicap);

/** Worked out from the rounds on this device, so it is up to date with no signal. */
export function useHandicapRecord(): Loadable<HandicapRecord> {
  const { data: rounds, ...loading } = useFinishedRounds();
  // Part of a record gives a wrong estimate, so a new device shows none until it has had all of it.
  const hasCaughtUp = useStore(useAccount().syncState, (state) => state.hasCaughtUp);
  return { ...loading, data: rounds && hasCaughtUp ? recordOf(rounds) : undefined };
}
