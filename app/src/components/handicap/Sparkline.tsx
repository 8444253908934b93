import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useColors } from '../../theme/theme';

const [WIDTH, HEIGHT, INSET] = [160, 68, 6];

/** A move of a tenth or two must not look like a cliff. */
const LEAST_RANGE = 1;

/** The shape of a trend, ending in a gold dot. */
export function Sparkline({ values }: { values: number[] }): ReactNode {
  const colors = useColors();
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, position) => ({
    x: INSET + ((WIDTH - 2 * INSET) * position) / (values.length - 1),
    y: HEIGHT / 2 - ((HEIGHT - 2 * INSET) * (value - (low + high) / 2)) / Math.max(LEAST_RANGE, high - low),
  }));
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMaxYMid" aria-hidden>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.onHeaderAccent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={last.x} cy={last.y} r={5} fill={colors.gold} />
    </Svg>
  );
}
