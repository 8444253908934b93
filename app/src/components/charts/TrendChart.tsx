import type { ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { ChartFrame, ChartText, scaleOf } from './ChartFrame';

interface Props {
  /** Oldest first. */
  values: readonly number[];
  label: string;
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

/** A figure over time, ending in a gold dot. */
export function TrendChart({ values, label, axes, onHero, height = axes ? 150 : 64 }: Props): ReactNode {
  const colors = useColors();
  const [line, rule, ink] = onHero
    ? [colors.onHeaderAccent, colors.headerRule, colors.onHeader]
    : [colors.secondary, colors.outlineVariant, colors.onSurfaceVariant];
  const latest = values.at(-1);
  if (latest === undefined) return null;
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const left = axes ? FIGURES_WIDTH : EDGE;
  const foot = height - EDGE - (axes ? CAPTIONS_HEIGHT : 0);
  const y = scaleOf([low, high], [foot, EDGE]);

  return (
    <ChartFrame label={label} height={height}>
      {(width) => {
        const x = scaleOf([0, values.length - 1], [left, width - EDGE]);
        const path = `M${values.map((value, at) => `${x(at).toFixed(1)} ${y(value).toFixed(1)}`).join('L')}`;
        return (
          <>
            {axes && (
              <>
                {[...new Set([low, high])].map((value) => (
                  <G key={value}>
                    <Line x1={left} x2={width} y1={y(value)} y2={y(value)} stroke={rule} strokeDasharray="3 4" />
                    <ChartText x={0} y={y(value)} fill={ink}>
                      {axes.format(value)}
                    </ChartText>
                  </G>
                ))}
                <Path d={`${path}V${foot + EDGE}H${x(0)}Z`} fill={line} opacity={0.12} />
                {values.length <= MOST_DOTS &&
                  values.map((value, at) => <Circle key={at} cx={x(at)} cy={y(value)} r={3} fill={line} />)}
                <ChartText x={left} y={height - EDGE} fill={ink}>
                  {axes.first}
                </ChartText>
                <ChartText x={width} y={height - EDGE} fill={ink} textAnchor="end">
                  {axes.last}
                </ChartText>
              </>
            )}
            <Path d={path} fill="none" stroke={line} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round" />
            <Circle
              cx={x(values.length - 1)}
              cy={y(latest)}
              r={5.5}
              fill={colors.gold}
              stroke={line}
              strokeWidth={onHero ? 0 : 1.5}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
