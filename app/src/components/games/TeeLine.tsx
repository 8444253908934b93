import { teePrompts, type GamePrompt } from '@parlark/rules/games/prompts';
import { teeLineFor } from '@parlark/rules/games/teeLine';
import { findOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAccount } from '../../contexts/appContexts';
import { useCalls } from '../../hooks/games/useCalls';
import { FRAME_WIDTH, SPACE, TOUCH, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { PromptRows } from './PromptRows';

/** About two lines' worth. Anything longer is set smaller, and can be folded away. */
const SHORT_LINE = 60;

/** Characters per point of window width, at a font scale of 1. A longer line would cover the hole, so it starts folded. */
const MAX_UNFOLDED_LENGTH_RATIO = 0.31;

/** Less than this cannot hold the line and a row of answers. The score sheet has the same prompts. */
const MIN_HEIGHT_FOR_PROMPTS = 140;

const isWolfPick = ({ answers }: GamePrompt): boolean => answers.some(({ call }) => call.kind === 'wolf');

interface Props {
  record: RoundRecord;
  hole: number;
  maxHeight: number;
}

const Pill = memo(function Pill({ record, hole, maxHeight }: Props): ReactNode {
  const { callable, make } = useCalls(record);
  const [toggledHole, setToggledHole] = useState<number | null>(null);
  const { hillFoot } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const line = teeLineFor(record, hole, findOwnCard(record.players, useAccount().userId)?.id);
  // A pick that is in shows in the line, and gives its room back to the map. The score sheet can still change it.
  const prompts = teePrompts(record, hole, callable)
    .filter((prompt) => !isWolfPick(prompt) || prompt.answers.every(({ call }) => !call.isOn))
    .sort((a, b) => Number(isWolfPick(b)) - Number(isWolfPick(a)));
  if (!line) return null;

  const isToggled = toggledHole === hole;
  const isLong = line.length > (Math.min(width, FRAME_WIDTH) / fontScale) * MAX_UNFOLDED_LENGTH_RATIO;
  const isCramped = prompts.length > 0 && maxHeight < MIN_HEIGHT_FOR_PROMPTS;
  const isFolded = isToggled !== (isLong || isCramped);
  const showsPrompts = prompts.length > 0 && (!isFolded || (isLong && !isCramped));
  const text = (
    <AppText
      type={line.length > SHORT_LINE ? 'caption' : 'label'}
      weight="semibold"
      tone="onHeader"
      align="center"
      numberOfLines={isFolded ? 1 : undefined}
      maxFontSizeMultiplier={1.3}
      style={styles.text}
    >
      {line}
    </AppText>
  );
  return (
    <View style={[styles.pill, showsPrompts && styles.wide, { backgroundColor: hillFoot }]}>
      {line.length > SHORT_LINE || prompts.length > 0 || isFolded ? (
        <Tap aria-expanded={!isFolded} onPress={() => setToggledHole(isToggled ? null : hole)} style={styles.line}>
          {text}
          <Icon name={isFolded ? 'chevron-up' : 'chevron-down'} size={18} tone="onHeaderAccent" />
        </Tap>
      ) : (
        <View style={styles.line}>{text}</View>
      )}
      {showsPrompts && (
        <ScrollView contentContainerStyle={styles.prompts}>
          <PromptRows prompts={prompts} make={make} tone="onHeader" isIntroduced={isFolded ? undefined : isWolfPick} />
        </ScrollView>
      )}
    </View>
  );
});

/** Over the map: who gets a stroke, what is riding, and the calls of the tee. It never holds up the drawing of a score. */
export function TeeLine({ record, hole, maxHeight }: Props): ReactNode {
  return <Pill record={useDeferredValue(record)} hole={useDeferredValue(hole)} maxHeight={maxHeight} />;
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, minHeight: TOUCH, maxWidth: '100%', overflow: 'hidden', borderRadius: TOUCH / 2 },
  wide: { alignSelf: 'stretch' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  prompts: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
