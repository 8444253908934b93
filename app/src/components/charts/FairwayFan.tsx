import { toRadians } from '@parlark/rules/distance/point';
import { formatStat } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { ChartFrame, ChartText } from './ChartFrame';

const [HEIGHT, REACH, TEE_Y] = [152, 138, 142];
const WEDGE_DEGREES = 46;

/** Where drives finish, as seen from the tee. Shares are percentages. */
export function FairwayFan({ left, hit, right }: Record<'left' | 'hit' | 'right', number>): ReactNode {
  const colors = useColors();
  const miss = (isWorse: boolean): { fill: string; ink: string } =>
    isWorse ? { fill: colors.notice, ink: colors.onNotice } : { fill: colors.tile, ink: colors.onSurface };
  const wedges = [
    { name: 'Left', share: left, ...miss(left > right) },
    { name: 'Hit', share: hit, fill: colors.selected, ink: colors.onSelected },
    { name: 'Right', share: right, ...miss(right > left) },
  ];
  const label = `Tee shots, ${wedges.map(({ name, share }) => `${name} ${formatStat(share, 'percent')}`).join(', ')}`;
  return (
    <ChartFrame label={label} height={HEIGHT}>
      {(width) => {
        const outAt = (degrees: number, reach: number): [number, number] => [
          width / 2 + reach * Math.sin(toRadians(degrees)),
          TEE_Y - reach * Math.cos(toRadians(degrees)),
        ];
        return (
          <>
            {wedges.map(({ name, share, fill, ink }, at) => {
              const heading = (at - 1) * WEDGE_DEGREES;
              const [from, to] = [-0.5, 0.5].map((side) => outAt(heading + side * WEDGE_DEGREES, REACH).join(' '));
              const [x, y] = outAt(heading, REACH * 0.7);
              return (
                <G key={name}>
                  <Path
                    d={`M${width / 2} ${TEE_Y}L${from}A${REACH} ${REACH} 0 0 1 ${to}Z`}
                    fill={fill}
                    stroke={colors.surface}
                    strokeWidth={3}
                    strokeLinejoin="round"
                  />
                  <ChartText x={x} y={y - 6} textAnchor="middle" fontSize={20} fontFamily={FONTS.bold} fill={ink}>
                    {formatStat(share, 'percent')}
                  </ChartText>
                  <ChartText x={x} y={y + 11} textAnchor="middle" fill={ink}>
                    {name}
                  </ChartText>
                </G>
              );
            })}
            <Circle
              cx={width / 2}
              cy={TEE_Y}
              r={7}
              fill={colors.onSelected}
              stroke={colors.selected}
              strokeWidth={2.5}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
