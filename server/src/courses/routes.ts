import type { courseRoutes } from '@parlark/contract/courses';
import type { CourseDetail } from '@parlark/rules/course/types';
import { Refusal } from '@parlark/rules/refusal';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { findCourse } from './queries';
import { courses, tees } from './tables';

const UNMAPPED = {
  greenFront: null,
  greenCentre: null,
  greenBack: null,
  green: [],
  line: [],
  teeBoxes: [],
  fairways: [],
  hazards: [],
  trees: [],
};

export function courseHandlers({ db }: Context): Handlers<typeof courseRoutes> {
  async function requireCourse(courseId: string, viewerId: string): Promise<CourseDetail> {
    const course = await findCourse(db, courseId, viewerId);
    if (!course) throw new Refusal('not_found', 'There is no such course.');
    return course;
  }

  return {
    'GET /courses/:id': ({ params, caller }) => requireCourse(params.id, caller.user.id),

    async 'POST /courses'({ body, caller }) {
      const card = body.holes.map(({ number, par, strokeIndex = null }) => ({ number, par, strokeIndex }));
      const holes = card.map((hole) => ({ ...hole, ...UNMAPPED, yardagePerTee: {} }));
      await db
        .insert(courses)
        .values({ ...body, holes, scenery: [] })
        .onConflictDoNothing();
      for (const { id, name, gender, rating = null, slope = null } of body.tees) {
        const teeHoles = card.map(({ par, strokeIndex }) => ({ par, strokeIndex, metres: null }));
        const figures = { name, gender, rating, slope, nines: [], holes: teeHoles };
        await db.insert(tees).values({ id, courseId: body.id, figures }).onConflictDoNothing();
      }
      return requireCourse(body.id, caller.user.id);
    },
  };
}
