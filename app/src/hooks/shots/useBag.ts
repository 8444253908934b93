import { remembered } from '@parlark/rules/remembered';
import { withTrackedDistances } from '@parlark/rules/shots/advice';
import { clubsInBag, type BagClub } from '@parlark/rules/shots/clubs';
import { clubTable, type ClubLine } from '@parlark/rules/shots/clubTable';
import { useMemo } from 'react';
import type { Loadable } from '../../components/common/Loaded';
import { useCareer } from '../stats/useCareer';
import { useMe } from '../useMe';

const sharedClubTable = remembered(clubTable);

export function useClubTable(): Loadable<ClubLine[]> {
  const { data: career, ...loading } = useCareer();
  return { ...loading, data: career && sharedClubTable(career) };
}

/** The golfer's clubs, each with how far it is known to go. */
export function useBag(): BagClub[] {
  const [{ bag }, { data: table }] = [useMe(), useClubTable()];
  return useMemo(() => withTrackedDistances(clubsInBag(bag), table ?? []), [bag, table]);
}
