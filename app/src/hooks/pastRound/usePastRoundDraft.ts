import type { CourseDetail, Tee } from '@parlark/rules/course/types';
import { teeForCard } from '@parlark/rules/round/layout';
import { pastDateProblem } from '@parlark/rules/round/past';
import { likelyTee } from '@parlark/rules/round/plan';
import { routingOn, type Routing } from '@parlark/rules/round/routing';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Loadable } from '../../components/common/Loaded';
import { useCourse } from '../course/useCourse';
import { useFinishedRounds } from '../round/useRounds';
import { useMe } from '../useMe';
import { useToday } from '../useToday';
import type { PastOuting } from './useSavePastRound';

interface Chosen {
  courseId?: string;
  teeId?: string;
  date?: string;
  routing?: Routing | null;
}

export interface PastRoundDraft {
  courseId: string | null;
  course: Loadable<CourseDetail>;
  tee: Tee | undefined;
  date: string;
  today: string;
  dateProblem: string | null;
  /** Null until there is a course with a tee. Check `dateProblem` before saving it. */
  outing: PastOuting | null;
  change: (changes: Chosen) => void;
  /** Makes these choices the initial state of the next draft. Call it just before opening that draft's screen. */
  handOff: () => void;
}

/** Not passed as a link's params, which can hold only strings. */
const handedOffChoices = createStore<Chosen | null>(() => null);

function outingOn({ course }: CourseDetail, tee: Tee, date: string, routing: Chosen['routing']): PastOuting {
  const { holes, groundHoles } = routingOn(tee.holes.length, routing);
  const place = { course: { id: course.id, name: course.name }, teeId: tee.id, tee: teeForCard(tee, groundHoles) };
  return { ...place, date, holes, groundHoles };
}

/** Where and when a past round was played. What is not chosen follows the golfer's habits: last course, usual tee, today. */
export function usePastRoundDraft(startCourseId?: string): PastRoundDraft {
  const me = useMe();
  const finished = useFinishedRounds().data ?? [];
  const [chosen, setChosen] = useState<Chosen>(() => handedOffChoices.getState() ?? { courseId: startCourseId });
  useEffect(() => handedOffChoices.setState(null, true), []);
  const courseId = chosen.courseId ?? finished.find((round) => round.courseId)?.courseId ?? me.homeCourseId;
  const course = useCourse(courseId, { download: true });
  const today = useToday(course.data?.course.timeZone);
  const date = chosen.date ?? today;

  const tees = course.data?.tees ?? [];
  const teeId = chosen.teeId ?? finished.find((round) => round.courseId === courseId)?.teeId;
  const tee = tees.find(({ id }) => id === teeId) ?? likelyTee(tees, me.gender);
  return {
    courseId,
    course,
    tee,
    date,
    today,
    dateProblem: pastDateProblem(date, today),
    outing: course.data && tee ? outingOn(course.data, tee, date, chosen.routing) : null,
    change: (changes) => setChosen((before) => ({ ...before, ...changes })),
    handOff: () => handedOffChoices.setState(chosen, true),
  };
}
