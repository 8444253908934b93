import type { GamePrompt } from '@parlark/rules/games/prompts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Calls } from '../../hooks/games/useCalls';
import type { Tone } from '../../theme/colors';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { ToggleChip } from './ToggleChip';

interface Props {
  prompts: GamePrompt[];
  make: Calls['make'];
  tone?: Tone;
  /** Leaves out the titles that the text around them already gives. */
  isIntroduced?: (prompt: GamePrompt) => boolean;
}

/** A row for each prompt. One tap makes a call, and another takes it back. */
export function PromptRows({ prompts, make, tone, isIntroduced }: Props): ReactNode {
  return prompts.map((prompt) => {
    const { gameId, title, detail, answers } = prompt;
    return (
      <Row key={gameId + title + detail} gap={SPACE.xs} role="group" aria-label={`${title}: ${detail}`}>
        {!isIntroduced?.(prompt) && (
          <View style={styles.title}>
            <AppText type="label" tone={tone} numberOfLines={1}>
              {title}
            </AppText>
            <AppText type="caption" tone={tone ?? 'onSurfaceVariant'} numberOfLines={2}>
              {detail}
            </AppText>
          </View>
        )}
        <Row wrap gap={SPACE.xs} style={styles.answers}>
          {answers.map(({ label, call }, position) => (
            <ToggleChip
              key={position}
              label={label}
              isOn={call.isOn}
              onPress={() => make([gameId], { ...call, isOn: !call.isOn })}
              style={styles.answer}
            />
          ))}
        </Row>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  title: { width: 68 },
  answers: { flex: 1 },
  answer: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
