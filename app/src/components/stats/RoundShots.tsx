import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { deepStats, unpricedHoles } from '@parlark/rules/shots/deepStats';
import type { ReactNode } from 'react';
import { golferOff, useOwnLevel } from '../../hooks/stats/useOwnLevel';
import { useIsPro, useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Footnote } from './Footnote';
import { GainedBars } from './GainedBars';

/** A round's strokes gained, and the way to its shots on the map. */
export function RoundShots({ round }: { round: PlayedRound }): ReactNode {
  const [isPro, { units }, level] = [useIsPro(), useMe(), useOwnLevel([round])];
  if (round.shots.length === 0 && (!isPro || round.courseId === null)) return null;
  const { holes, categories } = deepStats([round], level, units);
  const areas = Object.values(categories).map((area) => ({ ...area, gained: (area.gained * holes) / 18 }));
  const unpriced = isPro ? unpricedHoles(round) : [];
  const opensOn = unpriced[0] ?? round.shots[0]?.hole ?? round.playOrder[0];
  return (
    <>
      {isPro && holes > 0 && (
        <Panel>
          <AppText type="title">Strokes gained</AppText>
          <GainedBars areas={areas} />
          <Footnote>
            Estimated against {golferOff(level)}, over {countOf(holes, 'tracked hole')}.
          </Footnote>
        </Panel>
      )}
      <Panel flush>
        <MenuRow
          icon="map-marker-plus"
          title={round.shots.length > 0 ? 'Your shots on the map' : 'Add your shots'}
          detail={
            unpriced.length > 0
              ? `Not yet complete on ${unpriced.length > 1 ? 'holes' : 'hole'} ${unpriced.join(', ')}`
              : 'Only you can see them'
          }
          onPress={() => go.to('Hole', { roundId: round.id, hole: String(opensOn) })}
        />
      </Panel>
    </>
  );
}
