import { isStandInTee, isStrangersTee } from '@parlark/rules/course/detail';
import { teeLabel } from '@parlark/rules/course/labels';
import type { CourseDetail, Tee } from '@parlark/rules/course/types';
import { likelyTee } from '@parlark/rules/round/plan';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Section } from '../../components/common/Section';
import { CourseFixes } from '../../components/course/CourseFixes';
import { CourseGaps } from '../../components/course/CourseGaps';
import { CoursePicture } from '../../components/course/CoursePicture';
import { CourseTags, describeCourse } from '../../components/course/CourseTile';
import { DataCredit } from '../../components/course/DataCredit';
import { DownloadButton } from '../../components/course/DownloadButton';
import { HoleTable } from '../../components/course/HoleTable';
import { TeeList } from '../../components/course/TeeList';
import { WithCourse } from '../../components/course/WithCourse';
import { useMainAction } from '../../components/footer/mainAction';
import { RoundTile } from '../../components/round/RoundTile';
import { useFinishedRounds } from '../../hooks/round/useRounds';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';

const ROUNDS_SHOWN = 3;

interface TeesProps {
  detail: CourseDetail;
  tee: Tee;
  onChoose: (tee: Tee) => void;
}

function Tees({ detail, tee, onChoose }: TeesProps): ReactNode {
  const { tees, course } = detail;
  const edit = (
    <ActionButton
      kind="quiet"
      icon="pencil"
      label={isStrangersTee(tee) ? 'Check' : 'Correct'}
      onPress={() => go.to('TeeEditor', { courseId: course.id, teeId: tee.id })}
    />
  );
  const isBlank = tee.holes.every(({ par, metres }) => par === null && metres === null);
  return (
    <>
      {!tees.every(isStandInTee) && (
        <Section title="Tees">
          <TeeList tees={tees} chosen={tee} onChoose={onChoose} />
        </Section>
      )}
      {!(isBlank && isStandInTee(tee)) && (
        <Section title={isStandInTee(tee) ? 'Holes' : teeLabel(tee)} action={!isStandInTee(tee) && edit}>
          <HoleTable detail={detail} tee={tee} />
        </Section>
      )}
    </>
  );
}

function CoursePage({ detail }: { detail: CourseDetail }): ReactNode {
  const { course, tees } = detail;
  const { gender } = useMe();
  const [chosenId, setChosenId] = useState<Tee['id']>();
  const played = useFinishedRounds().data?.filter(({ courseId }) => courseId === course.id) ?? [];
  const teeId = chosenId ?? played[0]?.teeId;
  const tee = tees.find(({ id }) => id === teeId) ?? tees.find(({ isOwn }) => isOwn) ?? likelyTee(tees, gender);
  useMainAction({
    label: 'Start round',
    icon: 'golf',
    onPress: () => go.to('RoundSetup', { courseId: course.id, teeId: tee?.id }),
  });

  return (
    <Page header={<PageHeader title={course.name} />}>
      <CoursePicture detail={detail} />
      <AppText tone="onSurfaceVariant">{describeCourse(course)}</AppText>
      <CourseTags course={course} />
      <DownloadButton courseId={course.id} />
      <CourseGaps detail={detail} />
      {tee && <Tees detail={detail} tee={tee} onChoose={({ id }) => setChosenId(id)} />}
      {played.length > 0 && (
        <Section title="Your last rounds here">
          {played.slice(0, ROUNDS_SHOWN).map((round) => (
            <RoundTile key={round.id} round={round} />
          ))}
        </Section>
      )}
      <CourseFixes detail={detail} />
      <DataCredit />
    </Page>
  );
}

export function CourseScreen({ courseId }: { courseId: string }): ReactNode {
  return (
    <WithCourse courseId={courseId} title="Course">
      {(detail) => <CoursePage detail={detail} />}
    </WithCourse>
  );
}
