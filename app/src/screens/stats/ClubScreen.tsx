import { formatLength, inUnits } from '@parlark/rules/distance/units';
import type { Units } from '@parlark/rules/golfer';
import { median } from '@parlark/rules/numbers';
import { CLUBS, CLUB_IDS } from '@parlark/rules/shots/clubs';
import type { ClubLine, FullShot } from '@parlark/rules/shots/clubTable';
import type { ReactNode } from 'react';
import { DispersionPlot } from '../../components/charts/DispersionPlot';
import { Legend } from '../../components/charts/Legend';
import { Loaded } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { StateMessage } from '../../components/common/StateMessage';
import { Tag } from '../../components/common/Tag';
import { Figures } from '../../components/stats/Figures';
import { Headline } from '../../components/stats/Headline';
import { useClubTable } from '../../hooks/shots/useBag';
import { useEditShots } from '../../hooks/shots/useEditShots';
import { useAction } from '../../hooks/useAction';
import { useIsPro, useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { useColors } from '../../theme/theme';
import { formatDay } from '../../utils/dates';

/** Less than this is within the error of a phone's fix. */
const NOTABLE_METRES = 3;

function tendencyOf(shots: FullShot[], units: Units): string {
  const offLines = shots.flatMap(({ offLine, isMishit }) => (isMishit ? [] : (offLine ?? [])));
  if (offLines.length === 0) return 'Roll included';
  const usual = median(offLines);
  if (Math.abs(usual) < NOTABLE_METRES) return 'Your pattern is centred on the line';
  return `Your pattern sits ${formatLength(Math.abs(usual), units)} ${usual < 0 ? 'left' : 'right'} of the line`;
}

function Club({ line: { club, count, figures, shots } }: { line: ClubLine }): ReactNode {
  const [{ units }, isPro, colors, editShots] = [useMe(), useIsPro(), useColors(), useEditShots()];
  const toggle = useAction(({ roundId, id, hole, isMishit }: FullShot) =>
    editShots(roundId, [{ id, hole, isMishit: !isMishit }]),
  );
  const plotted = shots.flatMap(({ offLine, ...shot }) => (offLine === null ? [] : { ...shot, offLine }));
  return (
    <>
      {figures && (
        <Headline
          label="Median distance"
          figure={formatLength(figures.median, units)}
          remark={tendencyOf(shots, units)}
        >
          <Figures
            onHero
            figures={[
              ['Average', String(inUnits(figures.average, units))],
              ['Spread', `±${inUnits(figures.spread, units)}`],
              ['Shots', String(count)],
            ]}
          />
        </Headline>
      )}
      {plotted.length > 0 && (
        <Panel>
          <DispersionPlot label={`Where your ${CLUBS[club].name} shots finished`} shots={plotted} units={units} />
          <Legend
            entries={[
              { label: 'Counted', color: colors.secondary },
              { label: 'Left out', color: colors.worse },
            ]}
          />
        </Panel>
      )}
      <Section title="Shots, shortest first">
        <Panel flush>
          {[...shots]
            .sort((a, b) => a.metres - b.metres)
            .map((shot) => (
              <MenuRow
                key={shot.id}
                title={formatLength(shot.metres, units)}
                detail={`${shot.courseName}, hole ${shot.hole}\n${formatDay(shot.date)}`}
                end={shot.isMishit ? <Tag kind="notice" icon="undo" label="Mishit" /> : <Tag label="Leave out" />}
                onPress={() => (isPro ? toggle.mutate(shot) : go.to('Upgrade', { feature: 'shots' }))}
              />
            ))}
        </Panel>
      </Section>
    </>
  );
}

export function ClubScreen(params: { club: string }): ReactNode {
  const club = CLUB_IDS.find((id) => id === params.club);
  return (
    <Page header={<PageHeader title={club ? CLUBS[club].name : 'Club'} />}>
      <Loaded from={useClubTable()}>
        {(lines) => {
          const line = lines.find((other) => other.club === club);
          return line ? (
            <Club line={line} />
          ) : (
            <StateMessage
              icon="ruler"
              title="No full shots with this club yet"
              detail="Track one in your next round."
            />
          );
        }}
      </Loaded>
    </Page>
  );
}
