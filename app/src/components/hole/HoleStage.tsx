import type { CourseDetail, Hole } from '@parlark/rules/course/types';
import { isRough } from '@parlark/rules/distance/fix';
import { planHole } from '@parlark/rules/distance/holePlan';
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { holeOnGround, otherTeeUnderfoot } from '@parlark/rules/distance/whereabouts';
import { requireOwnCard } from '@parlark/rules/round/access';
import { teeHole } from '@parlark/rules/round/layout';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewpoint, useWhereabouts } from '../../hooks/location/useWhereabouts';
import { useMe } from '../../hooks/useMe';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import type { Loadable } from '../common/Loaded';
import { Row } from '../common/Row';
import { MapGreenButton } from '../course/MapGreenButton';
import { MIN_PROMPTS_HEIGHT, controlsBottom, getPromptsMaxHeight, type Viewport } from '../holeMap/framing';
import { MAP_BUTTON_SIZE, MapButton } from '../holeMap/MapButton';
import { MapControls } from '../holeMap/MapControls';
import { useShotTracking } from '../shots/useShotTracking';
import { MappedHole } from './MappedHole';
import { RoundButtons } from './RoundButtons';
import { UnmappedHole } from './UnmappedHole';

interface Props {
  record: RoundRecord;
  row: number;
  course: Loadable<CourseDetail>;
  viewport: Viewport;
  isPlaying: boolean;
  onStep: (by: 1 | -1) => void;
  onOpen: (row: number) => void;
  /** Shown at the foot. It is made by the parent so that a new fix does not draw it again. */
  children: ReactNode;
}

const BY_THE_GREEN_METRES = 40;

/** A green that a golfer marked can be adjusted, but only from beside it. */
function needsMapping({ green, greenCentre }: Hole, golfer: Point | null): boolean {
  if (!greenCentre) return true;
  return green.length === 0 && golfer !== null && metresBetween(golfer, greenCentre) < BY_THE_GREEN_METRES;
}

/** Everything under the header that depends on where the golfer is. */
export function HoleStage({ record, row, course, viewport, isPlaying, onStep, onOpen, children }: Props): ReactNode {
  const { round, players, games } = record;
  const { tee } = requireOwnCard(players, useMe().id);
  const holes = course.data?.holes ?? [];
  const hole = useMemo(() => holeOnGround(course.data?.holes ?? [], round, row), [course.data, round, row]);
  const whereabouts = useWhereabouts(holes, isPlaying);
  const { fix } = whereabouts;
  const shots = useShotTracking({ record, row, course: course.data, position: fix });

  const viewpoint = useViewpoint(fix);
  const standInTee = hole?.line.length === 0 ? viewpoint : null;
  const plan = useMemo(() => hole && planHole(hole, standInTee), [hole, standInTee]);
  const offered = fix && !isRough(fix) ? otherTeeUnderfoot(fix, holes, round, row) : null;
  const [promptsHeight, setPromptsHeight] = useState(MIN_PROMPTS_HEIGHT);
  const mapViewport = useMemo(() => ({ ...viewport, promptsHeight }), [viewport, promptsHeight]);

  const prompts = (
    <>
      {offered !== null && (
        <ActionButton kind="tonal" icon="golf-tee" label={`Go to hole ${offered}`} onPress={() => onOpen(offered)} />
      )}
      {isPlaying && round.courseId && hole && needsMapping(hole, fix) && (
        <MapGreenButton courseId={round.courseId} hole={hole.number} />
      )}
      {shots.chip}
      {children}
    </>
  );
  const buttons = (
    <>
      <RoundButtons roundId={round.id} hasGames={games.length > 0} />
      <MapButton icon="map-marker-plus" label={shots.buttonLabel} onPress={shots.onButton} />
    </>
  );

  return (
    <>
      {course.data && plan ? (
        <MappedHole
          key={row}
          course={course.data}
          viewport={mapViewport}
          {...{ plan, whereabouts, viewpoint, shots }}
          onSwipe={onStep}
        >
          <View
            onLayout={({ nativeEvent }) => setPromptsHeight(Math.max(MIN_PROMPTS_HEIGHT, nativeEvent.layout.height))}
            style={[
              styles.prompts,
              styles.overMap,
              { bottom: controlsBottom(viewport), maxHeight: getPromptsMaxHeight(viewport) },
            ]}
          >
            {prompts}
          </View>
          <MapControls side="right" viewport={viewport}>
            {buttons}
          </MapControls>
        </MappedHole>
      ) : (
        <UnmappedHole viewport={viewport} figures={teeHole(tee, row)} course={round.courseId === null ? null : course}>
          <View style={styles.prompts}>{prompts}</View>
          <Row gap={SPACE.md} style={styles.buttons}>
            {buttons}
          </Row>
        </UnmappedHole>
      )}
      {shots.overlay}
    </>
  );
}

const BESIDE_BUTTONS = MAP_BUTTON_SIZE + SPACE.lg;

const styles = StyleSheet.create({
  prompts: { alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
  overMap: { position: 'absolute', left: BESIDE_BUTTONS, right: BESIDE_BUTTONS, justifyContent: 'flex-end' },
  buttons: { justifyContent: 'center' },
});
