import { countOf } from '@parlark/rules/format';
import { findOwnCard } from '@parlark/rules/round/access';
import { cardOf } from '@parlark/rules/round/card';
import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useRound } from '../../hooks/round/useRounds';
import { useAction } from '../../hooks/useAction';
import { formatDay } from '../../utils/dates';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { askToConfirm } from '../common/feedback';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';

const DECLINING = {
  title: 'Decline this card?',
  message: 'It stays with the group as a guest’s card, and counts for nothing in your record.',
  confirmLabel: 'Decline',
  danger: true,
};

/** A card that someone else keeps for the golfer, until they accept or decline it. */
export function CardOffer({ roundId }: { roundId: string }): ReactNode {
  const { rounds, userId } = useAccount();
  const record = useRound(roundId).data;
  const answer = useAction(async (reply: 'accept' | 'decline') => {
    if (reply === 'decline' && !(await askToConfirm(DECLINING))) return;
    const label = 'Your answer to an invite';
    await rounds.change({ route: `POST /rounds/:id/${reply}`, input: { params: { id: roundId } }, label, roundId });
  });
  const own = record && findOwnCard(record.players, userId);
  if (!own || own.accepted) return null;

  const { round, players, games } = record;
  const { gross, holesPlayed } = cardOf(record, own).totals;
  const host = players.find((player) => player.userId === round.ownerId && player !== own)?.name ?? 'Your group';
  const facts = [
    round.courseName,
    formatDay(round.date),
    gross !== null && `${gross} for ${countOf(holesPlayed, 'hole')}`,
    games.length > 0 && countOf(games.length, 'game'),
  ];
  return (
    <Panel>
      <AppText type="title">
        {host} {own.status === 'in_progress' ? 'invited you to play' : 'kept a card for you'}
      </AppText>
      <AppText type="detail" tone="onSurfaceVariant">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      <Row>
        <Fill>
          <ActionButton label="Accept" onPress={() => answer.mutate('accept')} />
        </Fill>
        <Fill>
          <ActionButton kind="outlined" label="Decline" onPress={() => answer.mutate('decline')} />
        </Fill>
      </Row>
    </Panel>
  );
}
