import type { Tee } from '@parlark/rules/course/types';
import { HANDICAP_PROBLEM, formatHandicap, parseHandicap } from '@parlark/rules/format';
import { LIMITS } from '@parlark/rules/limits';
import { validateGuestName } from '@parlark/rules/names';
import type { PlannedPlayer } from '@parlark/rules/round/plan';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { askToDiscard } from '../common/feedback';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { TeeChoice } from '../course/TeeChoice';

interface Props {
  /** A guest with an empty name is a new one. */
  player: PlannedPlayer;
  /** Everyone in the round, with or without `player`. */
  group: readonly Pick<PlannedPlayer, 'id' | 'name'>[];
  tees: readonly Tee[];
  onSave: (player: PlannedPlayer) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** A sheet for one player's name, handicap and tee. Only a guest can be named. */
export function PlayerForm({ player, group, tees, onSave, onRemove, onClose }: Props): ReactNode {
  const [teeId, setTeeId] = useState(player.teeId);
  const handicap = player.handicapIndex === null ? '' : formatHandicap(player.handicapIndex);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: player.name, handicap } });
  const otherNames = group.filter(({ id }) => id !== player.id).map(({ name }) => name);
  const isChanged = formState.isDirty || teeId !== player.teeId;
  const submit = handleSubmit((typed) =>
    onSave({ ...player, teeId, name: typed.name.trim(), handicapIndex: parseHandicap(typed.handicap) ?? null }),
  );
  const save = (): void => void submit();

  async function close(): Promise<void> {
    if (!isChanged || (await askToDiscard('Discard your changes?', 'They are not saved yet.'))) onClose();
  }

  return (
    <Sheet title={player.name || 'New guest'} onClose={() => void close()}>
      {player.userId === null && (
        <FormField
          control={control}
          name="name"
          label="Name"
          autoFocus={player.name === ''}
          autoCapitalize="words"
          maxLength={LIMITS.nameLength.max}
          rules={{ validate: (name) => validateGuestName(name, otherNames) }}
          onSubmitEditing={save}
        />
      )}
      <FormField
        control={control}
        name="handicap"
        label="Handicap index"
        hint="Leave it blank to play without strokes."
        keyboardType="numbers-and-punctuation"
        rules={{ validate: (text) => parseHandicap(text) !== undefined || HANDICAP_PROBLEM }}
        onSubmitEditing={save}
      />
      <View style={styles.tees}>
        <TeeChoice tees={tees} teeId={teeId} onChoose={setTeeId} />
      </View>
      <ActionButton label={player.name ? 'Save' : 'Add guest'} onPress={save} />
      {onRemove && <ActionButton kind="danger" label="Remove from the round" onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tees: { marginHorizontal: -SPACE.lg },
});
