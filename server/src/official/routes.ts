import type { officialRoutes } from '@parlark/contract/official';
import { HANDICAP_SYSTEMS } from '@parlark/rules/official/types';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { findLink, viewOfLink } from './queries';

export function officialHandlers({ db, services }: Context): Handlers<typeof officialRoutes> {
  const available = HANDICAP_SYSTEMS.filter((system) => system in services.platforms);
  return {
    'GET /official/link': async ({ caller }) => ({ link: viewOfLink(await findLink(db, caller.user.id)), available }),
  };
}
