import { LIMITS } from '@parlark/rules/limits';
import { requireOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { reportFailure } from '../common/feedback';
import { Field } from '../common/Field';

const PAUSE_MS = 1000;

/** The golfer's private note. It saves itself at each pause in typing, and on leaving. */
export function NoteField({ record: { round, players } }: { record: RoundRecord }): ReactNode {
  const { rounds, userId } = useAccount();
  const own = requireOwnCard(players, userId);
  const [typed, setTyped] = useState<string | null>(null);

  /** Only what has not been sent, so that leaving the screen cannot put it back over a newer note. */
  const isUnsaved = useRef(false);

  function type(text: string): void {
    isUnsaved.current = true;
    setTyped(text);
  }

  function save(): void {
    const isDeleted = !rounds.state.getState().records[round.id];
    if (typed === null || !isUnsaved.current || isDeleted) return;
    isUnsaved.current = false;
    rounds
      .change({
        route: 'PUT /rounds/:id/players/:playerId',
        input: { params: { id: round.id, playerId: own.id }, body: { note: typed.trim() } },
        label: `Your note on ${round.courseName}`,
        roundId: round.id,
      })
      .catch((error: unknown) => {
        isUnsaved.current = true;
        reportFailure(error);
      });
  }

  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  useEffect(() => () => saveLatest(), []);

  return (
    <Field
      multiline
      numberOfLines={3}
      label="Note"
      hint="Only you see it."
      maxLength={LIMITS.noteLength.max}
      value={typed ?? own.note}
      onChangeText={type}
      onBlur={save}
    />
  );
}
