import type { RouteReply } from '@parlark/contract/routes';
import type { HandicapLink } from '@parlark/rules/official/types';
import type { Loadable } from '../../components/common/Loaded';
import { useServer } from '../useServer';

export function useOfficialLink(): Loadable<RouteReply<'GET /official/link'>> {
  return useServer('GET /official/link', {}, { keep: true });
}

export function useActiveLink(): HandicapLink | null {
  const link = useOfficialLink().data?.link;
  return link?.status === 'linked' ? link : null;
}
