import type { watchRoutes } from '@parlark/contract/watch';
import { eq } from 'drizzle-orm';
import { users } from '../account/tables';
import { endSessions, openSession } from '../auth/sessions';
import { sessions } from '../auth/tables';
import type { Context } from '../context';
import { stableId } from '../courses/queries';
import type { Handlers } from '../http/handlers';
import { findCoursesForWatch } from './courses';
import { findSnapshot } from './snapshot';
import { storeEdits } from './storeEdits';

export function watchHandlers(context: Context): Handlers<typeof watchRoutes> {
  const { db } = context;
  return {
    'POST /watch/pair': ({ body: { deviceId, deviceName }, caller: { user } }) =>
      db.transaction(async (tx) => {
        const id = stableId('watch', user.id, deviceId);
        // Two requests for one watch take turns.
        await tx.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for('no key update');
        await endSessions(tx, eq(sessions.id, id));
        return { token: await openSession(tx, { id, userId: user.id, scope: 'play', deviceName }), sessionId: id };
      }),

    async 'POST /watch/sync'({ body, caller }) {
      const receipt = await storeEdits(context, body, caller);
      return { ...receipt, ...(await findSnapshot(db, caller.user, body.roundId)), now: Date.now() };
    },

    async 'GET /watch/courses'({ query: { lat, lng }, caller }) {
      const from = lat === undefined || lng === undefined ? null : { lat, lng };
      return { courses: await findCoursesForWatch(db, caller.user, from) };
    },
  };
}
