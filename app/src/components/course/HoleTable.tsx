import { measuredMetres } from '@parlark/rules/course/detail';
import { nineNames, totalLength } from '@parlark/rules/course/labels';
import type { CourseDetail, Tee, TeeHole } from '@parlark/rules/course/types';
import { inUnits, UNIT_NAMES } from '@parlark/rules/distance/units';
import { formatRating } from '@parlark/rules/format';
import { sumIfKnown } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

const LOOKS = {
  heading: { fill: 'header', tone: 'onHeader', type: 'label' },
  hole: { fill: 'surface', tone: 'onSurface', type: 'body' },
  total: { fill: 'totals', tone: 'onSurface', type: 'figureSmall' },
} as const;

function Line({ cells, look }: { cells: (string | number | null | undefined)[]; look: keyof typeof LOOKS }): ReactNode {
  const [colors, { fill, tone, type }] = [useColors(), LOOKS[look]];
  return (
    <Row
      role="row"
      gap={0}
      style={[styles.line, { backgroundColor: colors[fill], borderColor: colors.outlineVariant }]}
    >
      {cells.map((cell, at) => (
        <AppText
          key={at}
          role={look === 'heading' ? 'columnheader' : 'cell'}
          type={type}
          tone={tone}
          weight={at === 0 ? 'bold' : undefined}
          align="center"
          style={styles.cell}
        >
          {cell?.toLocaleString() ?? '–'}
        </AppText>
      ))}
    </Row>
  );
}

/** One tee's card, nine by nine. A length that the card lacks is measured on the map and marked "~". */
export function HoleTable({ detail, tee }: { detail: CourseDetail; tee: Tee }): ReactNode {
  const { units } = useMe();
  const names = nineNames({ holes: tee.holes, loops: detail.loops });

  function lengthOf({ metres }: TeeHole, at: number): string | number | null {
    const measured = measuredMetres(detail.holes[at]?.line ?? []);
    return metres ? inUnits(metres, units) : measured && `~${inUnits(measured, units)}`;
  }

  return names.map((name, nine) => {
    const holes = tee.holes.slice(nine * 9, nine * 9 + 9);
    const rated = tee.nines[nine];
    return (
      <View key={nine} style={styles.nine}>
        {names.length > 1 && (
          <AppText type="label" tone="onSurfaceVariant">
            {name}
            {rated && ` · rated ${formatRating(rated)}`}
          </AppText>
        )}
        <Panel flush>
          <View role="table" aria-label={name}>
            <Line look="heading" cells={['Hole', 'Par', 'Index', UNIT_NAMES[units]]} />
            {holes.map((hole, at) => (
              <Line
                key={at}
                look="hole"
                cells={[nine * 9 + at + 1, hole.par, hole.strokeIndex, lengthOf(hole, nine * 9 + at)]}
              />
            ))}
            <Line
              look="total"
              cells={['Total', sumIfKnown(holes.map(({ par }) => par)), '', totalLength(holes, units)]}
            />
          </View>
        </Panel>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  nine: { gap: SPACE.xs },
  line: { minHeight: 34, borderBottomWidth: StyleSheet.hairlineWidth },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
