import type { GamePrompt } from '@parlark/rules/games/prompts';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Calls } from '../../hooks/useCalls';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { ToggleChip } from './ToggleChip';

interface Props {
  prompt: GamePrompt;
  make: Calls['make'];
  style?: StyleProp<ViewStyle>;
}

export const keyOfPrompt = ({ gameId, title }: GamePrompt): string => gameId + title;

/** One tap makes a call, and another takes it back. */
export function PromptChips({ prompt: { gameId, title, answers }, make, style }: Props): ReactNode {
  return (
    <Row wrap gap={SPACE.xs} role="group" aria-label={title} style={style}>
      {answers.map(({ label, call }, position) => (
        <ToggleChip
          key={position}
          label={label}
          isOn={call.isOn}
          onPress={() => make([gameId], { ...call, isOn: !call.isOn })}
        />
      ))}
    </Row>
  );
}

/** Prompts under their titles. */
export function PromptList({ prompts, make }: { prompts: GamePrompt[]; make: Calls['make'] }): ReactNode {
  return prompts.map((prompt) => (
    <View key={keyOfPrompt(prompt)} style={styles.prompt}>
      <AppText type="label" numberOfLines={1}>
        {prompt.title}
      </AppText>
      <PromptChips prompt={prompt} make={make} />
    </View>
  ));
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.xs },
});
