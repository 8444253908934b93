import type { Tee } from '@parlark/rules/course/types';
import { hasScores, isInGame } from '@parlark/rules/group/players';
import { requireOwnCard } from '@parlark/rules/round/access';
import { teeForCard } from '@parlark/rules/round/layout';
import type { PlannedPlayer } from '@parlark/rules/round/plan';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import { askToConfirm } from '../../components/common/feedback';
import { useAccount } from '../../contexts/appContexts';
import type { Write } from '../../services/sync/writes';
import { useAction } from '../useAction';

export interface GroupActions {
  /** Adds the player, or changes what differs on their card. */
  save(player: PlannedPlayer, onSaved: () => void): void;
  toggleScorer(card: Player): void;
  handOver(card: Player): void;
  remove(card: Player): void;
}

interface Change {
  write: Write;
  question?: Parameters<typeof askToConfirm>[0];
}

/** Changes to a round's players. They go through the outbox, so they work with no signal. */
export function useGroupActions(record: RoundRecord, tees: readonly Tee[]): GroupActions {
  const { rounds, userId } = useAccount();
  const { id, groundHoles } = record.round;
  const paramsFor = (card: Player): { id: string; playerId: string } => ({ id, playerId: card.id });
  const { mutate } = useAction(async ({ write, question }: Change) => {
    if (!question || (await askToConfirm(question))) await rounds.change({ ...write, roundId: id });
  });

  function writeFor(player: PlannedPlayer): Write {
    const { name, teeId, handicapIndex } = player;
    const courseTee = tees.find((tee) => tee.id === teeId);
    const inPlay = record.players.find((other) => other.teeId === teeId);
    const placed =
      !inPlay && courseTee
        ? { teeId, tee: teeForCard(courseTee, groundHoles) }
        : (inPlay ?? requireOwnCard(record.players, userId));
    const tee = { teeId: placed.teeId, tee: placed.tee };
    const card = record.players.find((other) => other.id === player.id);
    if (!card) {
      const input = { params: { id }, body: { ...player, ...tee } };
      return { route: 'POST /rounds/:id/players', input, label: `Adding ${name}` };
    }
    const body = {
      ...(name !== card.name && { name }),
      ...(teeId !== card.teeId && tee),
      ...(handicapIndex !== card.handicapIndex && { handicapIndex }),
    };
    const input = { params: paramsFor(card), body };
    return { route: 'PUT /rounds/:id/players/:playerId', input, label: `${name}’s tee and handicap` };
  }

  return {
    save: (player, onSaved) => mutate({ write: writeFor(player) }, { onSuccess: onSaved }),

    toggleScorer(card) {
      const input = { params: paramsFor(card), body: { isScorer: !card.isScorer } };
      mutate({ write: { route: 'PUT /rounds/:id/players/:playerId/scorer', input, label: `${card.name} as scorer` } });
    },

    handOver(card) {
      const input = { params: paramsFor(card) };
      const message = 'They take over the scoring, players and games. You keep your own card.';
      mutate({
        write: {
          route: 'POST /rounds/:id/players/:playerId/hand-over',
          input,
          label: `Passing the round to ${card.name}`,
        },
        question: { title: `Pass the round to ${card.name}?`, message, confirmLabel: 'Pass it' },
      });
    },

    remove(card) {
      const isScored = hasScores(record, card);
      const keepsCard = card.userId !== null && (isScored || isInGame(record, card));
      const route = keepsCard ? 'POST /rounds/:id/players/:playerId/release' : 'DELETE /rounds/:id/players/:playerId';
      const message = keepsCard
        ? 'They lose sight of the round. Their scores stay on a guest’s card, which they can claim with a new invite.'
        : `Their card goes${isScored ? ', with every score on it. That cannot be undone' : ' too'}.`;
      // The rules refuse to remove a guest who is in a game, so there is nothing to confirm.
      const isRefused = !keepsCard && isInGame(record, card);
      const question = { title: `Remove ${card.name}?`, message, confirmLabel: 'Remove', danger: true };
      mutate({
        write: { route, input: { params: paramsFor(card) }, label: `Removing ${card.name}` },
        question: isRefused ? undefined : question,
      });
    },
  };
}
