import { countOf } from '@parlark/rules/format';
import type { CardHole } from '@parlark/rules/round/card';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { TYPE } from '../../theme/type';

const SIZE = 22;

/** A hole's score as a card marks it: a gold disc under par, a square over, and a ring for two or more either way. */
export function ScoreMark({ strokes, pickedUp, par }: Pick<CardHole, 'strokes' | 'pickedUp' | 'par'>): ReactNode {
  const colors = useColors();
  if (strokes === null && !pickedUp) return null;
  const toPar = strokes === null || par === null ? 0 : strokes - par;
  const edge = toPar < 0 ? colors.gold : colors.outline;
  const mark = (
    <Text
      allowFontScaling={false}
      style={[
        styles.mark,
        { color: colors.onSurface, borderColor: toPar === 0 ? 'transparent' : edge },
        toPar < 0 && { borderRadius: SIZE / 2, backgroundColor: colors.gold, color: colors.onGold },
        (strokes ?? 0) > 9 && styles.twoDigits,
      ]}
    >
      {strokes ?? 'X'}
    </Text>
  );
  if (Math.abs(toPar) < 2) return mark;
  return <View style={[styles.ring, { borderColor: edge }, toPar < 0 && { borderRadius: SIZE }]}>{mark}</View>;
}

/** A dot for each handicap stroke on a hole, or a plus where a stroke is given back. */
export function strokeDots(received: number | null): string {
  return received !== null && received < 0 ? '+'.repeat(-received) : '•'.repeat(received ?? 0);
}

/** What a screen reader says in place of the mark and its dots. */
export function spokenScore({
  strokes,
  pickedUp,
  received,
}: Pick<CardHole, 'strokes' | 'pickedUp' | 'received'>): string {
  const score = String(strokes ?? (pickedUp ? 'picked up' : 'blank'));
  return received ? `${score}, ${received > 0 ? 'gets' : 'gives'} ${countOf(Math.abs(received), 'stroke')}` : score;
}

const styles = StyleSheet.create({
  mark: {
    ...TYPE.figureSmall,
    fontSize: 15,
    width: SIZE,
    height: SIZE,
    lineHeight: SIZE - 2,
    borderWidth: 1,
    borderRadius: 3,
    textAlign: 'center',
  },
  ring: { padding: 1, borderWidth: 1, borderRadius: 5 },
  twoDigits: { fontSize: 13 },
});
