import type { officialRoutes } from '@parlark/contract/official';
import type { RouteReply } from '@parlark/contract/routes';
import { HANDICAP_SYSTEMS } from '@parlark/rules/official/types';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { actorOf, changeAndView } from '../rounds/routes';
import { endLink, startLink, syncLink, takeApproval } from './links';
import { withPlatform } from './platforms';
import { answerAndQueue, requireActiveLink } from './posting';
import { findLatestMarkers, findLink, viewOfLink } from './queries';

const MOST_COURSES_LISTED = 30;

export function officialHandlers(context: Context): Handlers<typeof officialRoutes> {
  const { db, services } = context;
  const available = HANDICAP_SYSTEMS.filter((system) => services.platforms[system]);

  async function linkOf(userId: string): Promise<RouteReply<'GET /official/link'>> {
    return { link: viewOfLink(await findLink(db, userId)), available };
  }

  return {
    'GET /official/link': ({ caller }) => linkOf(caller.user.id),

    async 'PUT /official/link'({ body, caller: { user } }) {
      await startLink(context, user, body);
      return linkOf(user.id);
    },

    async 'POST /official/link/approval'({ body, caller: { user } }) {
      await takeApproval(context, user.id, body);
      return linkOf(user.id);
    },

    async 'POST /official/link/sync'({ caller: { user } }) {
      const link = await findLink(db, user.id);
      if (link) await syncLink(context, link);
      return linkOf(user.id);
    },

    async 'DELETE /official/link'({ caller: { user } }) {
      await endLink(context, user.id);
      return linkOf(user.id);
    },

    async 'GET /official/courses'({ query, caller }) {
      const link = await requireActiveLink(db, caller.user.id);
      const courses = await withPlatform(context, link.system, (platform) => platform.findCourses(link, query.q));
      return { courses: courses.slice(0, MOST_COURSES_LISTED) };
    },

    async 'GET /official/tees'({ query: { courseId, date }, caller }) {
      const link = await requireActiveLink(db, caller.user.id);
      return { tees: await withPlatform(context, link.system, (platform) => platform.findTees(link, courseId, date)) };
    },

    'GET /official/markers': async ({ caller }) => ({ markers: await findLatestMarkers(db, caller.user.id) }),

    'POST /rounds/:id/post/answers': ({ params, body, caller }) =>
      changeAndView(db, params.id, caller, (record, tx) => answerAndQueue(tx, record, body, actorOf(caller))),
  };
}
