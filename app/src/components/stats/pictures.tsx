// The picture that leads each group of stats.
import type { PlayedRound } from '@parlark/rules/round/played';
import { STATS, type StatGroup, type StatId } from '@parlark/rules/stats/definitions';
import { statValue } from '@parlark/rules/stats/report';
import { formatStat } from '@parlark/rules/stats/units';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { ColumnChart, type Column } from '../charts/ColumnChart';
import { FairwayFan } from '../charts/FairwayFan';
import { Ring } from '../charts/Ring';
import { AppText } from '../common/AppText';
import { Fill, Row } from '../common/Row';

interface Props {
  rounds: readonly PlayedRound[];
}

const SCORE_MIX: [StatId, string, Tone][] = [
  ['eagles', 'Eagle', 'gold'],
  ['birdies', 'Birdie', 'gold'],
  ['pars', 'Par', 'secondary'],
  ['bogeys', 'Bogey', 'outline'],
  ['doublesOrWorse', 'Double+', 'worse'],
];

/** One round shows its own counts; several show an average 18 holes. */
export function ScoreMix({ rounds }: Props): ReactNode {
  const columns = SCORE_MIX.map(([id, name, tone]): Column => {
    const size = STATS[id].tally(rounds).amount;
    return {
      name,
      tone,
      size,
      figure: rounds.length === 1 ? String(size) : formatStat(statValue(id, rounds), 'perRound'),
    };
  });
  return <ColumnChart label="Score mix" columns={columns} />;
}

function Scoring(props: Props): ReactNode {
  const pars = ([3, 4, 5] as const).map((par): Column => {
    const average = statValue(`par${par}Average`, props.rounds);
    const over = average === null ? null : average - par;
    return { name: `Par ${par}`, size: over ?? 0, figure: formatStat(over, 'holeToPar') };
  });
  return (
    <>
      <AppText type="label">{props.rounds.length === 1 ? 'Your scores' : 'Your usual 18 holes'}</AppText>
      <ScoreMix {...props} />
      <AppText type="label">To par, by kind of hole</AppText>
      <ColumnChart label="Score to par" columns={pars} height={104} />
    </>
  );
}

function Driving(props: Props): ReactNode {
  const share = (id: StatId): number => statValue(id, props.rounds) ?? 0;
  return <FairwayFan left={share('missLeftPct')} hit={share('fairwayPct')} right={share('missRightPct')} />;
}

function Rings({ names, ...props }: Props & { names: Partial<Record<StatId, string>> }): ReactNode {
  return (
    <Row gap={0}>
      {Object.entries(names).map(([id, name]) => (
        <Fill key={id}>
          <Ring name={name} percent={statValue(id as StatId, props.rounds)} />
        </Fill>
      ))}
    </Row>
  );
}

function Approach(props: Props): ReactNode {
  return (
    <Rings
      {...props}
      names={{ girPct: 'Greens hit', girFromFairwayPct: 'From fairway', girOffFairwayPct: 'After a miss' }}
    />
  );
}

function ShortGame(props: Props): ReactNode {
  return (
    <Rings {...props} names={{ upAndDownPct: 'Up and down', scramblingPct: 'Scrambling', sandSavePct: 'Sand saves' }} />
  );
}

const PUTT_MIX: [StatId, string, Tone][] = [
  ['onePuttPct', '1 putt', 'gold'],
  ['twoPuttPct', '2 putts', 'secondary'],
  ['threePuttPct', '3 or more', 'worse'],
];

function Putting(props: Props): ReactNode {
  const columns = PUTT_MIX.map(([id, name, tone]): Column => {
    const share = statValue(id, props.rounds);
    return { name, tone, size: share ?? 0, figure: formatStat(share, 'percent') };
  });
  return <ColumnChart label="Putts on a hole" columns={columns} />;
}

const PICTURES: Record<StatGroup, [Picture: (props: Props) => ReactNode, needs: StatId, toEnter: string]> = {
  scoring: [Scoring, 'pars', 'scored hole by hole'],
  driving: [Driving, 'fairwayPct', 'with fairways marked'],
  approach: [Approach, 'girPct', 'with putts entered'],
  shortGame: [ShortGame, 'girPct', 'with putts entered'],
  putting: [Putting, 'puttsPerRound', 'with putts entered'],
};

export function GroupPicture({ group, rounds }: Props & { group: StatGroup }): ReactNode {
  const [Picture, needs, toEnter] = PICTURES[group];
  if (statValue(needs, rounds) !== null) return <Picture rounds={rounds} />;
  return (
    <AppText type="detail" tone="onSurfaceVariant">
      This needs 1 more round {toEnter}.
    </AppText>
  );
}
