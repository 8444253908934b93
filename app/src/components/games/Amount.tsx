import { signOf } from '@parlark/rules/games/words';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import type { TypeStyle } from '../../theme/type';
import { AppText } from '../common/AppText';

interface Props {
  value: number;
  /** Puts a value in words, without its sign. */
  format: (value: number) => string;
  type?: TypeStyle;
}

export function toneOf(value: number): Tone {
  return value === 0 ? 'onSurfaceVariant' : value > 0 ? 'better' : 'worse';
}

/** Winnings in green and losses in red, each with its sign. */
export function Amount({ value, format, type = 'figureSmall' }: Props): ReactNode {
  return (
    <AppText type={type} tone={toneOf(value)}>
      {signOf(value) + format(value)}
    </AppText>
  );
}
