import { formatCourseHandicap, formatHandicap } from '@parlark/rules/format';
import { formatDifferential, roundedDifferential } from '@parlark/rules/handicap/differential';
import type { WorkedRound } from '@parlark/rules/handicap/replay';
import { STANDARD_SLOPE } from '@parlark/rules/handicap/strokes';
import type { AdjustedHole, Working } from '@parlark/rules/handicap/working';
import { sum } from '@parlark/rules/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { describeRound } from '../round/describeRound';

interface LineProps {
  label: string;
  note?: string;
  figure: string | number;
  isResult?: boolean;
}

function Line({ label, note, figure, isResult }: LineProps): ReactNode {
  const { totals } = useColors();
  return (
    <Row style={[styles.line, isResult && { backgroundColor: totals }]}>
      <Fill>
        <AppText type={isResult ? 'title' : 'detail'}>{label}</AppText>
        {note && (
          <AppText type="caption" tone="onSurfaceVariant">
            {note}
          </AppText>
        )}
      </Fill>
      <AppText type={isResult ? 'figure' : 'figureSmall'}>{figure}</AppText>
    </Row>
  );
}

function lineFor({ hole, strokes, counted, why }: AdjustedHole): LineProps {
  if (strokes !== null)
    return { label: `Hole ${hole}: ${strokes} counts as ${counted}`, figure: `−${strokes - counted}` };
  return {
    label: `Hole ${hole}: ${why === 'picked_up' ? 'picked up' : 'not played, so net par'}`,
    figure: `+${counted}`,
  };
}

function describeCaps({ indexInEffect, courseHandicap }: Working): string {
  if (indexInEffect === null || courseHandicap === null)
    return 'With no handicap yet, a hole counts for par + 5 at most';
  const strokes = formatCourseHandicap(courseHandicap);
  return `Net double bogey at most, off ${strokes} (your estimate was ${formatHandicap(indexInEffect)})`;
}

function Steps({ round, working }: WorkedRound): ReactNode {
  const { rows, adjustedHoles, adjustedGross, rating, slope } = working;
  const strokes = adjustedGross - sum(adjustedHoles.map((hole) => hole.counted - (hole.strokes ?? 0)));
  const isTotal = round.totalOnly !== null;
  return (
    <>
      {adjustedHoles.length > 0 && <Line label="Strokes" figure={strokes} />}
      {adjustedHoles.map((hole) => (
        <Line key={hole.hole} {...lineFor(hole)} />
      ))}
      <Line
        label={`Adjusted gross${rows.length < round.holes.length ? `, holes ${rows[0]} to ${rows.at(-1)}` : ''}`}
        note={isTotal ? 'Entered as a total' : describeCaps(working)}
        figure={adjustedGross}
      />
      <Line label="Course rating" figure={Number(rating.toFixed(2))} />
      <Line label="Slope" figure={slope} />
      <Line
        isResult
        label={rows.length === 9 ? 'Nine-hole differential' : 'Differential'}
        note={`(${adjustedGross} − ${Number(rating.toFixed(2))}) × ${STANDARD_SLOPE} ÷ ${slope}`}
        figure={formatDifferential(working.exactDifferential)}
      />
    </>
  );
}

interface Props {
  /** A round, or a pair of nines. */
  parts: WorkedRound[];
  reduction?: number;
  onOpenRound?: (roundId: string) => void;
  onClose: () => void;
}

export function WorkingSheet({ parts, reduction = 0, onOpenRound, onClose }: Props): ReactNode {
  const together = roundedDifferential(...parts.map(({ working }) => working.exactDifferential));
  return (
    <Sheet flush title="How it adds up" onClose={onClose}>
      {parts.map(({ round, working }) => (
        <View key={round.id} style={styles.part}>
          <MenuRow
            title={round.courseName}
            detail={describeRound(round)}
            onPress={onOpenRound && (() => onOpenRound(round.id))}
          />
          <Steps round={round} working={working} />
        </View>
      ))}
      {parts.length > 1 && (
        <Line isResult label="Both nines" note="Added before rounding" figure={formatDifferential(together)} />
      )}
      {reduction !== 0 && (
        <MenuRow
          icon="star"
          title="An exceptional score"
          detail={`Officially it would take a further ${(-reduction).toFixed(1)} off each of your last 20.`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: { marginBottom: SPACE.sm },
  line: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
