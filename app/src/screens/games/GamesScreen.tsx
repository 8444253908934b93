import type { ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { GameGuide } from '../../components/games/GameGuide';
import { StandingRows } from '../../components/games/GameStandings';
import { SeasonLedger } from '../../components/games/ledger/SeasonLedger';
import { useRound, useRoundsInPlay } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';

function RoundInPlay({ roundId, courseName }: { roundId: string; courseName: string }): ReactNode {
  const record = useRound(roundId).data;
  return (
    <Panel onPress={() => go.to('RoundGames', { roundId })}>
      <AppText type="label" tone="onSurfaceVariant" numberOfLines={1}>
        {courseName}
      </AppText>
      {record?.games.length === 0 && <AppText type="title">No games in this round yet</AppText>}
      {record && <StandingRows record={record} />}
    </Panel>
  );
}

export function GamesScreen(): ReactNode {
  const inPlay = useRoundsInPlay().filter(({ accepted }) => accepted);
  return (
    <Page header={<PageHeader title="Games" />}>
      {inPlay.length > 0 && (
        <Section title="In play">
          {inPlay.map(({ id, courseName }) => (
            <RoundInPlay key={id} roundId={id} courseName={courseName} />
          ))}
        </Section>
      )}
      <SeasonLedger />
      <GameGuide />
    </Page>
  );
}
