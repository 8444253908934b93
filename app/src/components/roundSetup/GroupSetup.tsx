import type { Tee } from '@parlark/rules/course/types';
import { LIMITS } from '@parlark/rules/limits';
import type { PlannedPlayer } from '@parlark/rules/round/plan';
import type { Player } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { describeCard } from '../round/describeRound';
import { PlayerForm } from '../round/PlayerForm';
import { AddPlayerSheet } from './AddPlayerSheet';

interface Props {
  planned: PlannedPlayer[];
  /** The cards that the plan would start with, which have each player's tee and strokes worked out. */
  cards: Player[];
  tees: readonly Tee[];
  onChange: (players: PlannedPlayer[]) => void;
}

export function GroupSetup({ planned, cards, tees, onChange }: Props): ReactNode {
  const { userId } = useAccount();
  const { newId } = useServices();
  const [open, setOpen] = useState<PlannedPlayer | 'adding' | null>(null);
  const isPlanned = (player: PlannedPlayer): boolean => planned.some(({ id }) => id === player.id);

  function settle(players: PlannedPlayer[]): void {
    setOpen(null);
    onChange(players);
  }

  function save(player: PlannedPlayer): void {
    settle(
      isPlanned(player) ? planned.map((other) => (other.id === player.id ? player : other)) : [...planned, player],
    );
  }

  return (
    <Section title="Players">
      <Panel flush>
        {cards.map((card) => {
          const { id, name, teeId, handicapIndex } = card;
          return (
            <MenuRow
              key={id}
              icon="account"
              title={card.userId === userId ? 'You' : name}
              detail={describeCard(card)}
              onPress={() => setOpen({ id, userId: card.userId, name, teeId, handicapIndex })}
            />
          );
        })}
        {planned.length < LIMITS.players.max ? (
          <MenuRow icon="account-plus" title="Add a player" onPress={() => setOpen('adding')} />
        ) : (
          <MenuRow icon="information-outline" title={`A round holds ${LIMITS.players.max} players`} />
        )}
      </Panel>
      {open === 'adding' && (
        <AddPlayerSheet
          group={planned}
          onPick={(player) => save({ ...player, id: newId() })}
          onNewGuest={() =>
            setOpen({ id: newId(), userId: null, name: '', teeId: cards[0]?.teeId ?? null, handicapIndex: null })
          }
          onClose={() => setOpen(null)}
        />
      )}
      {open !== null && open !== 'adding' && (
        <PlayerForm
          player={open}
          group={cards}
          tees={tees}
          onSave={save}
          onRemove={
            open.userId !== userId && isPlanned(open)
              ? () => settle(planned.filter(({ id }) => id !== open.id))
              : undefined
          }
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
