import type { ReactNode } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { ChartFrame, ChartText, scaleOf } from './ChartFrame';

export interface Column {
  name: string;
  size: number;
  /** Written above the column. */
  figure?: string;
  tone?: Tone;
}

const [HEADROOM, NAMES_HEIGHT, WIDEST] = [24, 22, 44];

export function ColumnChart({
  label,
  columns,
  height = 132,
}: {
  label: string;
  columns: Column[];
  height?: number;
}): ReactNode {
  const colors = useColors();
  const sizes = columns.map(({ size }) => size);
  const y = scaleOf([Math.min(0, ...sizes), Math.max(Number.MIN_VALUE, ...sizes)], [height - NAMES_HEIGHT, HEADROOM]);
  const figures = columns.flatMap(({ name, figure }) => (figure ? `${name} ${figure}` : []));
  return (
    <ChartFrame label={[label, ...figures].join(', ')} height={height}>
      {(width) => {
        const slot = width / columns.length;
        const thickness = Math.min(WIDEST, slot * 0.7);
        return (
          <>
            <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.outlineVariant} />
            {columns.map(({ name, size, figure, tone = 'secondary' }, at) => {
              const [middle, top] = [slot * (at + 0.5), Math.min(y(0), y(size))];
              return (
                <G key={name}>
                  <Rect
                    x={middle - thickness / 2}
                    y={top}
                    width={thickness}
                    height={Math.abs(y(size) - y(0))}
                    rx={4}
                    fill={colors[tone]}
                  />
                  <ChartText
                    x={middle}
                    y={top - 11}
                    textAnchor="middle"
                    fontSize={16}
                    fontFamily={FONTS.bold}
                    fill={colors.onSurface}
                  >
                    {figure}
                  </ChartText>
                  <ChartText x={middle} y={height - 9} textAnchor="middle" fontSize={Math.min(12, slot * 0.62)}>
                    {name}
                  </ChartText>
                </G>
              );
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}
