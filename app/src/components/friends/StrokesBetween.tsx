import { describeTee } from '@parlark/rules/course/labels';
import type { Tee } from '@parlark/rules/course/types';
import { countOf, formatCourseHandicap } from '@parlark/rules/format';
import { strokesGiven } from '@parlark/rules/friends/rivalry';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCourse } from '../../hooks/course/useCourse';
import { useRecordedRounds } from '../../hooks/round/useRounds';
import { useMe } from '../../hooks/useMe';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { CoursePicker } from '../course/CoursePicker';
import { TeeChoice } from '../course/TeeChoice';

interface Props {
  name: string;
  ownIndex: number;
  theirIndex: number;
}

function Terms({ name, ownIndex, theirIndex, tee }: Props & { tee: Tee }): ReactNode {
  const { own, theirs, given, holes } = strokesGiven(ownIndex, theirIndex, tee);
  const strokes = countOf(Math.abs(given), 'stroke');
  const where = holes.map(({ hole, strokes }) => (strokes > 1 ? `${hole} (×${strokes})` : hole)).join(', ');
  return (
    <View style={[styles.terms, { backgroundColor: useColors().totals }]}>
      <AppText type="section">
        {given === 0 ? 'You play level' : given > 0 ? `You give ${name} ${strokes}` : `${name} gives you ${strokes}`}
      </AppText>
      <AppText type="detail" tone="onSurfaceVariant">
        You play off {formatCourseHandicap(own)} and {name} off {formatCourseHandicap(theirs)}
        {tee.rating === null ? ', unadjusted because this tee has no rating.' : '.'}
        {where && ` On ${holes.length > 1 ? 'holes' : 'hole'} ${where}.`}
      </AppText>
    </View>
  );
}

export function StrokesBetween(props: Props): ReactNode {
  const { homeCourseId, units } = useMe();
  const lastRound = useRecordedRounds().data?.find((round) => round.courseId);
  const [courseId, setCourseId] = useState(homeCourseId ?? lastRound?.courseId);
  const [teeId, setTeeId] = useState(lastRound?.teeId);
  const [choosing, setChoosing] = useState<'course' | 'tee' | null>(null);
  const course = useCourse(courseId);
  const tees = course.data?.tees.filter(({ holes }) => holes.length > 0) ?? [];
  const tee = tees.find(({ id }) => id === teeId) ?? tees[0];
  const close = (): void => setChoosing(null);

  return (
    <Section title="Strokes in a match">
      <Panel flush>
        <MenuRow
          icon="golf"
          title={course.data?.course.name ?? 'Choose a course'}
          onPress={() => setChoosing('course')}
        />
        {courseId && (
          <Loaded from={course}>
            {() =>
              tee ? (
                <>
                  <MenuRow
                    icon="ruler"
                    title={`${tee.name} tee`}
                    detail={describeTee(tee, units)}
                    onPress={() => setChoosing('tee')}
                  />
                  <Terms {...props} tee={tee} />
                </>
              ) : (
                <MenuRow icon="ruler" title="This course has no tees yet" />
              )
            }
          </Loaded>
        )}
      </Panel>
      {choosing === 'course' && (
        <CoursePicker
          onClose={close}
          onPick={({ id }) => {
            setCourseId(id);
            close();
          }}
        />
      )}
      {choosing === 'tee' && (
        <Sheet flush title="Choose a tee" onClose={close}>
          <TeeChoice
            tees={tees}
            teeId={tee?.id}
            onChoose={(id) => {
              setTeeId(id);
              close();
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  terms: { padding: SPACE.lg, gap: SPACE.xs },
});
