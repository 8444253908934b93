import type { CourseDetail } from '@parlark/rules/course/types';
import type { Loadable } from '../components/common/Loaded';
import { useServer } from './useServer';

/** A whole course, from the device when it is downloaded. With `download` it is kept there for offline play. */
export function useCourse(courseId: string | null | undefined, { download = false } = {}): Loadable<CourseDetail> {
  return useServer(
    'GET /courses/:id',
    { params: { id: courseId ?? '' } },
    { enabled: Boolean(courseId), keep: download },
  );
}
