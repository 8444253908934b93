import type { greenRoutes } from '@parlark/contract/greens';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { greenMaps } from './tables';

export function greenHandlers({ db }: Context): Handlers<typeof greenRoutes> {
  return {
    async 'GET /courses/:id/greens'({ params }) {
      const rows = await db.select().from(greenMaps).where(eq(greenMaps.courseId, params.id)).orderBy(greenMaps.hole);
      return { greens: rows.map(({ hole, surface }) => ({ hole, ...surface })) };
    },
  };
}
