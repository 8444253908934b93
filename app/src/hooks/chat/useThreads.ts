import type { Thread } from '@parlark/contract/chat';
import type { Loadable } from '../../components/common/Loaded';
import { useServer } from '../useServer';

/** The golfer's chats. They are kept on the device, so one can be answered with no signal. */
export function useThreads(): Loadable<Thread[]> {
  const { data, error, refetch } = useServer('GET /threads', {}, { keep: true });
  return { data: data?.threads, error, refetch };
}
