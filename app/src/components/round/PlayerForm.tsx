import { GENDER_LABELS } from '@parlark/rules/course/labels';
import type { Tee } from '@parlark/rules/course/types';
import { UNIT_SYMBOL, inUnits } from '@parlark/rules/distance/units';
import { HANDICAP_PROBLEM, formatHandicap, parseHandicap } from '@parlark/rules/format';
import type { Units } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { sumIfKnown } from '@parlark/rules/numbers';
import type { PlannedPlayer } from '@parlark/rules/round/plan';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { askToConfirm } from '../common/feedback';
import { FormField } from '../common/FormField';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { Tap } from '../common/Tap';

interface Props {
  /** A guest with an empty name is a new one. */
  player: PlannedPlayer;
  tees: readonly Tee[];
  onSave: (player: PlannedPlayer) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function describeTee({ gender, rating, slope, holes, confirmed }: Tee, units: Units): string {
  const metres = sumIfKnown(holes.map((hole) => hole.metres));
  const parts = [
    gender && GENDER_LABELS[gender],
    metres && `${inUnits(metres, units).toLocaleString()} ${UNIT_SYMBOL[units]}`,
    rating === null ? 'Unrated' : `${rating.toFixed(1)} / ${slope}`,
    !confirmed && 'A golfer’s entry, unconfirmed',
  ];
  return parts.filter(Boolean).join(' · ');
}

/** A sheet for one player's name, handicap and tee. Only a guest can be named. */
export function PlayerForm({ player, tees, onSave, onRemove, onClose }: Props): ReactNode {
  const { units } = useMe();
  const [teeId, setTeeId] = useState(player.teeId);
  const handicap = player.handicapIndex === null ? '' : formatHandicap(player.handicapIndex);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: player.name, handicap } });
  const isChanged = formState.isDirty || teeId !== player.teeId;
  const submit = handleSubmit((typed) =>
    onSave({ ...player, teeId, name: typed.name.trim(), handicapIndex: parseHandicap(typed.handicap) ?? null }),
  );
  const save = (): void => void submit();

  async function close(): Promise<void> {
    const question = { title: 'Discard your changes?', message: 'They are not saved yet.', confirmLabel: 'Discard' };
    if (!isChanged || (await askToConfirm({ ...question, cancelLabel: 'Keep editing', danger: true }))) onClose();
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
          rules={{ validate: (name) => name.trim() !== '' || 'Enter a name.' }}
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
      <View role="radiogroup" aria-label="Tee" style={styles.tees}>
        {tees.map((tee) => (
          <Tap key={tee.id} role="radio" aria-checked={tee.id === teeId} onPress={() => setTeeId(tee.id)}>
            <MenuRow
              icon={tee.id === teeId ? 'radiobox-marked' : 'radiobox-blank'}
              title={tee.name}
              detail={describeTee(tee, units)}
            />
          </Tap>
        ))}
      </View>
      <ActionButton label={player.name ? 'Save' : 'Add guest'} onPress={save} />
      {onRemove && <ActionButton kind="danger" label="Remove from the round" onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tees: { marginHorizontal: -SPACE.lg },
});
