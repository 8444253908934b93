import { roundNotFound } from '@parlark/rules/round/access';
import { countsOnRecord, type RoundDigest } from '@parlark/rules/round/played';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount } from '../../contexts/appContexts';

/** A whole round as it stands on this device, unsent changes included. */
export function useRound(roundId: string): Loadable<RoundRecord> {
  const { rounds } = useAccount();
  const data = useStore(rounds.state, ({ records }) => records[roundId]);
  const { error, isSuccess, refetch } = useQuery({
    queryKey: ['open round', roundId],
    queryFn: async () => (await rounds.open(roundId)).round.id,
    enabled: data === undefined,
    gcTime: 0,
  });
  return { data, error: isSuccess && !data ? roundNotFound() : error, refetch };
}

/** Rounds under way, newest first. */
export function useRoundsInPlay(): RoundDigest[] {
  return useStore(useAccount().rounds.state, ({ inPlay }) => inPlay);
}

/** Finished rounds, newest first. There is no data, as opposed to an empty list, until the device knows there are none. */
export function useFinishedRounds(): Loadable<RoundDigest[]> {
  const account = useAccount();
  const finished = useStore(account.rounds.state, (state) => state.finished);
  const hasCaughtUp = useStore(account.syncState, (state) => state.hasCaughtUp);
  const error = useStore(account.syncState, (state) => (state.hasCaughtUp || state.isSyncing ? null : state.error));
  return { data: hasCaughtUp || finished.length > 0 ? finished : undefined, error, refetch: () => account.sync() };
}

/** The rounds that count toward the estimate, stats and trophies, newest first. */
export function useRecordedRounds(): Loadable<RoundDigest[]> {
  const { data: finished, ...loading } = useFinishedRounds();
  return { ...loading, data: useMemo(() => finished?.filter(countsOnRecord), [finished]) };
}
