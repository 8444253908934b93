import { isOpenToNumbering } from '@parlark/rules/course/checks';
import { isStandInTee } from '@parlark/rules/course/detail';
import type { CourseDetail } from '@parlark/rules/course/types';
import { countOf } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { useCorrectCourse } from '../../hooks/course/useCourse';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';
import { notify } from '../common/feedback';
import { NoticePanel } from '../common/NoticePanel';

/** What the course lacks, or other golfers have entered, each with the one thing to do about it. */
export function CourseGaps({ detail }: { detail: CourseDetail }): ReactNode {
  const { course, holes, tees, unnumbered, offered } = detail;
  const correct = useCorrectCourse(detail);
  const mapping = offered.filter(
    (change) => change.kind === 'numbers' || (change.kind === 'green' && change.hole <= holes.length),
  );
  const greenCount = mapping.filter(({ kind }) => kind === 'green').length;
  const done = [
    greenCount < mapping.length && 'numbered the holes',
    greenCount > 0 && `mapped ${countOf(greenCount, 'green')}`,
  ];

  const pick = useAction(async () => {
    for (const change of mapping) await correct(change, true);
  });
  const vouch = useAction(async () => {
    await correct({ kind: 'course' });
    notify('Thanks. Your word counts once you’ve played here.');
  });

  return (
    <>
      {offered.some(({ kind }) => kind === 'course') && !course.confirmed && (
        <NoticePanel action={{ label: 'This course is real', busy: vouch.isPending, onPress: vouch.mutate }}>
          A golfer added this course, and it isn’t confirmed yet. You can still play it.
        </NoticePanel>
      )}
      {mapping.length > 0 && (
        <NoticePanel action={{ label: 'Use their entry', busy: pick.isPending, onPress: pick.mutate }}>
          A golfer has {done.filter(Boolean).join(' and ')} here. Their entry isn’t confirmed yet.
        </NoticePanel>
      )}
      {unnumbered.length > 0 && holes.some((hole) => isOpenToNumbering(hole) && !hole.numberedFrom) && (
        <NoticePanel
          action={{ label: 'Number the holes', onPress: () => go.to('NumberHoles', { courseId: course.id }) }}
        >
          The map doesn’t say which hole is which. Tap them in order once, and you get yardages.
        </NoticePanel>
      )}
      {tees.every(isStandInTee) && (
        <NoticePanel action={{ label: 'Type in the card', onPress: () => go.to('TeeEditor', { courseId: course.id }) }}>
          No rating or slope yet. Type them from the paper card once, or play unrated: that counts for your stats, but
          not your handicap.
        </NoticePanel>
      )}
    </>
  );
}
