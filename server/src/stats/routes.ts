import type { statRoutes } from '@parlark/contract/stats';
import { clubTable } from '@parlark/rules/shots/clubTable';
import { deepStats } from '@parlark/rules/shots/deepStats';
import { compareWith, handicapScoringLike } from '@parlark/rules/stats/benchmarks';
import { whereToImprove } from '@parlark/rules/stats/improve';
import { roundsIn } from '@parlark/rules/stats/period';
import { forEachStat, reportOn } from '@parlark/rules/stats/report';
import type { Context } from '../context';
import { findEstimate } from '../handicap/queries';
import type { Handlers } from '../http/handlers';
import { requirePro } from '../subscriptions/requirePro';
import { findCareer, findCareerAround, namedTrophies } from './queries';

export function statHandlers({ db }: Context): Handlers<typeof statRoutes> {
  return {
    async 'GET /stats'({ query, caller: { user } }) {
      const { rounds, lines } = reportOn(await findCareerAround(db, user.id, query.period), query.period);
      return {
        rounds: rounds.length,
        stats: forEachStat((id) => lines[id].value),
        holes: forEachStat((id) => lines[id].holes),
        changes: forEachStat((id) => lines[id].change),
        improve: whereToImprove(rounds),
      };
    },

    async 'GET /stats/benchmarks'({ query, caller: { user } }) {
      const { current } = roundsIn(await findCareerAround(db, user.id, query.period), query.period);
      const handicap = query.handicap ?? (await findEstimate(db, user.id)) ?? handicapScoringLike(current);
      return { handicap, comparisons: handicap === null ? [] : compareWith(handicap, current) };
    },

    async 'GET /stats/strokes-gained'({ query, caller: { user } }) {
      const { current } = roundsIn(
        await findCareerAround(db, user.id, query.period, { withShots: true }),
        query.period,
      );
      return deepStats(current, query.handicap ?? null, user.units);
    },

    async 'GET /stats/clubs'({ caller: { user } }) {
      const clubs = clubTable(await findCareer(db, user.id, { withShots: true }));
      // What was tracked while subscribed stays readable.
      if (clubs.length === 0) requirePro(user, 'shots');
      return { clubs };
    },

    'GET /trophies': async ({ caller: { user } }) => ({ trophies: namedTrophies(await findCareer(db, user.id)) }),
  };
}
