import { scoreName } from '@parlark/rules/format';
import { LIMITS } from '@parlark/rules/limits';
import { span } from '@parlark/rules/numbers';
import type { ScoreChanges } from '@parlark/rules/round/types';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Tap } from '../common/Tap';

interface KeyProps {
  figure: string | number;
  caption?: string;
  isPar?: boolean;
  isSmall?: boolean;
  onPress: () => void;
}

function Key({ figure, caption, isPar, isSmall, onPress }: KeyProps): ReactNode {
  const backgroundColor = useColors()[isPar ? 'primary' : 'primaryContainer'];
  const tone = isPar ? 'onPrimary' : 'onPrimaryContainer';
  const label = typeof figure === 'number' ? [figure, caption].filter(Boolean).join(', ') : caption;
  return (
    <Tap aria-label={label} onPress={onPress} style={[styles.key, isSmall && styles.small, { backgroundColor }]}>
      <AppText type={isSmall ? 'figure' : 'figureLarge'} tone={tone} maxFontSizeMultiplier={1.2}>
        {figure}
      </AppText>
      {caption && !isSmall ? (
        <AppText type="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      ) : null}
    </Tap>
  );
}

interface Props {
  /** Decides which numbers are offered. It stays the same for the whole group, so that no key moves between taps. */
  centre: number;
  /** The par of the player whose turn it is, which names the keys. */
  par: number | null;
  /** Shows every number all the time, and no pick-up. */
  numbersOnly?: boolean;
  onScore: (changes: ScoreChanges) => void;
}

export const Keypad = memo(function Keypad({ centre, par, numbersOnly, onScore }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const showsAll = numbersOnly || isExpanded;
  const offered = showsAll ? span(LIMITS.strokes.min, LIMITS.strokes.max) : span(centre - 2, centre + 3);
  return (
    <Row wrap role="group" aria-label="Strokes" style={styles.keys}>
      {offered.map((strokes) => (
        <Key
          key={strokes}
          figure={strokes}
          caption={par === null ? undefined : scoreName(strokes, par)}
          isPar={strokes === par}
          isSmall={showsAll}
          onPress={() => {
            setIsExpanded(false);
            onScore({ strokes });
          }}
        />
      ))}
      {!showsAll && <Key figure="X" caption="Pick up" onPress={() => onScore({ pickedUp: true })} />}
      {!showsAll && <Key figure="…" caption={`1 to ${LIMITS.strokes.max}`} onPress={() => setIsExpanded(true)} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  keys: { alignItems: 'stretch' },
  key: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  small: { flexBasis: '17%', minHeight: TOUCH },
});
