import type { CourseChange, CourseDetail } from '@parlark/rules/course/types';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Loadable } from '../../components/common/Loaded';
import { useAccount, useServices } from '../../contexts/appContexts';
import { correctCourse, loadCourse, withUnsent, writesOnCourse } from '../../services/courses/courseActions';

/** A whole course, from the device when it is downloaded. With `download` it is kept there for offline play. */
export function useCourse(courseId: string | null | undefined, { download = false } = {}): Loadable<CourseDetail> {
  const account = useAccount();
  const confirmed = useStore(account.courses.state, ({ opened }) => opened[courseId ?? '']);
  const unsent = useStore(
    account.outbox.queue,
    useShallow(({ writes }) => writesOnCourse(writes, courseId ?? '')),
  );

  async function load(id: string): Promise<{ isFullyMapped: boolean }> {
    const detail = await loadCourse(account, id, download);
    return { isFullyMapped: detail?.holes.every(({ greenCentre }) => greenCentre) ?? false };
  }

  const { error, refetch } = useQuery({
    queryKey: ['course', courseId, download],
    queryFn: courseId ? () => load(courseId) : skipToken,
    // A phone wakes a hundred times a round. Only a course that a partner may be mapping is fetched again each time.
    staleTime: ({ state }) => (state.data?.isFullyMapped ? 'static' : 0),
    gcTime: 0,
  });
  return { data: useMemo(() => withUnsent(confirmed, unsent), [confirmed, unsent]), error, refetch };
}

export function useCorrectCourse(detail: CourseDetail): (change: CourseChange, isPicked?: boolean) => Promise<void> {
  const [account, { newId }] = [useAccount(), useServices()];
  return (change, isPicked) => correctCourse(account, detail, { id: newId(), change, isPicked });
}
