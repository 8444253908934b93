// A green's heat map, contours and fall lines, drawn in the hole's metres.
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import { planeAt, type XY } from '@parlark/rules/distance/plane';
import { boxAround, closed, gapToLine, isInside, partWay } from '@parlark/rules/distance/shapes';
import { fallAt } from '@parlark/rules/greens/slope';
import type { GreenMap, Trace } from '@parlark/rules/greens/types';
import { span } from '@parlark/rules/numbers';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { MARKS, SLOPE_COLORS } from '../../theme/mapColors';
import { Clipped } from '../holeMap/drawing/Clipped';
import { linesPath, outlinesPath } from '../holeMap/drawing/paths';

const ARROWS_ACROSS = 13;
/** Below this slope, in per cent, the direction is mostly noise. */
const LEVEL = 0.4;

function arrow(middle: XY, tip: XY, barb: number): XY[][] {
  const angle = Math.atan2(tip.y - middle.y, tip.x - middle.x);
  const barbAt = (turn: number): XY => {
    return { x: tip.x - barb * Math.cos(angle + turn), y: tip.y - barb * Math.sin(angle + turn) };
  };
  return [
    [partWay(middle, tip, -1), tip],
    [barbAt(0.55), tip, barbAt(-0.55)],
  ];
}

/** Each points downhill, and is longer where it is steeper. */
function fallLines({ green, plane }: HolePlan, map: GreenMap): { lines: XY[][]; spacing: number } {
  const grid = planeAt(map.origin);
  const { min, max } = boxAround(green);
  const spacing = Math.max(max.x - min.x, (max.y - min.y) * 0.75) / ARROWS_ACROSS;
  const spots = span(0, Math.ceil((max.y - min.y) / spacing))
    .flatMap((row) => span(0, ARROWS_ACROSS).map((column) => ({ x: column + (row % 2) / 2, y: row })))
    .map(({ x, y }) => ({ x: min.x + x * spacing, y: min.y + y * spacing }))
    .filter((spot) => isInside(spot, green) && gapToLine(spot, closed(green)) > spacing * 0.4);

  const lines = spots.flatMap((spot) => {
    const here = grid.toXY(plane.toPoint(spot));
    const fall = fallAt(map, here);
    const percent = fall ? Math.hypot(fall.x, fall.y) : 0;
    if (!fall || percent < LEVEL) return [];
    const stretch = (spacing * Math.min(0.38, 0.14 + percent * 0.05)) / percent;
    const tip = plane.toXY(grid.toPoint({ x: here.x + fall.x * stretch, y: here.y + fall.y * stretch }));
    return arrow(spot, tip, spacing * 0.18);
  });
  return { lines, spacing };
}

export const Slopes = memo(function Slopes({ plan, map }: { plan: HolePlan; map: GreenMap }): ReactNode {
  const grid = planeAt(map.origin);
  const laidOut = (traces: Trace[]): XY[][] =>
    traces.map((trace) => trace.map(([x, y]) => plan.plane.toXY(grid.toPoint({ x, y }))));
  const outline = outlinesPath([plan.green]);
  const { lines, spacing } = fallLines(plan, map);
  const pen = spacing / 19;

  return (
    <>
      <Path d={outline} fill={SLOPE_COLORS[0]} />
      <Clipped to={outline}>
        {map.slopeBands.map((band, at) => (
          <Path key={at} d={outlinesPath(laidOut(band))} fill={SLOPE_COLORS[at + 1]} fillRule="evenodd" />
        ))}
        <Path d={linesPath(laidOut(map.contours), 1)} stroke={MARKS.line} strokeOpacity={0.8} strokeWidth={pen * 0.8} />
      </Clipped>
      <Path testID="fall-lines" d={linesPath(lines)} stroke={MARKS.slopeInk} strokeOpacity={0.7} strokeWidth={pen} />
      <Path d={outline} stroke={MARKS.line} strokeWidth={pen * 1.6} />
    </>
  );
});
