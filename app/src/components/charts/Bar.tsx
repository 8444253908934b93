// Thin bars that picture a figure written beside them.
import { clamp } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';

interface Props {
  /** Places along the track run from 0 to 1. */
  from?: number;
  to: number;
  tick?: number;
  tone?: Tone;
  track?: Tone;
}

const along = (place: number): number => 100 * clamp(place, 0, 1);

export function Bar({ from = 0, to, tick, tone = 'secondary', track = 'tile' }: Props): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height={14} aria-hidden>
      <Rect y={3} width="100%" height={8} rx={4} fill={colors[track]} />
      <Rect x={`${along(from)}%`} y={3} width={`${along(to) - along(from)}%`} height={8} rx={4} fill={colors[tone]} />
      {tick !== undefined && <Rect x={`${along(tick) - 0.3}%`} width={2} height={14} rx={1} fill={colors.onSurface} />}
    </Svg>
  );
}

/** Runs right of the middle for better and left for worse; 1 and −1 are its ends. */
export function BalanceBar({ lead }: { lead: number }): ReactNode {
  const end = 0.5 + lead / 2;
  return <Bar from={Math.min(0.5, end)} to={Math.max(0.5, end)} tick={0.5} tone={lead < 0 ? 'worse' : 'secondary'} />;
}
