import type { handicapRoutes } from '@parlark/contract/handicap';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { findActiveLink, viewOfLink } from '../official/queries';
import { findHandicap } from './queries';

export function handicapHandlers({ db }: Context): Handlers<typeof handicapRoutes> {
  return {
    async 'GET /handicap'({ caller: { user } }) {
      const [{ trend, ...summary }, link] = await Promise.all([
        findHandicap(db, user.id, 'summary'),
        findActiveLink(db, user.id),
      ]);
      return { ...summary, official: viewOfLink(link) };
    },
  };
}
