import { requireOwnCard } from '@parlark/rules/round/access';
import type { ShotEdit } from '@parlark/rules/shots/types';
import { useCallback } from 'react';
import { useAccount } from '../../contexts/appContexts';

/** Stamps edits to the golfer's own shots and puts them in the outbox. */
export function useEditShots(): (roundId: string, edits: ShotEdit[]) => Promise<void> {
  const { rounds, device, userId } = useAccount();
  return useCallback(
    async (roundId, edits) => {
      const { round, players } = await rounds.open(roundId);
      const held = requireOwnCard(players, userId).shots;
      const shots = edits.map((edit) => {
        const replaced = Object.values(held.find(({ id }) => id === edit.id)?.stamps ?? {});
        return {
          ...edit,
          editedAt: device.timeOfEdit(replaced),
          editSeq: device.nextSeq(),
        };
      });
      await rounds.change({
        route: 'PUT /rounds/:id/shots',
        input: { params: { id: roundId }, body: { deviceId: device.id, shots } },
        label: `Your shot on hole ${edits[0]?.hole} at ${round.courseName}`,
        roundId,
      });
    },
    [rounds, device, userId],
  );
}
