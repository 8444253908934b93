import { whyNoRoom } from '@parlark/rules/group/players';
import { requireOwnCard } from '@parlark/rules/round/access';
import type { PlannedPlayer } from '@parlark/rules/round/plan';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Tag } from '../../components/common/Tag';
import { PersonRow } from '../../components/friends/PersonRow';
import { LinkRows } from '../../components/group/LinkRows';
import { PlayerMenu } from '../../components/group/PlayerMenu';
import { describeCard } from '../../components/round/describeRound';
import { PlayerForm } from '../../components/round/PlayerForm';
import { WithRound } from '../../components/round/WithRound';
import { AddPlayerSheet } from '../../components/roundSetup/AddPlayerSheet';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useCourse } from '../../hooks/course/useCourse';
import { useGroupActions } from '../../hooks/round/useGroupActions';
import { useRoundAction } from '../../hooks/round/useRoundAction';

type OpenSheet = { kind: 'add' } | { kind: 'menu'; playerId: string } | { kind: 'form'; player: PlannedPlayer } | null;

function RoleTag({ card }: { card: Player }): ReactNode {
  if (card.status === 'deleted') return <Tag label="Left" />;
  if (!card.accepted) return <Tag kind="notice" label="Invited" />;
  if (card.isScorer) return <Tag kind="solid" label="Scorer" />;
  return card.userId === null && <Tag label="Guest" />;
}

function Group({ record }: { record: RoundRecord }): ReactNode {
  const { round, players } = record;
  const { userId } = useAccount();
  const { newId } = useServices();
  const own = requireOwnCard(players, userId);
  const owner = players.find((card) => card.userId === round.ownerId);
  const tees = useCourse(round.courseId).data?.tees ?? [];
  const actions = useGroupActions(record, tees);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const close = (): void => setSheet(null);
  const chosen = sheet?.kind === 'menu' && players.find(({ id }) => id === sheet.playerId);
  const noRoom = whyNoRoom(record);
  useRoundAction(record);

  function prepare(newcomer: Pick<PlannedPlayer, 'userId' | 'name' | 'handicapIndex'>): void {
    setSheet({ kind: 'form', player: { ...newcomer, id: newId(), teeId: own.teeId } });
  }

  return (
    <Page header={<PageHeader title="Players" />}>
      <Panel flush>
        {players.map((card) => (
          <PersonRow
            key={card.id}
            name={card.name}
            detail={describeCard(card)}
            end={<RoleTag card={card} />}
            onPress={() => setSheet({ kind: 'menu', playerId: card.id })}
          />
        ))}
      </Panel>
      {owner === own && (
        <Panel flush>
          <MenuRow
            icon="account-plus"
            title="Add a player"
            detail={noRoom ?? undefined}
            onPress={noRoom ? undefined : () => setSheet({ kind: 'add' })}
          />
          <LinkRows round={round} />
        </Panel>
      )}
      <AppText type="detail" tone="onSurfaceVariant">
        A scorer enters anyone’s score, and everyone else only their own.{' '}
        {owner === own
          ? 'Tap a player to pass the scoring to their phone.'
          : `${owner?.name} can add players and name scorers.`}
      </AppText>

      {chosen && (
        <PlayerMenu
          record={record}
          card={chosen}
          actions={actions}
          onEdit={() => setSheet({ kind: 'form', player: chosen })}
          onClose={close}
        />
      )}
      {sheet?.kind === 'add' && (
        <AddPlayerSheet
          group={players}
          onPick={prepare}
          onNewGuest={() => prepare({ userId: null, name: '', handicapIndex: null })}
          onClose={close}
        />
      )}
      {sheet?.kind === 'form' && (
        <PlayerForm
          player={sheet.player}
          group={players}
          tees={tees}
          onSave={(player) => actions.save(player, close)}
          onClose={close}
        />
      )}
    </Page>
  );
}

export function RoundGroupScreen({ roundId }: { roundId: string }): ReactNode {
  return <WithRound roundId={roundId} title="Players" Screen={Group} />;
}
