import { featuresOf } from '@parlark/rules/course/shapes';
import type { CourseDetail, Scenery } from '@parlark/rules/course/types';
import type { XY } from '@parlark/rules/distance/plane';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARKS, useGroundColors } from '../../theme/mapColors';
import { dotsPath, linesPath, woundAlike } from '../holeMap/drawing/paths';
import type { Overview } from './overview';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The whole course from above, filling its parent. */
export const CourseGround = memo(function CourseGround(props: { detail: CourseDetail; overview: Overview }): ReactNode {
  const { width, height, toXY, holes } = props.overview;
  const colors = useGroundColors();
  const ground = [...props.detail.scenery, ...holes.flatMap(featuresOf)];
  const shapes = (wanted: Scenery['type']): XY[][] =>
    ground.filter(({ type }) => type === wanted).map(({ points }) => points.map(toXY));
  const areas = (type: Scenery['type']): string => linesPath(shapes(type).map(woundAlike));
  const lines = holes.filter(({ line }) => line.length > 0);
  const markedGreens = holes.flatMap(({ green, greenCentre }) => (green.length === 0 && greenCentre) || []);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill} aria-hidden>
      <Rect x={-width} y={-height} width={width * 3} height={height * 3} fill={colors.rough} />
      <Path d={areas('wood')} fill={colors.wood} />
      <Path
        d={linesPath(
          lines.filter(({ fairways }) => fairways.length === 0).map(({ line }) => line.map(toXY)),
          60,
        )}
        {...STROKE}
        stroke={colors.firstCut}
        strokeWidth={30}
      />
      <Path d={areas('fairway')} {...STROKE} fill={colors.fairway} stroke={colors.firstCut} strokeWidth={6} />
      <Path d={areas('water')} fill={colors.water} />
      <Path d={linesPath(shapes('stream'))} {...STROKE} stroke={colors.water} strokeWidth={4} />
      <Path d={areas('tee')} fill={colors.tee} />
      <Path d={areas('bunker')} fill={colors.sand} />
      <Path d={areas('green')} fill={colors.green} />
      <Path d={dotsPath(markedGreens.map(toXY))} {...STROKE} stroke={colors.green} strokeWidth={26} />
      <Path
        d={dotsPath(holes.flatMap(({ trees }) => trees.map(toXY)))}
        {...STROKE}
        stroke={colors.wood}
        strokeWidth={11}
      />
      <Path
        d={linesPath(
          lines.map(({ line }) => line.map(toXY)),
          60,
        )}
        {...STROKE}
        stroke={MARKS.line}
        strokeOpacity={0.55}
        strokeWidth={width / 450}
      />
    </Svg>
  );
});
