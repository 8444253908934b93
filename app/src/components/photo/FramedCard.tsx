import { span } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';

const CELL = 24;
const LINES = [span(1, 9), [5, 4, 3, 6, 3, 5, 4, 5, 4], [4, 6, 4, 5, 5, 4, 3, 7, 5]];
const [WIDTH, HEIGHT] = [9 * CELL, LINES.length * CELL];
const RULES = `${span(1, 8)
  .map((column) => `M${column * CELL} ${CELL}V${HEIGHT}`)
  .join('')}M0 ${2 * CELL}H${WIDTH}`;

/** A paper card in a camera's viewfinder, for a `HeroPanel`. */
export function FramedCard(): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height={116} viewBox="0 0 264 116" aria-hidden>
      <G transform="translate(22 28) rotate(-3)">
        <Rect x={-4} y={-4} width={WIDTH + 8} height={HEIGHT + 8} rx={6} fill={colors.onHeader} />
        <Rect width={WIDTH} height={CELL} rx={3} fill={colors.selected} />
        <Path d={RULES} stroke={colors.selected} strokeOpacity={0.3} />
        <Circle cx={4.5 * CELL} cy={1.5 * CELL} r={10} fill={colors.gold} />
        {LINES.flatMap((figures, line) =>
          figures.map((figure, column) => (
            <Text
              key={`${line} ${column}`}
              x={(column + 0.5) * CELL}
              y={(line + 0.7) * CELL}
              fill={line === 0 ? colors.onSelected : colors.onGold}
              fontFamily={FONTS.semibold}
              fontSize={13}
              textAnchor="middle"
            >
              {figure}
            </Text>
          )),
        )}
      </G>
      <Path
        d="M2 24V2h22M240 2h22v22M262 92v22h-22M24 114H2V92"
        fill="none"
        stroke={colors.onHeaderAccent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
