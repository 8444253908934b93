import type { ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { ChartFrame, ChartText, scaleOf } from './ChartFrame';

interface Series {
  /** Oldest first. */
  values: readonly number[];
  /** When each value held. Without them the values are evenly spaced. */
  times?: readonly number[];
}

interface Props extends Series {
  label: string;
  /** A second, dashed line in the `tertiary` tone. */
  rival?: Series;
  height?: number;
  /** Takes the colours of a `HeroPanel`. */
  onHero?: boolean;
  /** Adds ruled lines at the highest and lowest value, and captions under both ends. Without it, a bare line. */
  axes?: { format: (value: number) => string; first: string; last: string };
}

const EDGE = 8;
const FIGURES_WIDTH = 44;
const CAPTIONS_HEIGHT = 24;
const MOST_DOTS = 25;
const STROKE = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

const rangeOf = (values: number[]): [number, number] => [Math.min(...values), Math.max(...values)];

const pointsOf = (series?: Series): [time: number, value: number][] =>
  series?.values.map((value, at) => [series.times?.[at] ?? at, value]) ?? [];

/** A figure over time, ending in a gold dot. */
export function TrendChart({ label, rival, axes, onHero, height = axes ? 150 : 64, ...series }: Props): ReactNode {
  const colors = useColors();
  const [line, rule, ink] = onHero
    ? [colors.onHeaderAccent, colors.headerRule, colors.onHeader]
    : [colors.secondary, colors.outlineVariant, colors.onSurfaceVariant];
  const [own, theirs] = [pointsOf(series), pointsOf(rival)];
  const all = [...own, ...theirs];
  if (all.length === 0) return null;
  const extremes = rangeOf(all.map(([, value]) => value));
  const left = axes ? FIGURES_WIDTH : EDGE;
  const foot = height - EDGE - (axes ? CAPTIONS_HEIGHT : 0);
  const y = scaleOf(extremes, [foot, EDGE]);
  const [first, latest, theirLatest] = [own[0], own.at(-1), theirs.at(-1)];

  return (
    <ChartFrame label={label} height={height}>
      {(width) => {
        const x = scaleOf(rangeOf(all.map(([time]) => time)), [left, width - EDGE]);
        const through = (points: typeof own): string =>
          `M${points.map(([time, value]) => `${x(time).toFixed(1)} ${y(value).toFixed(1)}`).join('L')}`;
        return (
          <>
            {axes && (
              <>
                {[...new Set(extremes)].map((value) => (
                  <G key={value}>
                    <Line x1={left} x2={width} y1={y(value)} y2={y(value)} stroke={rule} strokeDasharray="3 4" />
                    <ChartText x={0} y={y(value)} fill={ink}>
                      {axes.format(value)}
                    </ChartText>
                  </G>
                ))}
                {first && !rival && (
                  <Path d={`${through(own)}V${foot + EDGE}H${x(first[0])}Z`} fill={line} opacity={0.12} />
                )}
                {own.length <= MOST_DOTS &&
                  own.map(([time, value], at) => <Circle key={at} cx={x(time)} cy={y(value)} r={3} fill={line} />)}
                <ChartText x={left} y={height - EDGE} fill={ink}>
                  {axes.first}
                </ChartText>
                <ChartText x={width} y={height - EDGE} fill={ink} textAnchor="end">
                  {axes.last}
                </ChartText>
              </>
            )}
            {theirLatest && (
              <>
                <Path d={through(theirs)} stroke={colors.tertiary} strokeDasharray="5 5" {...STROKE} />
                <Circle cx={x(theirLatest[0])} cy={y(theirLatest[1])} r={4.5} fill={colors.tertiary} />
              </>
            )}
            {latest && (
              <>
                <Path d={through(own)} stroke={line} {...STROKE} />
                <Circle
                  cx={x(latest[0])}
                  cy={y(latest[1])}
                  r={5.5}
                  fill={colors.gold}
                  stroke={line}
                  strokeWidth={onHero ? 0 : 1.5}
                />
              </>
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
