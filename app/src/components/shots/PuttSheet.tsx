import type { ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { ActionButton } from '../common/ActionButton';
import { KeyGrid } from '../common/KeyGrid';
import { Sheet } from '../common/Sheet';
import { PUTT_UNITS } from './describeShot';

export function PuttLength(choice: { value: number | null; onChange: (puttMetres: number) => void }): ReactNode {
  const { name, metres, usual } = PUTT_UNITS[useMe().units];
  const options = usual.map((length) => ({ value: length * metres, label: String(length), name: `${length} ${name}` }));
  return <KeyGrid label={`Length in ${name}`} columns={6} options={options} {...choice} />;
}

interface Props {
  onPaced: (puttMetres: number) => void;
  /** The way out for a golfer who is not putting after all. */
  otherwise: { label: string; onPress: () => void };
  onClose: () => void;
}

/** Asks what GPS cannot measure. One tap answers it. */
export function PuttSheet({ onPaced, otherwise, onClose }: Props): ReactNode {
  function answer(puttMetres: number): void {
    onPaced(puttMetres);
    onClose();
  }
  return (
    <Sheet title="Length of your first putt" onClose={onClose}>
      <PuttLength value={null} onChange={answer} />
      <ActionButton kind="quiet" {...otherwise} />
    </Sheet>
  );
}
