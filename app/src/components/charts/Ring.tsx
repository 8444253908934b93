import { formatStat } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { ChartFrame, ChartText } from './ChartFrame';

const [RADIUS, THICKNESS, HEIGHT] = [35, 9, 104];
const ROUND = 2 * Math.PI * RADIUS;

/** A percentage as a part of a ring, over its name. */
export function Ring({ name, percent }: { name: string; percent: number | null }): ReactNode {
  const colors = useColors();
  const figure = formatStat(percent, 'percent');
  return (
    <ChartFrame label={`${name} ${figure}`} height={HEIGHT}>
      {(width) => {
        const ring = { cx: width / 2, cy: RADIUS + THICKNESS / 2 + 1, r: RADIUS, fill: 'none', strokeWidth: THICKNESS };
        return (
          <>
            <Circle {...ring} stroke={colors.tile} />
            {percent ? (
              <Circle
                {...ring}
                stroke={colors.secondary}
                strokeLinecap="round"
                strokeDasharray={`${(ROUND * percent) / 100} ${ROUND}`}
                transform={`rotate(-90 ${ring.cx} ${ring.cy})`}
              />
            ) : null}
            <ChartText
              x={ring.cx}
              y={ring.cy + 2}
              textAnchor="middle"
              fontSize={18}
              fontFamily={FONTS.bold}
              fill={colors.onSurface}
            >
              {figure}
            </ChartText>
            <ChartText x={ring.cx} y={HEIGHT - 9} textAnchor="middle">
              {name}
            </ChartText>
          </>
        );
      }}
    </ChartFrame>
  );
}
