import type { CourseDetail } from '@parlark/rules/course/types';
import { isOnHole } from '@parlark/rules/distance/ahead';
import { isRough, type Fix } from '@parlark/rules/distance/fix';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import type { Point } from '@parlark/rules/distance/point';
import { boxAround } from '@parlark/rules/distance/shapes';
import { inUnits } from '@parlark/rules/distance/units';
import { isOnTeeOf } from '@parlark/rules/distance/whereabouts';
import { useMemo, type ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import type { ShotTracking } from '../shots/useShotTracking';
import { heldWithin, toGround, toScreen } from './camera';
import { Canvas } from './Canvas';
import { CREDITS_HEIGHT, framingGreen, framingHole, type Viewport } from './framing';
import { Ground } from './Ground';
import { Handle } from './Handle';
import { labelHole } from './holeLabels';
import { MapButton } from './MapButton';
import { MapControls } from './MapControls';
import { MapGestures } from './MapGestures';
import { MapLabel } from './MapLabel';
import { AimLines, Flag, GolferDot, Leaders } from './Marks';
import { useImagery } from './satellite/useImagery';
import { ShotTrail } from './ShotTrail';
import { useAim } from './useAim';
import { useCamera } from './useCamera';

interface Props {
  course: CourseDetail;
  plan: HolePlan;
  viewport: Viewport;
  fix: Fix | null;
  /** Roughly where the golfer is or last was. The map is framed from here, so it holds still between strides. */
  viewpoint: Point | null;
  /** Where the figures on the map are measured from; null hides them. */
  measureFrom: 'golfer' | 'tee' | null;
  shots: ShotTracking;
  adviseClub: (metres: number, isOnTee: boolean) => string | null;
  onSwipe: (step: 1 | -1) => void;
  /** More buttons, above the map's own. */
  children?: ReactNode;
}

const STYLE_BUTTONS = {
  satellite: { icon: 'satellite-variant', label: 'Show satellite' },
  drawing: { icon: 'map-outline', label: 'Show drawing' },
} as const;

const ROAMING_METRES = 60;

export function HoleMap(props: Props): ReactNode {
  const { course, plan, viewport, fix, viewpoint, measureFrom, shots, adviseClub, onSwipe, children } = props;
  const { toXY, toPoint } = plan.plane;
  const { units } = useMe();
  const imagery = useImagery();

  const [usual, limits] = useMemo(() => {
    const whole = framingHole(plan, plan.tee, viewport);
    const start = viewpoint && toXY(viewpoint);
    const rest = start && isOnHole(plan, start) ? framingHole(plan, start, viewport) : whole;
    return [rest, { ground: boxAround(plan.route, ROAMING_METRES), widest: Math.min(whole.scale, rest.scale) }];
  }, [plan, toXY, viewpoint, viewport]);
  const control = useCamera(usual, viewport, limits);
  const { camera } = control;

  const from = useMemo(() => (measureFrom === 'tee' ? plan.tee : fix && toXY(fix)), [measureFrom, plan, fix, toXY]);
  const [aim, moveTarget] = useAim(plan, from, units);
  const isOnTee = from !== null && isOnTeeOf(plan.hole, toPoint(from));
  const labels = labelHole({ plan, aim, trail: shots.trail }, camera, viewport, {
    distance: (metres) => String(inUnits(metres, units)),
    doubt: measureFrom === 'golfer' && fix && isRough(fix) ? '~' : '',
    isFromTee: measureFrom === 'tee',
    club: (metres) => adviseClub(metres, isOnTee),
  });

  const reach = { min: { x: 0, y: 0 }, max: { x: viewport.width, y: viewport.floor - CREDITS_HEIGHT } };
  const aimAt = (at: XY): void => moveTarget(toGround(camera, heldWithin(at, reach)));
  const screenOf = (point: Point): XY => toScreen(camera, toXY(point));
  const { other: otherStyle } = imagery;

  return (
    <>
      <Ground course={course} plan={plan} camera={camera} viewport={viewport} imagery={imagery} />
      <Canvas>
        <Leaders labels={labels} />
        {aim && <AimLines plan={plan} aim={aim} camera={camera} />}
        {plan.hole.greenCentre && <Flag at={toScreen(camera, plan.flag)} />}
        {fix && <GolferDot at={screenOf(fix)} doubt={(fix.accuracy ?? 0) * camera.scale} />}
      </Canvas>
      <MapGestures label="Map of the hole" height={reach.max.y} control={control} onTap={aimAt} onSwipe={onSwipe} />
      <ShotTrail shots={shots} screenOf={screenOf} pointAt={(at) => toPoint(toGround(camera, at))} />
      {labels.map((label) => (
        <MapLabel key={label.key} label={label} />
      ))}
      {aim && <Handle label="Target" at={toScreen(camera, aim.target)} onDrag={aimAt} />}
      <MapControls side="left" viewport={viewport}>
        {otherStyle && <MapButton {...STYLE_BUTTONS[otherStyle]} onPress={() => imagery.change(otherStyle)} />}
        {children}
        {control.isZoomed ? (
          <MapButton icon="fit-to-screen-outline" label="Fit the hole" onPress={() => control.moveTo(null)} />
        ) : (
          <MapButton
            icon="magnify-plus-outline"
            label="Zoom to the green"
            onPress={() => control.moveTo(framingGreen(plan, viewport))}
          />
        )}
      </MapControls>
    </>
  );
}
