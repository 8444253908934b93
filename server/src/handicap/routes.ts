import type { handicapRoutes } from '@parlark/contract/handicap';
import { latestScores } from '@parlark/rules/handicap/replay';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { findActiveLink, viewOfLink } from '../official/queries';
import { findHandicapRecord } from './queries';

export function handicapHandlers({ db }: Context): Handlers<typeof handicapRoutes> {
  return {
    async 'GET /handicap'({ caller: { user } }) {
      const [record, link] = await Promise.all([findHandicapRecord(db, user.id), findActiveLink(db, user.id)]);
      return {
        estimate: record.estimate,
        safeguarded: record.safeguarded,
        official: viewOfLink(link),
        history: latestScores(record).map(({ roundIds, date, differential, counted }) => {
          return { roundIds, date, differential, counted };
        }),
        waitingNine: record.waitingNine?.round.id ?? null,
      };
    },
  };
}
