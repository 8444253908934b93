import type { XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { MARKS } from '../../theme/mapColors';
import { RADIUS, SHADOW } from '../../theme/theme';
import { AppText } from '../common/AppText';
import type { ShotTracking } from '../shots/useShotTracking';
import { Canvas } from './Canvas';
import { linesPath } from './drawing/paths';
import { Handle } from './Handle';

interface Props {
  shots: ShotTracking;
  screenOf: (point: Point) => XY;
  pointAt: (screen: XY) => Point;
}

/** The golfer's tracked shots on this hole, which can be dragged to where they were really played. */
export function ShotTrail({ shots: { trail, onPressShot, onMoveShot }, screenOf, pointAt }: Props): ReactNode {
  // A dropped shot stays put until the saved trail replaces the one it was dragged in.
  const [dragged, setDragged] = useState<{ id: string; point: Point; trail: typeof trail } | null>(null);
  const stops = trail.map((shot) => {
    return { ...shot, at: screenOf(dragged?.trail === trail && dragged.id === shot.id ? dragged.point : shot.point) };
  });
  if (stops.length === 0) return null;
  return (
    <>
      <Canvas>
        <Path d={linesPath([stops.map(({ at }) => at)])} fill="none" stroke={MARKS.flag} strokeWidth={2.5} />
      </Canvas>
      {stops.map(({ id, at, number, label }) => (
        <Handle
          key={id}
          label={label}
          at={at}
          onDrag={(to) => setDragged({ id, point: pointAt(to), trail })}
          onDrop={(to) => onMoveShot(id, pointAt(to))}
          onPress={() => onPressShot(id)}
        >
          <View style={styles.disc}>
            <AppText type="caption" weight="bold" tone="onGold" align="center" maxFontSizeMultiplier={1}>
              {number}
            </AppText>
          </View>
        </Handle>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 22,
    height: 22,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: MARKS.flag,
    boxShadow: SHADOW.card,
  },
});
