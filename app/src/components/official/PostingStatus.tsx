import { officialRecordNote } from '@parlark/rules/official/notes';
import { PLATFORMS } from '@parlark/rules/official/platforms';
import type { OfficialState } from '@parlark/rules/official/state';
import type { PlayedRound } from '@parlark/rules/round/played';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/appContexts';
import { useOfficialLink } from '../../hooks/handicap/useOfficialLink';
import { usePostingAnswer } from '../../hooks/handicap/usePostingAnswer';
import { useAction } from '../../hooks/useAction';
import { postingWrite } from '../../services/rounds/roundWrites';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { notify } from '../common/feedback';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { MarkerSheet } from './MarkerSheet';
import { OfficialTeeSheet } from './OfficialTeeSheet';

function whyWaiting({ state, reason }: OfficialState, name: string): string {
  if (state === 'queued') return `Waiting for ${name} to take it. We keep trying, even while the app is closed.`;
  if (state === 'needs_tee')
    return `We are not sure which of ${name}’s tees this is. Choose it once, and it is remembered.`;
  if (state === 'needs_marker') return `${name} needs the golfer who marked your card.`;
  if (state === 'refused') return reason ?? `${name} refused it.`;
  return `${name}’s answer was lost. So that it is never posted twice, look at your scores there tomorrow, then tell us.`;
}

function Waiting({ round, official }: { round: PlayedRound; official: OfficialState }): ReactNode {
  const { rounds, outbox } = useAccount();
  const system = useOfficialLink().data?.link?.system;
  const name = system ? PLATFORMS[system].name : 'the handicap service';
  const isUnsent = useStore(outbox.queue, ({ writes }) =>
    writes.some(({ route, roundId }) => roundId === round.id && route === 'POST /rounds/:id/post'),
  );
  const [isAsking, setIsAsking] = useState(false);
  const answer = useAction(usePostingAnswer(round.id));
  const retry = useAction(() => rounds.change(postingWrite(round)).then(() => notify(`Trying ${name} again.`)));
  const [ask, close] = [() => setIsAsking(true), () => setIsAsking(false)];
  const offers: Partial<Record<OfficialState['state'], Record<string, () => void>>> = {
    queued: { 'Try now': retry.mutate },
    needs_tee: { 'Choose the tee': ask },
    needs_marker: { 'Name your marker': ask },
    unconfirmed: {
      'It is there': () => answer.mutate({ arrived: true }),
      'Send it again': () => answer.mutate({ arrived: false }),
    },
  };
  const offered = isUnsent ? undefined : offers[official.state];

  return (
    <Panel flush tone="notice">
      <MenuRow
        icon={official.state === 'queued' ? 'clock-outline' : 'alert-circle-outline'}
        title={official.state === 'refused' ? `Not posted to ${name}` : 'Not yet posted'}
        detail={
          isUnsent ? 'It is safe on this device, and goes as soon as there is a signal.' : whyWaiting(official, name)
        }
      />
      {offered && (
        <Row wrap style={styles.offers}>
          {Object.entries(offered).map(([label, onPress]) => (
            <ActionButton key={label} kind="outlined" label={label} disabled={answer.isPending} onPress={onPress} />
          ))}
        </Row>
      )}
      {isAsking && system && official.state === 'needs_tee' && (
        <OfficialTeeSheet round={round} system={system} onClose={close} />
      )}
      {isAsking && system && official.state === 'needs_marker' && (
        <MarkerSheet roundId={round.id} system={system} onClose={close} />
      )}
    </Panel>
  );
}

/** Whether a finished card has been posted, and if not, what it waits for. Nothing before Post is pressed. */
export function PostingStatus({ round }: { round: PlayedRound }): ReactNode {
  const { status, official } = round;
  if (status !== 'posted') return official && <Waiting round={round} official={official} />;
  return (
    <Panel flush tone="totals">
      <MenuRow
        icon="check-circle"
        title={official ? 'Posted to your official record' : 'Posted'}
        detail={[official?.reason, officialRecordNote(round)].filter(Boolean).join(' ')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  offers: { paddingLeft: 52, paddingRight: SPACE.lg, paddingBottom: SPACE.md },
});
