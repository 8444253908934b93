import { PAID_FEATURES, type PaidFeature } from '@parlark/rules/pro';
import type { PlayedRound } from '@parlark/rules/round/played';
import { deepStats } from '@parlark/rules/shots/deepStats';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useClubTable } from '../../hooks/shots/useBag';
import { golferOff, useOwnLevel } from '../../hooks/stats/useOwnLevel';
import { useIsPro, useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';
import { Footnote } from './Footnote';
import { GainedBars } from './GainedBars';
import { LinkedPanel } from './LinkedPanel';

/** The way to the other Stats pages, led by strokes gained once there is enough to show. */
export function GoDeeper({ rounds }: { rounds: PlayedRound[] }): ReactNode {
  const isPro = useIsPro();
  const { units } = useMe();
  const level = useOwnLevel(rounds);
  const hasClubs = Boolean(useClubTable().data?.length);
  const gained = useMemo(() => deepStats(rounds, level, units), [rounds, level, units]);
  const showsGained = isPro && gained.roundsNeeded === 0;

  function paid(feature: PaidFeature, open: () => void, isOpen = isPro): Omit<ComponentProps<typeof MenuRow>, 'title'> {
    const { detail } = PAID_FEATURES[feature];
    if (isOpen) return { detail, onPress: open };
    return { detail, end: <Tag label="Pro" icon="lock" />, onPress: () => go.to('Upgrade', { feature }) };
  }

  return (
    <Section title={showsGained ? 'Strokes gained' : 'Go deeper'}>
      {showsGained && (
        <LinkedPanel link="Strengths and weaknesses" onPress={() => go.to('StrokesGained')}>
          <GainedBars areas={Object.values(gained.categories)} />
          <Footnote>In 18 holes, estimated against {golferOff(level)}.</Footnote>
        </LinkedPanel>
      )}
      <Panel flush>
        {!showsGained && (
          <MenuRow icon="chart-line" title="Strokes gained" {...paid('deepStats', () => go.to('StrokesGained'))} />
        )}
        <MenuRow icon="ruler" title="Club distances" {...paid('shots', () => go.to('Clubs'), isPro || hasClubs)} />
        <MenuRow icon="scale-balance" title="Benchmarks" {...paid('benchmarks', () => go.to('Benchmarks'))} />
        <MenuRow
          icon="history"
          title="Career"
          detail="Years, bests and your hardest holes"
          onPress={() => go.to('Career')}
        />
      </Panel>
    </Section>
  );
}
