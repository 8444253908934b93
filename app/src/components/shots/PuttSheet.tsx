import { lieChangedTo } from '@parlark/rules/shots/marking';
import type { ReactNode } from 'react';
import { ActionButton } from '../common/ActionButton';
import { Sheet } from '../common/Sheet';
import { PuttLength } from './ShotFields';
import { useHoleShots, type HoleInRound } from './useHoleShots';

/** Asks what GPS cannot measure. One tap answers it. */
export function PuttSheet({
  shotId,
  onClose,
  ...where
}: HoleInRound & { shotId?: string; onClose: () => void }): ReactNode {
  const tracked = useHoleShots(where);
  const shot = tracked.shots.find(({ id }) => id === shotId);
  if (!shot) return null;
  return (
    <Sheet title="How long is your first putt?" onClose={onClose}>
      <PuttLength tracked={tracked} shot={shot} onPaced={onClose} />
      <ActionButton
        kind="quiet"
        label="I’m just off the green"
        onPress={() => {
          tracked.change(shot, lieChangedTo(tracked, shot, 'fairway'));
          onClose();
        }}
      />
    </Sheet>
  );
}
