import { requireOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useRoundEnding } from '../../hooks/round/useRoundEnding';
import { go } from '../../navigation/go';
import { IconAction } from '../common/IconAction';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

/** What a golfer does to a round now and then, kept out of the way of scoring. */
export function RoundMenu({ record }: { record: RoundRecord }): ReactNode {
  const own = requireOwnCard(record.players, useAccount().userId);
  const ending = useRoundEnding(record);
  const [isOpen, setIsOpen] = useState(false);
  const playing = record.players.filter(({ status }) => status === 'in_progress');
  // Guests cannot play on by themselves.
  const hasPartnerInPlay = playing.some((card) => card !== own && card.userId !== null && card.accepted);
  const closing = (action: () => void) => (): void => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconAction icon="dots-vertical" label="Round menu" tone="onSurface" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet flush title={record.round.courseName} onClose={() => setIsOpen(false)}>
          <MenuRow
            icon="account-group"
            title="Players and invites"
            detail="Tees, handicaps and who keeps the card"
            onPress={closing(() => go.to('RoundGroup', { roundId: record.round.id }))}
          />
          {own.isScorer && playing.length > 0 && (
            <MenuRow icon="flag-checkered" title="Finish the round" onPress={closing(ending.finish)} />
          )}
          {playing.includes(own) && (hasPartnerInPlay || !own.isScorer) && (
            <MenuRow
              icon="logout"
              title="Finish my card"
              detail="The others play on"
              onPress={closing(ending.finishOwn)}
            />
          )}
          <MenuRow danger icon="delete-outline" title="Delete round" onPress={closing(ending.remove)} />
        </Sheet>
      )}
    </>
  );
}
