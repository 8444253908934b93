import type { TeeFigures } from '@parlark/rules/course/types';
import { formatCourseHandicap, formatHandicap, formatRating } from '@parlark/rules/format';
import { SCORES_ON_RECORD } from '@parlark/rules/handicap/average';
import { formatDifferential } from '@parlark/rules/handicap/differential';
import { estimateAtWorst, nextToDrop, scoreToLower, usualTees } from '@parlark/rules/handicap/outlook';
import type { HandicapRecord } from '@parlark/rules/handicap/replay';
import { courseHandicapOn } from '@parlark/rules/handicap/strokes';
import { ratingFor, teeForCard, usualGroundHoles } from '@parlark/rules/round/layout';
import { likelyTee } from '@parlark/rules/round/plan';
import { ALL_ROWS, FRONT_ROWS } from '@parlark/rules/round/rows';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCourse } from '../../hooks/course/useCourse';
import { usePlayingIndex } from '../../hooks/handicap/usePlayingIndex';
import { useMe } from '../../hooks/useMe';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { formatDay } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';
import { CoursePicker } from '../course/CoursePicker';
import { TeeSheet } from '../course/TeeSheet';

function Tile({ figure, caption, isMain }: { figure: string | number; caption: string; isMain?: boolean }): ReactNode {
  const backgroundColor = useColors()[isMain ? 'primaryContainer' : 'tile'];
  return (
    <Fill accessible role="group" aria-label={`${figure} ${caption}`} style={[styles.tile, { backgroundColor }]}>
      <AppText type="figureLarge" tone={isMain ? 'onPrimaryContainer' : 'onSurface'} maxFontSizeMultiplier={1.2}>
        {figure}
      </AppText>
      <AppText type="caption" tone={isMain ? 'onPrimaryContainer' : 'onSurfaceVariant'} align="center">
        {caption}
      </AppText>
    </Fill>
  );
}

function Targets({ record, tee }: { record: HandicapRecord; tee: TeeFigures }): ReactNode {
  const strokes = courseHandicapOn(usePlayingIndex() ?? 0, tee, ALL_ROWS);
  const [whole, front] = [ratingFor(tee, ALL_ROWS), ratingFor(tee, FRONT_ROWS)];
  if (!whole) return null;
  const [target, overNine] = [scoreToLower(record, whole), front && scoreToLower(record, front, 9)];
  return (
    <>
      <Row style={styles.tiles}>
        {target === 'any' ? (
          <Tile isMain figure="Any" caption="score lowers your estimate" />
        ) : (
          target && <Tile isMain figure={target} caption="or better lowers your estimate" />
        )}
        <Tile figure={formatHandicap(estimateAtWorst(record) ?? 0)} caption="is the highest it can go" />
        <Tile figure={formatCourseHandicap(strokes)} caption="is your course handicap" />
      </Row>
      {typeof overNine === 'number' && (
        <MenuRow
          icon="flag-outline"
          title={`Or ${overNine} on the front nine`}
          detail="Paired with the nine that is waiting"
        />
      )}
    </>
  );
}

function Dropping({ record }: { record: HandicapRecord }): ReactNode {
  const score = nextToDrop(record);
  if (!score) {
    const detail = `You have ${record.scores.length} of the ${SCORES_ON_RECORD} scores that a record holds.`;
    return <MenuRow icon="history" title="Nothing drops out yet" detail={detail} />;
  }
  const played = `${score.parts.at(-1)?.round.courseName}, ${formatDay(score.date)}`;
  return (
    <MenuRow
      icon="history"
      title={`Your ${formatDifferential(score.differential)} drops out next`}
      detail={`${played}. ${score.counted ? 'It is one of your best 8.' : 'It is not counted, so you lose nothing.'}`}
    />
  );
}

/** What the next round can do, from the golfer's usual tee or any other. */
export function NextRound({ record }: { record: HandicapRecord }): ReactNode {
  const { homeCourseId, gender } = useMe();
  const [usual] = usualTees(record, homeCourseId);
  const [chosen, setChosen] = useState<{ courseId: string; teeId?: string }>();
  const [choosing, setChoosing] = useState<'course' | 'tee' | null>(null);
  const detail = useCourse(chosen?.courseId).data;
  const chosenTee = detail && (detail.tees.find(({ id }) => id === chosen?.teeId) ?? likelyTee(detail.tees, gender));
  const shown = chosenTee
    ? {
        courseName: detail.course.name,
        teeId: chosenTee.id,
        tee: teeForCard(chosenTee, usualGroundHoles(chosenTee.holes.length)),
      }
    : usual;
  const courseId = chosen?.courseId ?? usual?.courseId;

  return (
    <Section title="Your next round">
      <Panel flush>
        <MenuRow
          icon="golf-tee"
          title={shown?.courseName ?? 'Choose a course'}
          detail={shown && `${shown.tee.name} · ${formatRating(shown.tee)}`}
          onPress={() => setChoosing(courseId ? 'tee' : 'course')}
        />
        {shown && <Targets record={record} tee={shown.tee} />}
        <Dropping record={record} />
      </Panel>
      {choosing === 'tee' && courseId && (
        <TeeSheet
          courseId={courseId}
          teeId={shown?.teeId ?? undefined}
          onChoose={(teeId) => setChosen({ courseId, teeId })}
          onClose={() => setChoosing(null)}
        >
          <MenuRow icon="magnify" title="Another course" onPress={() => setChoosing('course')} />
        </TeeSheet>
      )}
      {choosing === 'course' && (
        <CoursePicker
          onClose={() => setChoosing(null)}
          onPick={({ id }) => {
            setChosen({ courseId: id });
            setChoosing('tee');
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  tile: { alignItems: 'center', paddingVertical: SPACE.md, paddingHorizontal: 6, borderRadius: RADIUS.card },
});
