import { countOf, formatToPar } from '@parlark/rules/format';
import { formatPlace, type BoardPlayer } from '@parlark/rules/group/board';
import type { Basis, Standing } from '@parlark/rules/round/standings';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

interface Props {
  standings: Standing<BoardPlayer>[];
  basis: Basis;
  ownPlayerId?: string;
}

const HEADINGS = { place: 'Pos', name: 'Player', gross: 'Gross', net: 'Net', toPar: 'To par' };
const FIXED_SIZE = { maxFontSizeMultiplier: 1.15 };
/** At a font scale of 1. In a narrower window, names would break mid-word. */
const MIN_WIDTH_FOR_BOTH_TOTALS = 350;

function progressOf({ totals: { holesPlayed, pickUps }, holes, isFinished }: BoardPlayer): string {
  if (holesPlayed === 0) return 'No scores';
  const extent =
    holesPlayed === holes.length ? 'Finished' : isFinished ? countOf(holesPlayed, 'hole') : `Thru ${holesPlayed}`;
  return pickUps > 0 ? `${extent} · ${countOf(pickUps, 'pick-up')}` : extent;
}

interface RowProps {
  standing: Standing<BoardPlayer>;
  basis: Basis;
  totalColumns: Basis[];
  isOwn: boolean;
}

function StandingRow({ standing, basis, totalColumns, isOwn }: RowProps): ReactNode {
  const colors = useColors();
  const { name, totals } = standing.entry;
  const toPar = basis === 'gross' ? totals.toPar : totals.netToPar;
  const isLeader = standing.place === 1;
  return (
    <Row
      role="row"
      gap={SPACE.xs}
      style={[styles.row, { borderColor: colors.outlineVariant }, isOwn && { backgroundColor: colors.totals }]}
    >
      <AppText {...FIXED_SIZE} role="cell" type="figureSmall" style={columns.place}>
        {formatPlace(standing)}
      </AppText>
      <View role="cell" style={columns.name}>
        <AppText type="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {isOwn ? 'You' : name}
        </AppText>
        <AppText type="caption" tone="onSurfaceVariant">
          {progressOf(standing.entry)}
        </AppText>
      </View>
      {totalColumns.map((column) => (
        <AppText
          {...FIXED_SIZE}
          key={column}
          role="cell"
          type="figureSmall"
          weight={column === basis ? 'bold' : 'regular'}
          style={columns[column]}
        >
          {totals[column] ?? '–'}
        </AppText>
      ))}
      <Row role="cell" gap={2} style={[columns.toPar, styles.chip, isLeader && { backgroundColor: colors.gold }]}>
        {isLeader && <Icon name="crown" size={16} tone="onGold" />}
        <AppText {...FIXED_SIZE} type="figureSmall" tone={isLeader ? 'onGold' : 'onSurface'}>
          {toPar === null ? '–' : formatToPar(toPar)}
        </AppText>
      </Row>
    </Row>
  );
}

export function StandingsTable({ standings, basis, ownPlayerId }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const totalColumns: Basis[] = width / fontScale < MIN_WIDTH_FOR_BOTH_TOTALS ? [basis] : ['gross', 'net'];
  return (
    <Panel flush>
      <View role="table" aria-label="Leaderboard">
        <Row role="row" gap={SPACE.xs} style={[styles.head, { backgroundColor: useColors().header }]}>
          {(['place', 'name', ...totalColumns, 'toPar'] as const).map((column) => (
            <AppText
              {...FIXED_SIZE}
              key={column}
              role="columnheader"
              type="caption"
              weight="semibold"
              tone="onHeader"
              style={columns[column]}
            >
              {HEADINGS[column]}
            </AppText>
          ))}
        </Row>
        {standings.map((standing) => (
          <StandingRow
            key={standing.entry.id}
            standing={standing}
            basis={basis}
            totalColumns={totalColumns}
            isOwn={standing.entry.id === ownPlayerId}
          />
        ))}
      </View>
    </Panel>
  );
}

const columns = StyleSheet.create({
  place: { width: 28 },
  name: { flex: 1 },
  gross: { width: 40, textAlign: 'center' },
  net: { width: 36, textAlign: 'center' },
  toPar: { width: 60, textAlign: 'center' },
});

const styles = StyleSheet.create({
  head: { minHeight: 34, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  row: {
    minHeight: 58,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  chip: { minHeight: 32, borderRadius: RADIUS.chip, justifyContent: 'center' },
});
