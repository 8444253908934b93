import { digestOf, type PlayedRound } from '@parlark/rules/round/played';
import { STATS, type StatId } from '@parlark/rules/stats/definitions';
import { scoredHoles } from '@parlark/rules/stats/holes';
import { useMemo, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useRound } from '../../hooks/round/useRounds';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Figures } from './Figures';
import { Footnote } from './Footnote';
import { ScoreMix } from './pictures';
import { RoundShots } from './RoundShots';
import { RoundTrophies } from './RoundTrophies';

const COUNTED: [StatId, string][] = [
  ['fairwayPct', 'Fairways'],
  ['girPct', 'Greens'],
  ['puttsPerRound', 'Putts'],
  ['upAndDownPct', 'Up and down'],
  ['threePuttsPerRound', 'Three-putts'],
  ['penaltiesPerRound', 'Penalties'],
];

/** One round is told in its own counts, such as 8/14, and not scaled to 18 holes. */
function countsOf(round: PlayedRound): [string, string][] {
  return COUNTED.flatMap(([id, label]): [string, string][] => {
    const { amount, holes } = STATS[id].tally([round]);
    if (holes === 0) return [];
    if (STATS[id].unit === 'percent') return [[label, `${amount}/${holes}`]];
    return [[holes < round.totals.holesPlayed ? `${label} on ${holes}` : label, String(amount)]];
  });
}

/** The golfer's own stats for a round, and the trophies that it earned. */
export function RoundStats({ roundId }: { roundId: string }): ReactNode {
  const [{ userId }, { data: record }] = [useAccount(), useRound(roundId)];
  const round = useMemo(() => record && digestOf(record, userId), [record, userId]);
  if (!round) return null;
  const counts = countsOf(round);
  return (
    <>
      <RoundTrophies roundId={roundId} />
      {scoredHoles(round).length > 0 && (
        <Section title="Your round">
          <Panel>
            {counts.length > 0 && <Figures figures={counts} columns={3} />}
            {STATS.pars.tally([round]).holes > 0 && <ScoreMix rounds={[round]} />}
            {counts.length === 0 && (
              <Footnote>Add putts and fairways on the card to see greens, saves and more.</Footnote>
            )}
          </Panel>
          <RoundShots round={round} />
        </Section>
      )}
    </>
  );
}
