import { countOf, formatHandicap } from '@parlark/rules/format';
import { FEWEST_SCORES } from '@parlark/rules/handicap/average';
import type { HandicapRecord } from '@parlark/rules/handicap/replay';
import { changeOver, trendOf } from '@parlark/rules/handicap/trend';
import { span } from '@parlark/rules/numbers';
import { PLATFORMS } from '@parlark/rules/official/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveLink } from '../../hooks/handicap/useOfficialLink';
import { useToday } from '../../hooks/useToday';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Fill, Row } from '../common/Row';

const RECENT_DAYS = 90;
const RECENT_POINTS = 12;

function Pending({ record: { scores, waitingNine } }: { record: HandicapRecord }): ReactNode {
  const colors = useColors();
  const nines = scores.length * 2 + Number(waitingNine !== null);
  const toGo = waitingNine
    ? `${(FEWEST_SCORES * 2 - nines) * 9} more holes`
    : countOf(FEWEST_SCORES - scores.length, nines === 0 ? 'round' : 'more round');
  return (
    <View style={styles.pending}>
      <AppText type="detail" tone="onHeader">
        Handicap
      </AppText>
      <AppText type="figureLarge" tone="onHeader">
        Estimate pending
      </AppText>
      <Row>
        {span(0, FEWEST_SCORES - 1).map((score) => (
          <Row key={score} style={[styles.step, { backgroundColor: colors.headerRule }]}>
            {nines > score * 2 && (
              <View style={[styles.step, { backgroundColor: colors.gold, flex: Math.min(1, nines / 2 - score) }]} />
            )}
          </Row>
        ))}
      </Row>
      <AppText type="detail" tone="onHeaderAccent">
        Play or post {toGo} to get yours
      </AppText>
    </View>
  );
}

function Change({ change }: { change: number }): ReactNode {
  return (
    <Row gap={0}>
      {change !== 0 && (
        <View role="img" aria-label={change < 0 ? 'Down' : 'Up'} style={styles.arrow}>
          <Icon name={change < 0 ? 'menu-down' : 'menu-up'} size={28} tone="onHeaderAccent" />
        </View>
      )}
      <AppText type="detail" tone="onHeaderAccent">
        {change === 0 ? 'No change' : Math.abs(change).toFixed(1)} in {RECENT_DAYS} days
      </AppText>
    </Row>
  );
}

/** The official index while a link is active, otherwise the estimate, each under its own name. For a `HeroPanel`. */
export function HeadlineFigure({ record }: { record: HandicapRecord }): ReactNode {
  const link = useActiveLink();
  const trend = trendOf(record);
  const change = changeOver(trend, RECENT_DAYS, useToday());
  const figure = link?.index ?? record.estimate;
  if (figure === null) return <Pending record={record} />;

  const recent = trend.slice(-RECENT_POINTS).map(({ estimate }) => estimate);
  const isOfficial = link !== null && link.index !== null;
  return (
    <Row gap={SPACE.xl}>
      <View>
        <AppText type="detail" tone="onHeader">
          {isOfficial ? `Official index · ${PLATFORMS[link.system].name}` : 'Handicap estimate'}
        </AppText>
        <AppText type="figureHero" tone="onHeader" testID="handicap-figure">
          {formatHandicap(figure)}
        </AppText>
        {isOfficial ? (
          <AppText type="detail" tone="onHeaderAccent">
            Estimate {record.estimate === null ? 'pending' : formatHandicap(record.estimate)}
          </AppText>
        ) : (
          change !== null && <Change change={change} />
        )}
      </View>
      <Fill>{recent.length > 1 && <TrendChart onHero label="Recent trend of your estimate" values={recent} />}</Fill>
    </Row>
  );
}

/** A line of small print under the headline figure. */
export function HeadlineNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.note, { borderColor: useColors().headerRule }]}>
      <AppText type="detail" tone="onHeader">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACE.md, paddingTop: SPACE.md, borderTopWidth: 1 },
  pending: { gap: SPACE.sm },
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  arrow: { marginLeft: -SPACE.sm, marginRight: -SPACE.xs, marginVertical: -SPACE.xs },
});
