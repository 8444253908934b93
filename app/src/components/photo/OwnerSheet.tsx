import { LIMITS } from '@parlark/rules/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { RowOwner } from '../../hooks/pastRound/useRowClaims';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { askToDiscard } from '../common/feedback';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { FriendPicker } from '../friends/FriendPicker';

interface Props {
  takenUserIds: string[];
  onPick: (owner: RowOwner) => void;
  onClose: () => void;
}

/** Gives a row of the card to a guest or a friend. */
export function OwnerSheet({ takenUserIds, onPick, onClose }: Props): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: { name: '' } });
  const addGuest = (): void => void handleSubmit(({ name }) => onPick({ name: name.trim() }))();

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard('Leave this guest out?', 'They are not added yet.'))) onClose();
  }

  return (
    <Sheet flush title="Whose row is this?" onClose={() => void close()}>
      <View style={styles.guest}>
        <FormField
          control={control}
          name="name"
          label="Guest’s name"
          autoCapitalize="words"
          maxLength={LIMITS.nameLength.max}
          rules={{ validate: (name) => name.trim() !== '' || 'Enter a name.' }}
          onSubmitEditing={addGuest}
        />
        <ActionButton kind="tonal" label="Add guest" onPress={addGuest} />
      </View>
      <FriendPicker takenUserIds={takenUserIds} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  guest: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
});
