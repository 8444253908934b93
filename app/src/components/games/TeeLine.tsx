import { teePrompts } from '@parlark/rules/games/prompts';
import { teeLineFor } from '@parlark/rules/games/teeLine';
import { findOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/appContexts';
import { useCalls } from '../../hooks/useCalls';
import { go } from '../../navigation/go';
import { SPACE, TOUCH, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Tap } from '../common/Tap';
import { PromptChips, keyOfPrompt } from './PromptChips';

/** Over the map: who gets a stroke, what is riding, and the calls that can be made on the tee. */
export function TeeLine({ record, hole }: { record: RoundRecord; hole: number }): ReactNode {
  const { callable, make } = useCalls(record);
  const { hillFoot } = useColors();
  const line = teeLineFor(record, hole, findOwnCard(record.players, useAccount().userId)?.id);
  if (!line) return null;
  // A pick that is in shows in the line, and gives its room back to the map. The score sheet can still change it.
  const prompts = teePrompts(record, hole, callable).filter(
    ({ answers }) => !answers.some(({ call }) => call.kind === 'wolf' && call.isOn),
  );
  return (
    <View style={styles.column}>
      {prompts.map((prompt) => (
        <PromptChips key={keyOfPrompt(prompt)} prompt={prompt} make={make} style={styles.chips} />
      ))}
      <Tap
        onPress={() => go.to('RoundGames', { roundId: record.round.id })}
        style={[styles.pill, { backgroundColor: hillFoot }]}
      >
        <AppText type="label" tone="onHeader" align="center">
          {line}
        </AppText>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACE.xs, pointerEvents: 'box-none' },
  chips: { maxWidth: '100%', justifyContent: 'center', pointerEvents: 'box-none' },
  pill: {
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: TOUCH / 2,
    justifyContent: 'center',
  },
});
