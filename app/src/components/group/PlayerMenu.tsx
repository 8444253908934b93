import { mayEditCard, requireOwnCard } from '@parlark/rules/round/access';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import type { GroupActions } from '../../hooks/round/useGroupActions';
import { go } from '../../navigation/go';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { describeCard } from '../round/describeRound';

interface Props {
  record: RoundRecord;
  card: Player;
  actions: GroupActions;
  onEdit: () => void;
  onClose: () => void;
}

/** What this golfer may do about one player of the round. */
export function PlayerMenu({ record, card, actions, onEdit, onClose }: Props): ReactNode {
  const { userId, device } = useAccount();
  const own = requireOwnCard(record.players, userId);
  const golferId = card === own ? null : card.userId;
  const isInCharge = record.round.ownerId === userId && card !== own;
  const hasJoined = golferId !== null && card.accepted && card.status !== 'deleted';

  function closeAnd(action: (card: Player) => void): void {
    onClose();
    action(card);
  }

  return (
    <Sheet flush title={card.name} onClose={onClose}>
      <MenuRow
        icon="scale-balance"
        title="Tee and handicap"
        detail={describeCard(card)}
        onPress={mayEditCard(own, card, device.now()) ? onEdit : undefined}
      />
      {isInCharge && hasJoined && (
        <>
          <MenuRow
            icon="pencil"
            title={card.isScorer ? 'Stop them scoring for others' : 'Let them score for everyone'}
            onPress={() => closeAnd(actions.toggleScorer)}
          />
          <MenuRow
            icon="swap-horizontal"
            title="Pass the round to them"
            detail="They keep the card, players and games from here"
            onPress={() => closeAnd(actions.handOver)}
          />
        </>
      )}
      {golferId && (
        <MenuRow icon="account" title="Their page" onPress={() => closeAnd(() => go.to('Golfer', { golferId }))} />
      )}
      {isInCharge && (
        <MenuRow danger icon="account-remove" title="Remove from the round" onPress={() => closeAnd(actions.remove)} />
      )}
    </Sheet>
  );
}
