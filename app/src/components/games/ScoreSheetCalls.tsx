import { scorePrompts } from '@parlark/rules/games/prompts';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalls } from '../../hooks/useCalls';
import { SPACE } from '../../theme/theme';
import { PromptRows } from './PromptRows';

export function ScoreSheetCalls({ record, hole }: { record: RoundRecord; hole: number }): ReactNode {
  const { callable, make } = useCalls(record);
  const prompts = scorePrompts(record, hole, callable);
  if (prompts.length === 0) return null;
  return (
    <View style={styles.rows}>
      <PromptRows prompts={prompts} make={make} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
});
