import { requireOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { SendToChat } from '../../components/chat/SendToChat';
import { IconAction } from '../../components/common/IconAction';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { useMainAction } from '../../components/footer/mainAction';
import { Settlement } from '../../components/games/Settlement';
import { PostingPanel } from '../../components/handicap/PostingPanel';
import { AdSlot } from '../../components/pro/AdSlot';
import { WithRound } from '../../components/round/WithRound';
import { NoteField } from '../../components/roundSummary/NoteField';
import { RoundPicture } from '../../components/roundSummary/RoundPicture';
import { RoundStats } from '../../components/stats/RoundStats';
import { useAccount } from '../../contexts/appContexts';
import { usePostAction } from '../../hooks/handicap/usePostAction';
import { useRoundEnding } from '../../hooks/round/useRoundEnding';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';

function Summary({ record }: { record: RoundRecord }): ReactNode {
  const own = requireOwnCard(record.players, useAccount().userId);
  const { id: roundId, courseId } = record.round;
  const { remove } = useRoundEnding(record);
  const picture = useRef<View>(null);
  // What draws the picture in a browser is large, so it is fetched on first use.
  const share = useAction(async () =>
    (await import('../../components/roundSummary/shareAsImage')).shareAsImage(picture, record.round),
  );
  useMainAction(usePostAction(record));

  const actions = (
    <IconAction icon="share-variant" label="Share image" disabled={share.isPending} onPress={() => share.mutate()} />
  );
  return (
    <Page header={<PageHeader title="Round summary" actions={actions} />}>
      <Panel flush>
        <RoundPicture ref={picture} record={record} />
      </Panel>
      <PostingPanel record={record} />
      <Settlement record={record} />
      <RoundStats roundId={roundId} />
      <NoteField record={record} />
      <Panel flush>
        {own.totalOnly === null && (
          <MenuRow
            icon="table"
            title="Open the card"
            detail="Tap any score to correct it"
            onPress={() => go.to('Card', { roundId })}
          />
        )}
        <MenuRow icon="account-group" title="Players and invites" onPress={() => go.to('RoundGroup', { roundId })} />
        <SendToChat record={record} />
        {courseId && (
          <MenuRow icon="golf" title="Play this again" onPress={() => go.to('RoundSetup', { repeat: roundId })} />
        )}
        <MenuRow danger icon="delete-outline" title="Delete round" onPress={remove} />
      </Panel>
      <AdSlot />
    </Page>
  );
}

export function RoundSummaryScreen({ roundId }: { roundId: string }): ReactNode {
  return <WithRound roundId={roundId} title="Round summary" Screen={Summary} />;
}
