import type { CourseDetail, HoleShapes } from '@parlark/rules/course/types';
import type { XY } from '@parlark/rules/distance/plane';
import { isInBox } from '@parlark/rules/distance/shapes';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useGps } from '../../hooks/location/useGps';
import { MARKS } from '../../theme/mapColors';
import { RADIUS, SHADOW, SPACE, TOUCH, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { CourseGround } from './CourseGround';
import { markerSpots, overviewOf, type Overview } from './overview';

export interface Marker {
  key: string;
  shapes: HoleShapes;
  number: number | undefined;
  label: string;
  /** What the map calls it, where that is short enough to show. */
  hint?: string;
  /** None for a number that the map settles. */
  onPress?: () => void;
}

const ASPECT = 0.64;
const DISC = 26;

const placedAt = ({ x, y }: XY, scale: number): ViewStyle => ({ left: x * scale, top: y * scale });

function GolferDot({ overview, scale }: { overview: Overview; scale: number }): ReactNode {
  const { fix } = useGps();
  const spot = fix && overview.toXY(fix);
  if (!spot || !isInBox(spot, { min: { x: 0, y: 0 }, max: { x: overview.width, y: overview.height } })) return null;
  return <View role="img" aria-label="You" style={[styles.golfer, placedAt(spot, scale)]} />;
}

function North({ overview: { heading } }: { overview: Overview }): ReactNode {
  return (
    <View aria-hidden style={[styles.north, { backgroundColor: useColors().header }]}>
      <View style={{ transform: [{ rotate: `${-heading}deg` }] }}>
        <Icon name="arrow-up" size={16} tone="onHeader" />
      </View>
      <AppText type="caption" weight="bold" tone="onHeader">
        N
      </AppText>
    </View>
  );
}

export function NumberingMap({
  detail,
  markers,
  zoom,
}: {
  detail: CourseDetail;
  markers: Marker[];
  zoom: number;
}): ReactNode {
  const colors = useColors();
  const [frameWidth, setFrameWidth] = useState(0);
  const overview = useMemo(() => overviewOf(detail, ASPECT), [detail]);
  if (!overview) return null;

  const scale = (frameWidth * zoom) / overview.width;
  const spots = markerSpots(
    markers.map(({ shapes }) => shapes),
    overview,
    TOUCH / scale,
  );
  return (
    <ScrollView horizontal onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)} style={styles.frame}>
      {frameWidth > 0 && (
        <View style={{ width: overview.width * scale, height: overview.height * scale, overflow: 'hidden' }}>
          <CourseGround detail={detail} overview={overview} />
          <North overview={overview} />
          <GolferDot overview={overview} scale={scale} />
          {markers.map(({ key, number, label, hint, onPress }, at) => {
            const [fill, ink] = !onPress
              ? (['header', 'onHeader'] as const)
              : number
                ? (['gold', 'onGold'] as const)
                : (['surface', 'onSurfaceVariant'] as const);
            const disc = (
              <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
                <AppText type={number ? 'label' : 'caption'} tone={ink} maxFontSizeMultiplier={1}>
                  {number ?? `${hint ?? ''}?`}
                </AppText>
              </View>
            );
            const style = [styles.marker, placedAt(spots[at] ?? { x: 0, y: 0 }, scale)];
            return onPress ? (
              <Tap key={key} aria-label={label} onPress={onPress} style={style}>
                {disc}
              </Tap>
            ) : (
              <View key={key} role="img" aria-label={label} style={style}>
                {disc}
              </View>
            );
          })}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderRadius: RADIUS.hero },
  marker: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    margin: -TOUCH / 2,
    padding: (TOUCH - DISC) / 2,
    borderRadius: RADIUS.pill,
  },
  disc: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center', boxShadow: SHADOW.card },
  north: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
  },
  golfer: {
    position: 'absolute',
    width: 16,
    height: 16,
    margin: -8,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: MARKS.line,
    backgroundColor: MARKS.golfer,
  },
});
