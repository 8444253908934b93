import type { shotRoutes } from '@parlark/contract/shots';
import { requireOwnCard } from '@parlark/rules/round/access';
import { applyShotEdits } from '@parlark/rules/shots/merge';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { actorOf, changeAndView } from '../rounds/routes';
import { requirePro } from '../subscriptions/requirePro';

export function shotHandlers({ db }: Context): Handlers<typeof shotRoutes> {
  return {
    'PUT /rounds/:id/shots': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, (record) => {
        requireOwnCard(record.players, caller.user.id);
        // A golfer whose Pro has lapsed can still delete what they tracked.
        const onlyDeletes = body.shots.every(({ deleted, start }) => deleted && !start);
        if (!onlyDeletes) requirePro(caller.user, 'shots', record.round.startedAt);
        return applyShotEdits(record, body, actorOf(caller));
      }),
  };
}
