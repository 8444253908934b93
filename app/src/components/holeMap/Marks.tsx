// The lines and dots drawn over the ground, in screen points.
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import type { XY } from '@parlark/rules/distance/plane';
import { gap, leastBy } from '@parlark/rules/distance/shapes';
import { clamp } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { MARKS } from '../../theme/mapColors';
import { middleOf, toScreen, type Camera } from './camera';
import { dotsPath, linesPath } from './drawing/paths';
import { arcOf } from './holeLabels';
import type { PlacedLabel } from './labels';
import type { Aim } from './useAim';

export function Flag({
  at,
  color = MARKS.flag,
  pole = MARKS.line,
}: {
  at: XY;
  color?: string;
  pole?: string;
}): ReactNode {
  return (
    <G transform={`translate(${at.x} ${at.y})`} strokeLinecap="round">
      <Path d="M0 0L13 9" stroke={MARKS.lineShadow} strokeWidth={2} />
      <Ellipse rx={3.5} ry={2.5} fill={MARKS.slopeInk} />
      <Path d="M0 0V-29" stroke={pole} strokeWidth={2} />
      <Path d="M1 -30L18 -23.5L1 -17Z" fill={color} />
    </G>
  );
}

/** `doubt` is the fix's accuracy, in screen points. */
export function GolferDot({ at, doubt }: { at: XY; doubt: number }): ReactNode {
  return (
    <>
      <Circle cx={at.x} cy={at.y} r={clamp(doubt, 17, 120)} fill={MARKS.golferHalo} />
      <Circle testID="golfer" cx={at.x} cy={at.y} r={8} fill={MARKS.golfer} stroke={MARKS.line} strokeWidth={3} />
    </>
  );
}

export function AimLines({ plan, aim, camera }: { plan: HolePlan; aim: Aim; camera: Camera }): ReactNode {
  const pathOf = (lines: XY[][]): string => linesPath(lines.map((line) => line.map((spot) => toScreen(camera, spot))));
  const shots = pathOf([[aim.from, aim.target, plan.flag]]);
  const target = toScreen(camera, aim.target);
  return (
    <G fill="none" stroke={MARKS.line} strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathOf(aim.layUps.map((layUp) => arcOf(plan, layUp)))} strokeWidth={1.5} strokeDasharray={[3, 5]} />
      <Path d={shots} stroke={MARKS.lineShadow} strokeWidth={4} />
      <Path d={shots} strokeWidth={2} />
      <Circle cx={target.x} cy={target.y} r={21} stroke={MARKS.lineShadow} strokeWidth={5} />
      <Circle cx={target.x} cy={target.y} r={21} fill={MARKS.targetFill} strokeWidth={2.5} />
      <Circle cx={target.x} cy={target.y} r={2.5} fill={MARKS.line} />
    </G>
  );
}

/** Ties each hazard's figures to the nearest part of it. */
export function Leaders({ labels }: { labels: PlacedLabel[] }): ReactNode {
  const ties = labels.flatMap(({ box, subject = [] }) => {
    const start = middleOf(box);
    const end = leastBy(subject, (spot) => gap(spot, start));
    return end ? { start, end } : [];
  });
  return (
    <G fill="none" stroke={MARKS.line} strokeLinecap="round">
      <Path d={linesPath(ties.map(({ start, end }) => [start, end]))} strokeOpacity={0.75} strokeWidth={1} />
      <Path d={dotsPath(ties.map(({ end }) => end))} strokeWidth={4} />
    </G>
  );
}
