import { isMapped } from '@parlark/rules/course/detail';
import type { CourseDetail } from '@parlark/rules/course/types';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { CourseGround } from './CourseGround';
import { markerSpots, overviewOf } from './overview';

const ASPECT = 1.55;
const MARKER = 20;
/** A green or two is not yet a picture of a course. */
const FEWEST_HOLES = 3;

export function CoursePicture({ detail }: { detail: CourseDetail }): ReactNode {
  const backgroundColor = useColors().header;
  const overview = useMemo(() => overviewOf(detail, ASPECT), [detail]);
  if (!overview || overview.holes.length < FEWEST_HOLES) return null;

  const numbered = detail.holes.filter(isMapped);
  const spots = markerSpots(numbered, overview, overview.width / 14);
  return (
    <View accessible role="img" aria-label={`Map of ${detail.course.name}`} style={styles.frame}>
      <CourseGround detail={detail} overview={overview} />
      {spots.map(({ x, y }, at) => (
        <View
          key={at}
          style={[
            styles.marker,
            { backgroundColor, left: `${(100 * x) / overview.width}%`, top: `${(100 * y) / overview.height}%` },
          ]}
        >
          <AppText type="caption" weight="bold" tone="onHeader" maxFontSizeMultiplier={1} style={styles.number}>
            {numbered[at]?.number}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT, borderRadius: RADIUS.hero, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontSize: 11 },
});
