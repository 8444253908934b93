import type { Contact } from '@parlark/contract/friends';
import type { Loadable } from '../../components/common/Loaded';
import { useServer } from '../useServer';

/** The golfers who stand in one relation to this one. They are kept on the device, for a first tee with no signal. */
export function useContacts(relation: Contact['relation']): Loadable<Contact[]> {
  const { data, error, refetch } = useServer('GET /friends', {}, { keep: true });
  return { data: data?.golfers.filter((golfer) => golfer.relation === relation), error, refetch };
}
