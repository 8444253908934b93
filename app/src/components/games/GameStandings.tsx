import { resultsOf } from '@parlark/rules/games/results';
import type { RoundRecord } from '@parlark/rules/round/types';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';
import { Bets } from './Bets';
import { GameBadge } from './GameBadge';
import { MoneyLine } from './MoneyLine';

/** A line or two on how each game stands. */
export function StandingRows({ record, showsBets }: { record: RoundRecord; showsBets?: boolean }): ReactNode {
  return resultsOf(record).map(({ game, name, status, problem, money, card, parts }, position) => (
    <Fragment key={game.id}>
      <Row gap={SPACE.md} style={position > 0 && styles.later}>
        <GameBadge type={game.type} />
        <Fill>
          <AppText type="title">{name}</AppText>
          <AppText type="detail" tone={problem ? 'error' : 'onSurface'}>
            {status}
          </AppText>
          <MoneyLine money={money} card={card} />
        </Fill>
        {position === 0 && <Icon name="chevron-right" tone="outline" />}
      </Row>
      {showsBets && <Bets parts={parts} />}
    </Fragment>
  ));
}

/** The games in brief, for the live leaderboard. */
export function GameStandings({ record }: { record: RoundRecord }): ReactNode {
  if (record.games.length === 0) return null;
  return (
    <Section title="Games">
      <Panel onPress={() => go.replace('RoundGames', { roundId: record.round.id })}>
        <StandingRows record={record} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  later: { marginTop: SPACE.xs },
});
