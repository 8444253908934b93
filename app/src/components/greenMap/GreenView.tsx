import type { CourseDetail } from '@parlark/rules/course/types';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround, gap, leastBy, partWay } from '@parlark/rules/distance/shapes';
import { covers, readPutt } from '@parlark/rules/greens/slope';
import type { GreenMap } from '@parlark/rules/greens/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { MARKS } from '../../theme/mapColors';
import { SPACE } from '../../theme/theme';
import { Row } from '../common/Row';
import { fitting, toGround, toScreen } from '../holeMap/camera';
import { Canvas, GroundCanvas } from '../holeMap/Canvas';
import { HoleDrawing } from '../holeMap/drawing/HoleDrawing';
import { linesPath } from '../holeMap/drawing/paths';
import type { Viewport } from '../holeMap/framing';
import { Handle } from '../holeMap/Handle';
import { MapButton } from '../holeMap/MapButton';
import { MapGestures } from '../holeMap/MapGestures';
import { Flag } from '../holeMap/Marks';
import { useCamera } from '../holeMap/useCamera';
import { PuttReading } from './PuttReading';
import { SlopeLegend } from './SlopeLegend';
import { Slopes } from './Slopes';

interface Props {
  course: CourseDetail;
  plan: HolePlan;
  map: GreenMap;
  viewport: Viewport;
  golfer: Point | null;
  /** Where the golfer has put the pin, if they have. */
  pin: Point | null;
  onMovePin: (pin: Point) => void;
  onClose: () => void;
}

const CLOSEST_UNASKED = 22;
const CLEAR_OF_PIN_METRES = 3;

/** At the golfer's feet if they are on the green, and otherwise near its front. */
function firstBall({ plane, green, flag, tee }: HolePlan, map: GreenMap, golfer: Point | null): Point {
  if (golfer && covers(map, golfer) && gap(plane.toXY(golfer), flag) > CLEAR_OF_PIN_METRES) return golfer;
  return plane.toPoint(partWay(leastBy(green, (spot) => gap(spot, tee)) ?? flag, flag, 0.25));
}

export function GreenView({ course, plan, map, viewport, golfer, onMovePin, onClose, ...placed }: Props): ReactNode {
  const { toXY, toPoint } = plan.plane;
  const [ball, setBall] = useState(() => firstBall(plan, map, golfer));
  const pin = placed.pin ?? toPoint(plan.flag);

  const ground = boxAround(plan.green, 1.5);
  const frame = { min: { x: 0, y: 116 }, max: { x: viewport.width, y: viewport.floor - 64 } };
  const usual = fitting(ground, frame, CLOSEST_UNASKED);
  const control = useCamera(usual, viewport, { ground, widest: usual.scale });
  const [ballAt, pinAt] = [toScreen(control.camera, toXY(ball)), toScreen(control.camera, toXY(pin))];
  const line = linesPath([[ballAt, pinAt]]);

  function place(move: (point: Point) => void, at: XY): void {
    const point = toPoint(toGround(control.camera, at));
    if (covers(map, point)) move(point);
  }

  return (
    <>
      <GroundCanvas camera={control.camera}>
        <HoleDrawing course={course} plan={plan} />
        <Slopes plan={plan} map={map} />
      </GroundCanvas>
      <Canvas>
        <Path d={line} stroke={MARKS.line} strokeWidth={5} />
        <Path d={line} stroke={MARKS.slopeInk} strokeWidth={2.5} strokeDasharray={[6, 5]} />
        {[pinAt, ballAt].map(({ x, y }, at) => (
          <Circle key={at} cx={x} cy={y} r={17} fill={MARKS.lineShadow} stroke={MARKS.line} strokeWidth={1.5} />
        ))}
        <Circle cx={ballAt.x} cy={ballAt.y} r={7} fill={MARKS.line} stroke={MARKS.slopeInk} strokeWidth={1.5} />
        <Flag at={pinAt} color={MARKS.pin} pole={MARKS.slopeInk} />
      </Canvas>
      <MapGestures
        label="Slopes of the green"
        height={viewport.floor}
        control={control}
        onTap={(at) => place(onMovePin, at)}
      />
      <Handle label="Pin" at={pinAt} onDrag={(to) => place(onMovePin, to)} />
      <Handle label="Ball" at={ballAt} onDrag={(to) => place(setBall, to)} />
      <PuttReading putt={readPutt(map, ball, pin)} />
      <Row style={[styles.foot, { bottom: viewport.height - viewport.floor + SPACE.sm }]}>
        <MapButton icon="arrow-left" label="Back to the hole" onPress={onClose} />
        <SlopeLegend />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: SPACE.md, right: SPACE.md },
});
