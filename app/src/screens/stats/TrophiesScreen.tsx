import type { PlayedRound } from '@parlark/rules/round/played';
import { TROPHIES, TROPHY_SHELVES, type TrophyCode } from '@parlark/rules/trophies/catalogue';
import { trophyRoom, type TrophyStanding } from '@parlark/rules/trophies/standing';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../components/charts/Bar';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { ProgressTabs } from '../../components/common/SectionTabs';
import { Sheet } from '../../components/common/Sheet';
import { Tap } from '../../components/common/Tap';
import { AdSlot } from '../../components/pro/AdSlot';
import { Badge } from '../../components/stats/Badge';
import { Headline } from '../../components/stats/Headline';
import { useCareer } from '../../hooks/stats/useCareer';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme/theme';
import { formatDay } from '../../utils/dates';

function progressOf({ code, earnedAt, best, goal }: TrophyStanding): string {
  if (earnedAt) return formatDay(earnedAt);
  if (TROPHIES[code].challenge.kind === 'lowest') return best === null ? 'Not yet' : `Best ${best}`;
  return goal === 1 ? 'Not yet' : `${best ?? 0} of ${goal}`;
}

const statusOf = (trophy: TrophyStanding): string => `${trophy.earnedAt ? 'Earned' : 'Locked'} · ${progressOf(trophy)}`;

function TrophyTile({ trophy, onPress }: { trophy: TrophyStanding; onPress: () => void }): ReactNode {
  const { code, earnedAt, progress } = trophy;
  return (
    <Tap aria-label={`${TROPHIES[code].title}, ${statusOf(trophy)}`} onPress={onPress} style={styles.tile}>
      <Badge code={code} isEarned={earnedAt !== null} size={68} />
      <AppText type="label" align="center" tone={earnedAt ? 'onSurface' : 'onSurfaceVariant'}>
        {TROPHIES[code].title}
      </AppText>
      <AppText type="caption" tone="onSurfaceVariant" align="center">
        {progressOf(trophy)}
      </AppText>
      {!earnedAt && progress > 0 && (
        <View style={styles.progress}>
          <Bar to={progress} />
        </View>
      )}
    </Tap>
  );
}

function TrophySheet({ trophy, onClose }: { trophy: TrophyStanding; onClose: () => void }): ReactNode {
  const { code, roundId } = trophy;
  function openRound(id: string): void {
    onClose();
    go.to('RoundSummary', { roundId: id });
  }
  return (
    <Sheet title={TROPHIES[code].title} onClose={onClose}>
      <View style={styles.showcase}>
        <Badge code={code} isEarned={roundId !== null} size={132} />
        <AppText align="center">{TROPHIES[code].detail}</AppText>
        <AppText type="label" tone="onSurfaceVariant">
          {statusOf(trophy)}
        </AppText>
      </View>
      {roundId && <ActionButton kind="outlined" label="See the round" onPress={() => openRound(roundId)} />}
    </Sheet>
  );
}

function TrophyRoom({ career }: { career: PlayedRound[] }): ReactNode {
  const room = useMemo(() => trophyRoom(career), [career]);
  const [openCode, setOpenCode] = useState<TrophyCode | null>(null);
  const open = room.find(({ code }) => code === openCode);
  const locked = room.filter(({ earnedAt }) => !earnedAt).sort((a, b) => b.progress - a.progress);
  const earned = room.length - locked.length;
  const nearest = locked[0] ? `Nearest: ${TROPHIES[locked[0].code].detail}` : 'You have won them all.';
  return (
    <>
      <Headline
        label="Trophies earned"
        figure={`${earned} of ${room.length}`}
        remark={career.length === 0 ? 'Finish a round to earn your first.' : nearest}
      >
        <View style={styles.total}>
          <Bar to={earned / room.length} tone="gold" track="headerRule" />
        </View>
      </Headline>
      {TROPHY_SHELVES.map(({ title, codes }) => (
        <Section key={title} title={title}>
          <Panel flush style={styles.shelf}>
            {room
              .filter(({ code }) => codes.includes(code))
              .map((trophy) => (
                <TrophyTile key={trophy.code} trophy={trophy} onPress={() => setOpenCode(trophy.code)} />
              ))}
          </Panel>
        </Section>
      ))}
      <AdSlot />
      {open && <TrophySheet trophy={open} onClose={() => setOpenCode(null)} />}
    </>
  );
}

export function TrophiesScreen(): ReactNode {
  return (
    <Page header={<ProgressTabs current="Trophies" />}>
      <Loaded from={useCareer()}>{(career) => <TrophyRoom career={career} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { marginTop: SPACE.sm },
  shelf: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  tile: { width: '33.3%', alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACE.md },
  progress: { width: 64 },
  showcase: { alignItems: 'center', gap: SPACE.sm },
});
