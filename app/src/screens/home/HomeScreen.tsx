import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmEmailPrompt } from '../../components/account/ConfirmEmailPrompt';
import { ActionButton } from '../../components/common/ActionButton';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { StateMessage } from '../../components/common/StateMessage';
import { HandicapHero } from '../../components/handicap/HandicapHero';
import { ChatButton } from '../../components/home/ChatButton';
import { PendingInvites } from '../../components/home/PendingInvites';
import { AdSlot } from '../../components/pro/AdSlot';
import { NO_ROUNDS, RoundTile, RoundsInPlay } from '../../components/round/RoundTile';
import { SyncNotice } from '../../components/round/SyncNotice';
import { useRecordedRounds } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';

const ROUNDS_SHOWN = 3;

export function HomeScreen(): ReactNode {
  return (
    <Page header={<PageHeader isTop title="Parlark" actions={<ChatButton />} />}>
      <SyncNotice />
      <PendingInvites />
      <RoundsInPlay />
      <HandicapHero />
      <Row wrap>
        <ActionButton label="Start round" onPress={() => go.to('RoundSetup')} style={styles.action} />
        <ActionButton kind="outlined" label="Post score" onPress={() => go.to('PostScore')} style={styles.action} />
        <ActionButton kind="outlined" label="Games" onPress={() => go.to('Games')} style={styles.action} />
      </Row>
      <ConfirmEmailPrompt />
      <Section title="Last rounds">
        <Loaded from={useRecordedRounds()}>
          {(rounds) =>
            rounds.length === 0 ? (
              <Panel>
                <StateMessage {...NO_ROUNDS} />
              </Panel>
            ) : (
              rounds.slice(0, ROUNDS_SHOWN).map((round) => <RoundTile key={round.id} round={round} />)
            )
          }
        </Loaded>
      </Section>
      <AdSlot />
    </Page>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
