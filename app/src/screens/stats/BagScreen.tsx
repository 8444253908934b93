import { formatLength } from '@parlark/rules/distance/units';
import { countOf } from '@parlark/rules/format';
import { trackedDistance } from '@parlark/rules/shots/advice';
import { CLUBS, CLUB_IDS, clubsInBag, type BagClub, type ClubId } from '@parlark/rules/shots/clubs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { notify, reportFailure } from '../../components/common/feedback';
import { Icon } from '../../components/common/Icon';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Tap } from '../../components/common/Tap';
import { ProOnly } from '../../components/pro/ProOnly';
import { ClubAdviceSwitch } from '../../components/shots/ClubAdviceSwitch';
import { DistanceSheet } from '../../components/shots/DistanceSheet';
import { useAccount } from '../../contexts/appContexts';
import { useClubTable } from '../../hooks/shots/useBag';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { SPACE, TOUCH } from '../../theme/theme';
import { createSerially } from '../../utils/serially';

const MOST_CLUBS_IN_PLAY = 14;

function Bag(): ReactNode {
  const [{ profile }, { bag, units }, { data: table = [] }] = [useAccount(), useMe(), useClubTable()];
  const [typing, setTyping] = useState<BagClub | null>(null);
  const [serially] = useState(createSerially);
  const clubs = clubsInBag(bag);

  /** Each change starts from the bag as the one before left it, however fast the taps came. */
  function put(club: ClubId, entries: BagClub[]): void {
    const others = (): BagClub[] => clubsInBag(profile.state.getState().bag).filter((other) => other.club !== club);
    serially(() => profile.update({ bag: [...others(), ...entries] })).catch(reportFailure);
  }

  function removeClub(entry: BagClub): void {
    put(entry.club, []);
    if (entry.metres === null) return;
    notify(`${CLUBS[entry.club].name} removed, with its distance.`, {
      label: 'Undo',
      onPress: () => put(entry.club, [entry]),
    });
  }

  function distanceOf(entry: BagClub): ReactNode {
    const tracked = trackedDistance(entry.club, table);
    if (tracked !== null)
      return (
        <ActionButton
          kind="quiet"
          label={`${formatLength(tracked, units)} tracked`}
          onPress={() => go.to('Club', { club: entry.club })}
        />
      );
    return (
      <ActionButton
        kind="quiet"
        label={entry.metres === null ? 'Set distance' : formatLength(entry.metres, units)}
        onPress={() => setTyping(entry)}
      />
    );
  }

  return (
    <>
      <Panel flush>
        <ClubAdviceSwitch />
      </Panel>
      <Section title={countOf(clubs.length, 'club')}>
        <AppText type="detail" tone="onSurfaceVariant">
          Tick the clubs you use; the Rules let you carry {MOST_CLUBS_IN_PLAY}. A distance you set stands until your
          tracked shots know better.
        </AppText>
        <Panel flush>
          {CLUB_IDS.map((club) => {
            const entry = clubs.find((other) => other.club === club);
            return (
              <Row key={club} gap={0} role="group" aria-label={CLUBS[club].name}>
                <Tap
                  role="checkbox"
                  aria-checked={Boolean(entry)}
                  disabled={entry && clubs.length === 1}
                  onPress={() => (entry ? removeClub(entry) : put(club, [{ club, metres: null }]))}
                  style={styles.tick}
                >
                  <Icon
                    name={entry ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    tone={entry ? 'primary' : 'outline'}
                  />
                  <AppText type={entry ? 'title' : 'body'} style={styles.name}>
                    {CLUBS[club].name}
                  </AppText>
                </Tap>
                {entry && club !== 'putter' && distanceOf(entry)}
              </Row>
            );
          })}
        </Panel>
      </Section>
      {typing && (
        <DistanceSheet entry={typing} onSave={(entry) => put(entry.club, [entry])} onClose={() => setTyping(null)} />
      )}
    </>
  );
}

export function BagScreen(): ReactNode {
  return (
    <Page header={<PageHeader title="Your bag" />}>
      <ProOnly feature="shots">
        <Bag />
      </ProOnly>
    </Page>
  );
}

const styles = StyleSheet.create({
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH + SPACE.xs,
    paddingLeft: SPACE.lg,
  },
  name: { flexShrink: 1 },
});
