import { inUnits, toMetres } from '@parlark/rules/distance/units';
import { isWithin, LIMITS } from '@parlark/rules/limits';
import { CLUBS, type BagClub } from '@parlark/rules/shots/clubs';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { ActionButton } from '../common/ActionButton';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';

interface Props {
  entry: BagClub;
  onSave: (entry: BagClub) => void;
  onClose: () => void;
}

/** Asks how far a club goes. Closing it keeps a distance that was typed. */
export function DistanceSheet({ entry, onSave, onClose }: Props): ReactNode {
  const { units } = useMe();
  const saved = entry.metres === null ? '' : String(inUnits(entry.metres, units));
  const [text, setText] = useState(saved);
  const [isRefused, setIsRefused] = useState(false);
  const metres = text.trim() === '' ? null : toMetres(Number(text), units);
  const isValid = metres === null || isWithin(metres, LIMITS.clubMetres);
  const problem = `Enter a distance from ${inUnits(LIMITS.clubMetres.min, units)} to ${inUnits(LIMITS.clubMetres.max, units)}.`;

  function close(): void {
    if (isValid && text !== saved) onSave({ ...entry, metres });
    onClose();
  }

  const submit = (): void => (isValid ? close() : setIsRefused(true));
  return (
    <Sheet title={CLUBS[entry.club].name} onClose={close}>
      <Field
        autoFocus
        label={`Distance in ${units}`}
        inputMode="numeric"
        value={text}
        hint="A good ordinary shot, roll included"
        error={isRefused && !isValid ? problem : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <ActionButton label="Save" onPress={submit} />
    </Sheet>
  );
}
