import { inUnits, UNIT_SYMBOL } from '@parlark/rules/distance/units';
import { countOf } from '@parlark/rules/format';
import { CLUBS } from '@parlark/rules/shots/clubs';
import { gapVerdict, SHOTS_A_CLUB, type ClubLine } from '@parlark/rules/shots/clubTable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Bar } from '../../components/charts/Bar';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Fill, Row } from '../../components/common/Row';
import { StateMessage } from '../../components/common/StateMessage';
import { Tap } from '../../components/common/Tap';

import { ProOnly } from '../../components/pro/ProOnly';
import { Footnote } from '../../components/stats/Footnote';
import { useClubTable } from '../../hooks/shots/useBag';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme/theme';

/** The difference of the two medians as they are shown, so that the column adds up. */
function Gap({ below, metres }: { below: number; metres: number }): ReactNode {
  const [{ units }, verdict] = [useMe(), gapVerdict(metres)];
  return (
    <Row style={styles.gap}>
      <Fill>
        <Divider />
      </Fill>
      <AppText type="caption" weight={verdict ? 'semibold' : undefined} tone={verdict ? 'worse' : 'onSurfaceVariant'}>
        {inUnits(below, units) - inUnits(below - metres, units)} {UNIT_SYMBOL[units]} gap{verdict && ` · ${verdict}`}
      </AppText>
    </Row>
  );
}

function ClubRow({ line: { club, count, figures }, longest }: { line: ClubLine; longest: number }): ReactNode {
  const { units } = useMe();
  return (
    <Tap onPress={() => go.to('Club', { club })} style={styles.club}>
      <Row gap={SPACE.xs}>
        <Fill>
          <AppText type="title">{CLUBS[club].name}</AppText>
          <Footnote>
            {figures
              ? `Average ${inUnits(figures.average, units)} ± ${inUnits(figures.spread, units)} · ${countOf(count, 'shot')}`
              : 'Every shot is left out'}
          </Footnote>
        </Fill>
        <AppText type="figure">{figures ? inUnits(figures.median, units) : '–'}</AppText>
        <Footnote>{UNIT_SYMBOL[units]}</Footnote>
        <Icon name="chevron-right" tone="outline" />
      </Row>
      {figures && (
        <Bar
          from={(figures.average - figures.spread) / longest}
          to={(figures.average + figures.spread) / longest}
          tick={figures.median / longest}
        />
      )}
    </Tap>
  );
}

function ClubTable({ lines }: { lines: ClubLine[] }): ReactNode {
  const longest = 1.03 * Math.max(...lines.map(({ figures }) => (figures ? figures.average + figures.spread : 0)));
  return (
    <>
      <Panel flush style={styles.table}>
        {lines.map((line) => (
          <View key={line.club}>
            <ClubRow line={line} longest={longest} />
            {typeof line.figures?.gap === 'number' && <Gap below={line.figures.median} metres={line.figures.gap} />}
          </View>
        ))}
      </Panel>
      <Footnote>
        The large figure is the median of a club’s last {SHOTS_A_CLUB} full shots, roll included. About two in three
        finish within the bar. Tap a club to see its pattern or leave out a mishit.
      </Footnote>
    </>
  );
}

export function ClubsScreen(): ReactNode {
  const actions = <ActionButton kind="quiet" label="Your bag" onPress={() => go.to('Bag')} />;
  return (
    <Page header={<PageHeader title="Club distances" actions={actions} />}>
      <Loaded from={useClubTable()}>
        {(lines) =>
          lines.length > 0 ? (
            <ClubTable lines={lines} />
          ) : (
            <ProOnly feature="shots">
              <StateMessage
                icon="map-marker-plus"
                title="This needs 1 more tracked round"
                detail="On each hole, tap the marker button as you stand at your ball. A shot ends where the next begins."
              />
            </ProOnly>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: SPACE.sm },
  club: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, gap: 2 },
  gap: { paddingHorizontal: SPACE.lg },
});
