// Downloaded courses: a key for each, and a small one beside it so that listing them reads no maps.
import type { Course, CourseDetail } from '@parlark/rules/course/types';
import type { GreenMap } from '@parlark/rules/greens/types';
import type { AccountStorage } from './accountStorage';
import type { Shelf } from './shelf';

export interface Download {
  course: Course;
  savedAt: number;
  /** About how many bytes it takes. */
  size: number;
}

interface CourseStorage extends Pick<Shelf<CourseDetail>, 'get' | 'remove' | 'onOutsideChange'> {
  /** Latest first. */
  list(): Promise<Download[]>;
  put(detail: CourseDetail, savedAt: number): Promise<void>;
}

export function greenMapShelf(storage: AccountStorage): Shelf<{ greens: GreenMap[] }> {
  return storage.shelf('greens', ['greens']);
}

export function openCourseStorage(storage: AccountStorage): CourseStorage {
  const details = storage.shelf<CourseDetail>('courses', [
    'course',
    'tees',
    'holes',
    'unnumbered',
    'scenery',
    'offered',
  ]);
  const downloads = storage.shelf<Download>('downloads', ['course', 'savedAt']);
  return {
    get: details.get,
    onOutsideChange: downloads.onOutsideChange,
    list: async () =>
      [...(await downloads.getMany(await downloads.ids())).values()].sort((a, b) => b.savedAt - a.savedAt),
    async put(detail, savedAt) {
      const { course } = detail;
      await details.put(course.id, detail);
      await downloads.put(course.id, { course, savedAt, size: JSON.stringify(detail).length });
    },
    async remove(...ids) {
      await greenMapShelf(storage).remove(...ids);
      await downloads.remove(...ids);
      await details.remove(...ids);
    },
  };
}
