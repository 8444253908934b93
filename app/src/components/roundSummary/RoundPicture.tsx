import { countOf, formatToPar } from '@parlark/rules/format';
import { playedRoundOf } from '@parlark/rules/round/played';
import { standingsOf } from '@parlark/rules/round/standings';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { describeRound } from '../round/describeRound';
import { ninesOf } from '../scorecard/nines';
import { useColumns, type Column } from '../scorecard/useColumns';
import { NineTable } from './NineTable';

function resultOf({ name, totals: { gross, net } }: Column): string {
  return `${name} ${gross ?? '–'}${net === null ? '' : ` · net ${net}`}`;
}

/** The round at a glance: the top of the summary, and the picture that is shared. */
export function RoundPicture({ record, ref }: { record: RoundRecord; ref: Ref<View> }): ReactNode {
  const colors = useColors();
  const columns = useColumns(record, { isForOthers: true });
  const [own] = columns;
  if (!own) return null;
  const { gross, toPar, net, pickUps } = own.totals;
  const isTotalOnly = own.player.totalOnly !== null;
  const remarks = [
    net !== null && `Net ${net}`,
    pickUps > 0 && countOf(pickUps, 'pick-up'),
    isTotalOnly && 'Adjusted total',
  ];

  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: colors.surface }}>
      <View style={[styles.head, { backgroundColor: colors.header }]}>
        <AppText type="section" tone="onHeader">
          {record.round.courseName}
        </AppText>
        <AppText type="detail" tone="onHeaderAccent">
          {describeRound(playedRoundOf(record, own.player))}
        </AppText>
        <Row gap={SPACE.md} style={styles.score}>
          <AppText type="figureHero" tone="onHeader" testID="gross">
            {gross ?? '–'}
          </AppText>
          <Fill>
            {toPar !== null && (
              <AppText type="figure" tone="gold">
                {formatToPar(toPar)}
              </AppText>
            )}
            <AppText type="label" tone="onHeader">
              {remarks.filter(Boolean).join(' · ')}
            </AppText>
          </Fill>
          <View style={styles.mark}>
            <Logo size={40} />
            <AppText type="caption" weight="bold" tone="onHeader">
              Parlark
            </AppText>
          </View>
        </Row>
      </View>
      {!isTotalOnly && ninesOf(own.holes).map((nine) => <NineTable key={nine.name} nine={nine} columns={columns} />)}
      {columns.length > 1 && (
        <Row wrap gap={6} style={[styles.results, { backgroundColor: colors.totals }]}>
          {standingsOf(columns, 'gross').map(({ entry, place }) => (
            <Tag key={entry.player.id} kind={place === 1 ? 'leader' : 'solid'} label={resultOf(entry)} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  score: { marginTop: SPACE.xs },
  mark: { alignItems: 'center' },
  results: { padding: SPACE.md },
});
