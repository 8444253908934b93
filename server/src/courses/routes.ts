import type { courseRoutes } from '@parlark/contract/courses';
import { invalidField } from '@parlark/rules/refusal';
import type { Context } from '../context';
import { confirmAgreed } from '../corrections/decisions';
import type { Handlers } from '../http/handlers';
import { addCourse } from './addCourse';
import { requireCourse } from './queries';
import { searchCourses } from './search';

export function courseHandlers({ db }: Context): Handlers<typeof courseRoutes> {
  return {
    async 'GET /courses'({ query: { q = '', lat, lng } }) {
      if ((lat === undefined) !== (lng === undefined)) {
        throw invalidField(lat === undefined ? 'lat' : 'lng', 'Give both lat and lng, or neither.');
      }
      return { courses: await searchCourses(db, q, lat === undefined || lng === undefined ? null : { lat, lng }) };
    },

    async 'GET /courses/:id'({ params, caller }) {
      // A golfer usually types the card before the round that makes their word count.
      await confirmAgreed(db, params.id);
      return requireCourse(db, params.id, caller.user.id);
    },

    async 'POST /courses'({ body, caller }) {
      await addCourse(db, body, caller.user.id);
      return requireCourse(db, body.id, caller.user.id);
    },
  };
}
