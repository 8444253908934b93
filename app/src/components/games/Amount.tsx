import { formatMoney, type Currency } from '@parlark/rules/games/currencies';
import { signOf } from '@parlark/rules/games/words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { TypeStyle } from '../../theme/type';
import { AppText } from '../common/AppText';

interface Props {
  value: number;
  /** Puts a value in words, without its sign. */
  format: (value: number) => string;
  type?: TypeStyle;
}

function toneOf(value: number): Tone {
  return value === 0 ? 'onSurfaceVariant' : value > 0 ? 'better' : 'worse';
}

/** Winnings in green and losses in red, each with its sign. */
export function Amount({ value, format, type = 'figureSmall' }: Props): ReactNode {
  return (
    <AppText type={type} tone={toneOf(value)} style={styles.amount}>
      {signOf(value) + format(value)}
    </AppText>
  );
}

const LONGEST_HEADLINE = 7;

/** The headline of a `HeroPanel`. A long sum is set smaller, to stay on one line of a small phone. */
export function HeroAmount({ cents, currency }: { cents: number; currency: Currency }): ReactNode {
  const text = signOf(cents) + formatMoney(cents, currency);
  return (
    <AppText type={text.length > LONGEST_HEADLINE ? 'figureLarge' : 'figureHero'} tone="onHeader">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
