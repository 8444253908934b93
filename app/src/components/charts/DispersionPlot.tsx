import { inUnits, toMetres } from '@parlark/rules/distance/units';
import type { Units } from '@parlark/rules/golfer';
import { span } from '@parlark/rules/numbers';
import type { FullShot } from '@parlark/rules/shots/clubTable';
import type { ReactNode } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';
import { RADIUS, useColors } from '../../theme/theme';
import { ChartFrame, ChartText, scaleOf } from './ChartFrame';

const [HEIGHT, MARGIN] = [260, 26];
const LEAST_HALF_WIDTH_METRES = 20;
const MOST_RULES = 5;

interface Props {
  label: string;
  shots: (FullShot & { offLine: number })[];
  units: Units;
}

/** Where a club's shots finished, seen from above with the line of aim up the middle. */
export function DispersionPlot({ label, shots, units }: Props): ReactNode {
  const colors = useColors();
  const lengths = shots.map(({ metres }) => inUnits(metres, units));
  const [shortest, longest] = [Math.min(...lengths) - 1, Math.max(...lengths) + 1];
  const step = 10 * Math.ceil((longest - shortest) / MOST_RULES / 10);
  const rules = span(Math.floor(shortest / step), Math.ceil(longest / step)).map((at) => at * step);
  const y = scaleOf(
    [toMetres(Math.min(...rules), units), toMetres(Math.max(...rules), units)],
    [HEIGHT - MARGIN - 8, MARGIN - 8],
  );
  const halfWidth = Math.max(LEAST_HALF_WIDTH_METRES, ...shots.map(({ offLine }) => Math.abs(offLine)));
  return (
    <ChartFrame label={label} height={HEIGHT}>
      {(width) => {
        const x = scaleOf([-halfWidth, halfWidth], [2 * MARGIN, width - 2 * MARGIN]);
        return (
          <>
            <Rect width={width} height={HEIGHT} rx={RADIUS.chip} fill={colors.totals} />
            {rules.map((length) => {
              const level = y(toMetres(length, units));
              return (
                <G key={length}>
                  <Line x1={38} x2={width - 8} y1={level} y2={level} stroke={colors.outline} opacity={0.3} />
                  <ChartText x={8} y={level}>
                    {length}
                  </ChartText>
                </G>
              );
            })}
            <Line x1={x(0)} x2={x(0)} y1={8} y2={HEIGHT - MARGIN} stroke={colors.outline} strokeDasharray="4 4" />
            {(
              [
                [-1, 'left'],
                [1, 'right'],
              ] as const
            ).map(([side, name]) => (
              <ChartText
                key={name}
                x={x(side * halfWidth)}
                y={HEIGHT - 14}
                textAnchor="middle"
              >{`${inUnits(halfWidth, units)} ${name}`}</ChartText>
            ))}
            <ChartText x={x(0)} y={HEIGHT - 14} textAnchor="middle">
              On line
            </ChartText>
            {shots.map(({ id, metres, offLine, isMishit }) => (
              <Circle
                key={id}
                cx={x(offLine)}
                cy={y(metres)}
                r={5}
                fill={isMishit ? colors.worse : colors.secondary}
                stroke={colors.surface}
                strokeWidth={1}
              />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
