import type { Golfer } from '@parlark/contract/friends';
import type { RouteName } from '@parlark/contract/routes';
import { askToConfirm } from '../../components/common/feedback';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../useAction';

type PairRoute = RouteName & `${string} /${'friends' | 'blocks'}/:id${string}`;

type Friendship = Record<'request' | 'accept' | 'decline' | 'remove' | 'block' | 'unblock', () => void> & {
  isBusy: boolean;
};

export function useFriendship({ id, name }: Pick<Golfer, 'id' | 'name'>): Friendship {
  const { api } = useAccount();
  const { mutate, isPending } = useAction((route: PairRoute) => api(route, { params: { id } }), {
    refreshes: ['GET /friends', 'GET /golfers', 'GET /golfers/:id', 'GET /threads', 'GET /threads/:id/messages'],
  });

  async function afterAsking(route: PairRoute, verb: string, message: string): Promise<void> {
    if (await askToConfirm({ title: `${verb} ${name}?`, message, confirmLabel: verb, danger: true })) mutate(route);
  }

  return {
    isBusy: isPending,
    request: () => mutate('POST /friends/:id/request'),
    accept: () => mutate('POST /friends/:id/accept'),
    decline: () => mutate('DELETE /friends/:id'),
    unblock: () => mutate('DELETE /blocks/:id'),
    remove: () =>
      void afterAsking(
        'DELETE /friends/:id',
        'Remove',
        'You will no longer see each other’s handicaps, or chat one to one.',
      ),
    block: () =>
      void afterAsking(
        'PUT /blocks/:id',
        'Block',
        'They will not be able to find, message or invite you, and leave any round of yours that is under way.',
      ),
  };
}
