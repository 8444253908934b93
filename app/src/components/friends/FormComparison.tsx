import type { GolferForm } from '@parlark/contract/friends';
import { formatHandicap } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../../theme/theme';
import { formatDay } from '../../utils/dates';
import { Legend } from '../charts/Legend';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';

interface Props {
  name: string;
  own: GolferForm;
  theirs: GolferForm;
}

function Estimate({ who, estimate }: { who: string; estimate: number | null }): ReactNode {
  return (
    <Fill>
      <AppText type="label" tone="onHeader" align="center" numberOfLines={1}>
        {who}
      </AppText>
      <AppText type="figureHero" tone="onHeader" align="center" maxFontSizeMultiplier={1} style={styles.figure}>
        {estimate === null ? '–' : formatHandicap(estimate)}
      </AppText>
      <AppText type="caption" tone="onHeaderAccent" align="center">
        {estimate === null ? 'Estimate pending' : 'Handicap estimate'}
      </AppText>
    </Fill>
  );
}

function seriesOf({ trend }: GolferForm): { values: number[]; times: number[] } {
  return { values: trend.map(({ estimate }) => estimate), times: trend.map(({ date }) => Date.parse(date)) };
}

function Trends({ name, own, theirs }: Props): ReactNode {
  const colors = useColors();
  const lines = [
    { label: 'You', form: own },
    { label: name, form: theirs },
  ].filter(({ form }) => form.trend.length > 1);
  const [first, second] = lines;
  if (!first) return null;
  const dates = lines.flatMap(({ form }) => form.trend.map(({ date }) => date)).sort();
  return (
    <Panel>
      <TrendChart
        label={`Handicap estimate over recent rounds: ${lines.map(({ label }) => label).join(' and ')}`}
        {...seriesOf(first.form)}
        rival={second && seriesOf(second.form)}
        axes={{ format: formatHandicap, first: formatDay(dates[0] ?? ''), last: formatDay(dates.at(-1) ?? '') }}
      />
      <Legend
        entries={lines.map(({ label }, at) => ({ label, color: at === 0 ? colors.secondary : colors.tertiary }))}
      />
    </Panel>
  );
}

export function FormComparison(props: Props): ReactNode {
  return (
    <>
      <HeroPanel>
        <Row>
          <Estimate who="You" estimate={props.own.estimate} />
          <View style={[styles.rule, { backgroundColor: useColors().headerRule }]} />
          <Estimate who={props.name} estimate={props.theirs.estimate} />
        </Row>
      </HeroPanel>
      <Trends {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { fontSize: 44, lineHeight: 54 },
  rule: { width: 1, alignSelf: 'stretch', marginVertical: SPACE.xs },
});
