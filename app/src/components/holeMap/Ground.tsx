import type { CourseDetail } from '@parlark/rules/course/types';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import { EARTH_RADIUS_METRES, toRadians } from '@parlark/rules/distance/point';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABELS, MARKS, useGroundColors } from '../../theme/mapColors';
import { AppText } from '../common/AppText';
import { toGround, type Camera } from './camera';
import { GroundCanvas } from './Canvas';
import { HoleDrawing } from './drawing/HoleDrawing';
import type { Viewport } from './framing';
import { Satellite } from './satellite/Satellite';
import type { Imagery } from './satellite/useImagery';

interface Props {
  course: CourseDetail;
  plan: HolePlan;
  camera: Camera;
  viewport: Viewport;
  imagery: Imagery;
}

/** Google draws the world this many points wide at zoom 0. */
const WORLD_POINTS = 256;
/** Closer than this, imagery is blurred or missing, and the drawing takes over. */
const CLOSEST_ZOOM = 20;
const CREDIT_LINE = 13;

/** The ground under the marks: satellite imagery when it is ready, and otherwise our drawing. */
export function Ground({ course, plan, camera, viewport: { width, floor }, imagery }: Props): ReactNode {
  const colors = useGroundColors();
  const centre = plan.plane.toPoint(toGround(camera, { x: width / 2, y: floor / 2 }));
  const metresRound = 2 * Math.PI * EARTH_RADIUS_METRES * Math.cos(toRadians(centre.lat));
  const zoom = Math.log2((camera.scale * metresRound) / WORLD_POINTS);
  const showsImagery = imagery.isShown && zoom <= CLOSEST_ZOOM;

  return (
    <View testID={showsImagery ? 'satellite' : 'drawing'} style={[styles.ground, { backgroundColor: colors.shadow }]}>
      {imagery.source && (
        // It stops short of the footer, which must not cover Google's credit.
        <View style={{ height: floor }}>
          <Satellite
            {...imagery.source}
            centre={centre}
            zoom={Math.min(zoom, CLOSEST_ZOOM)}
            heading={plan.plane.heading}
          />
        </View>
      )}
      {!showsImagery && (
        <GroundCanvas camera={camera}>
          <HoleDrawing course={course} plan={plan} />
        </GroundCanvas>
      )}
      <AppText maxFontSizeMultiplier={1} style={[styles.credit, { top: showsImagery ? floor : floor - CREDIT_LINE }]}>
        © OpenStreetMap
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  credit: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: 5,
    fontSize: 9,
    lineHeight: CREDIT_LINE,
    color: LABELS.note.ink,
    backgroundColor: MARKS.creditFill,
  },
});
