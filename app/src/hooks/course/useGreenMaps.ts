import type { Course } from '@parlark/rules/course/types';
import type { GreenMap } from '@parlark/rules/greens/types';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount } from '../../contexts/appContexts';
import { downloadGreenMaps, readGreenMaps } from '../../services/courses/greenMaps';
import { useIsPro } from '../useMe';

/** A course's green maps from the device, fetched first if it was downloaded before the golfer had Pro. */
export function useGreenMaps(course: Course | undefined): Loadable<GreenMap[]> {
  const account = useAccount();
  const isPro = useIsPro();

  async function load(of: Course): Promise<GreenMap[]> {
    const stored = await readGreenMaps(account, of.id);
    if (stored) return stored;
    await downloadGreenMaps(account, of);
    return (await readGreenMaps(account, of.id)) ?? [];
  }

  return useQuery({
    queryKey: ['green maps', course?.id],
    queryFn: isPro && course?.hasGreenMap ? () => load(course) : skipToken,
    // Otherwise every new hole would read them all again.
    staleTime: Infinity,
  });
}
