import { scorePrompts } from '@parlark/rules/games/prompts';
import type { RoundRecord } from '@parlark/rules/round/types';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalls } from '../../hooks/games/useCalls';
import { SPACE } from '../../theme/theme';
import { PromptRows } from './PromptRows';

interface Props {
  record: RoundRecord;
  hole: number;
}

const Rows = memo(function Rows({ record, hole }: Props): ReactNode {
  const { callable, make } = useCalls(record);
  const prompts = scorePrompts(record, hole, callable);
  if (prompts.length === 0) return null;
  return (
    <View style={styles.rows}>
      <PromptRows prompts={prompts} make={make} />
    </View>
  );
});

/** A score is drawn first, and the games catch up with it just after. */
export function ScoreSheetCalls({ record, hole }: Props): ReactNode {
  return <Rows record={useDeferredValue(record)} hole={hole} />;
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
});
