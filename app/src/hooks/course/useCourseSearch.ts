import { addedCourse } from '@parlark/rules/course/added';
import { isPlaced } from '@parlark/rules/course/position';
import { filterCourses, rankCourses } from '@parlark/rules/course/search';
import type { Course } from '@parlark/rules/course/types';
import type { Point } from '@parlark/rules/distance/point';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount } from '../../contexts/appContexts';
import { OfflineError } from '../../services/api/errors';
import { useFindPosition } from '../location/useGps';
import { useDebounced } from '../useDebounced';
import { useServer } from '../useServer';

export interface CourseSearch {
  text: string;
  setText: (text: string) => void;
  /** Where the golfer is, once they have asked for courses near them. */
  position: Point | null;
  locating: { isOn: boolean; isBusy: boolean; error: Error | null; toggle: () => void };
  results: Loadable<Course[]>;
  /** With nothing to search by, the results are the golfer's own courses. */
  isIdle: boolean;
  /** Only the courses on the device were searched. */
  isOffline: boolean;
}

const POSITION_KEY = ['search position'];
/** A shorter answer to an empty search is the whole catalogue, which is worth showing. */
const SMALL_CATALOGUE = 20;

/** To about 100 m, which is all that a search needs to know. */
const blurred = ({ lat, lng }: Point): Point => ({ lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) });

function useLocating(): Pick<CourseSearch, 'position' | 'locating'> {
  const [findPosition, client] = [useFindPosition(), useQueryClient()];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: async () => blurred(await findPosition()),
    enabled: false,
  });
  const toggle = (): void => void (data ? client.resetQueries({ queryKey: POSITION_KEY }) : refetch());
  return { position: data ?? null, locating: { isOn: data !== undefined, isBusy: isFetching, error, toggle } };
}

function useCoursesOnDevice(): Course[] {
  const { courses, outbox } = useAccount();
  const downloads = useStore(courses.state, (state) => state.downloads);
  const unsent = useStore(
    outbox.queue,
    useShallow(({ writes }) => writes.flatMap((write) => (write.route === 'POST /courses' ? write.input.body : []))),
  );
  return [...unsent.map(addedCourse), ...downloads].map(({ course }) => course);
}

const onceEach = (courses: Course[]): Course[] =>
  courses.filter(({ id }, at) => courses.findIndex((other) => other.id === id) === at);

export function useCourseSearch(): CourseSearch {
  const [text, setText] = useState('');
  const { position, locating } = useLocating();
  const q = useDebounced(text.trim());
  const onDevice = useCoursesOnDevice();
  // Without a position, the course last played is the best guide to which "Riverside" is meant.
  const lastPlayed = onDevice.find(isPlaced);
  const from = position ?? (q && lastPlayed ? blurred(lastPlayed) : null);
  const { data, error, refetch } = useServer('GET /courses', { query: { q, ...from } }, { holdPrevious: true });

  const isIdle = q === '' && !position;

  const own = isIdle ? onDevice : rankCourses(filterCourses(onDevice, q), q, from);
  const isOffline = error instanceof OfflineError || (error !== null && own.length > 0);

  function merged(found: Course[]): Course[] {
    if (isIdle) return [...own, ...(found.length <= SMALL_CATALOGUE ? found : [])];
    // The device's copy also knows of the golfer's own tees and greens.
    const listed = found.map((course) => own.find(({ id }) => id === course.id) ?? course);
    return q ? [...listed, ...filterCourses([...listed, ...own], q)] : listed;
  }

  const shown = data && !error ? merged(data.courses) : isOffline || own.length > 0 ? own : undefined;
  return {
    text,
    setText,
    position,
    locating,
    isIdle,
    isOffline,
    results: { data: shown && onceEach(shown), error, refetch },
  };
}
