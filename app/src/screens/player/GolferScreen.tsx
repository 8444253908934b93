import type { Golfer } from '@parlark/contract/friends';
import type { RouteReply } from '@parlark/contract/routes';
import { firstName } from '@parlark/rules/names';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Loaded } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Fill, Row } from '../../components/common/Row';
import { StateMessage } from '../../components/common/StateMessage';
import { useMainAction } from '../../components/footer/mainAction';
import { Avatar } from '../../components/friends/Avatar';
import { FormComparison } from '../../components/friends/FormComparison';
import { HeadToHead } from '../../components/friends/HeadToHead';
import { StrokesBetween } from '../../components/friends/StrokesBetween';
import { useChatActions } from '../../hooks/chat/useChatActions';
import { useFriendship } from '../../hooks/friends/useFriendship';
import { useAction } from '../../hooks/useAction';
import { useServer } from '../../hooks/useServer';
import { go } from '../../navigation/go';
import { isFinalRefusal } from '../../services/api/errors';
import { SPACE } from '../../theme/theme';

function NotYetFriends({ golfer }: { golfer: Golfer }): ReactNode {
  const { request, accept, decline, unblock, isBusy: busy } = useFriendship(golfer);
  const { relation } = golfer;
  return (
    <Panel>
      <AppText tone="onSurfaceVariant">
        {relation === 'blocked'
          ? 'You have blocked this golfer. They cannot find, message or invite you.'
          : 'Friends see each other’s handicap estimate and trend, and can chat.'}
      </AppText>
      {relation === 'none' && <ActionButton icon="account-plus" label="Add friend" busy={busy} onPress={request} />}
      {relation === 'incoming' && <ActionButton label="Accept their request" busy={busy} onPress={accept} />}
      {relation === 'incoming' && <ActionButton kind="outlined" label="Decline" busy={busy} onPress={decline} />}
      {relation === 'outgoing' && (
        <ActionButton kind="outlined" label="Withdraw your request" busy={busy} onPress={decline} />
      )}
      {relation === 'blocked' && <ActionButton kind="outlined" label="Unblock" busy={busy} onPress={unblock} />}
    </Panel>
  );
}

function Profile({ golfer, comparison }: RouteReply<'GET /golfers/:id'>): ReactNode {
  const { remove, block } = useFriendship(golfer);
  const chat = useChatActions();
  const message = useAction(async () => go.to('Chat', { threadId: (await chat.open([golfer.id])).id }));
  useMainAction(comparison && { label: 'Message', icon: 'message-outline', onPress: () => message.mutate() });
  const name = firstName(golfer.name);
  const [ownIndex, theirIndex] = [comparison?.own.estimate ?? null, comparison?.theirs.estimate ?? null];

  return (
    <>
      <Row gap={SPACE.lg}>
        <Avatar isLarge name={golfer.name} />
        <Fill>
          <AppText type="pageTitle">{golfer.name}</AppText>
          <AppText tone="onSurfaceVariant">{golfer.homeCourse ?? 'No home course'}</AppText>
        </Fill>
      </Row>
      {comparison ? <FormComparison name={name} {...comparison} /> : <NotYetFriends golfer={golfer} />}
      {ownIndex !== null && theirIndex !== null && (
        <StrokesBetween name={name} ownIndex={ownIndex} theirIndex={theirIndex} />
      )}
      {comparison && <HeadToHead golferId={golfer.id} name={name} />}
      {golfer.relation !== 'blocked' && (
        <Panel flush>
          {comparison && <MenuRow icon="account-remove" title="Remove friend" onPress={remove} />}
          <MenuRow danger icon="account-cancel" title="Block" onPress={block} />
        </Panel>
      )}
    </>
  );
}

export function GolferScreen({ golferId }: { golferId: string }): ReactNode {
  const page = useServer('GET /golfers/:id', { params: { id: golferId } }, { keep: true });
  return (
    <Page header={<PageHeader title={page.data?.comparison ? 'Friend' : 'Golfer'} />}>
      {isFinalRefusal(page.error) ? (
        <StateMessage icon="account-search" title="This golfer cannot be found" />
      ) : (
        <Loaded from={page}>{(data) => <Profile {...data} />}</Loaded>
      )}
    </Page>
  );
}
