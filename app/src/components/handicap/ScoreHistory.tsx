import { countOf } from '@parlark/rules/format';
import { formatDifferential, roundedDifferential } from '@parlark/rules/handicap/differential';
import { nextToDrop } from '@parlark/rules/handicap/outlook';
import { latestScores, type HandicapRecord, type WorkedRound } from '@parlark/rules/handicap/replay';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { go } from '../../navigation/go';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { formatDay } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';
import { Tap } from '../common/Tap';
import { WorkingSheet } from './WorkingSheet';

interface Listed {
  parts: WorkedRound[];
  counted?: boolean;
  reduction?: number;
}

function ScoreRow({ score, remark, onPress }: { score: Listed; remark?: string; onPress: () => void }): ReactNode {
  const colors = useColors();
  const { parts, counted } = score;
  const joined = (read: (part: WorkedRound) => string): string => [...new Set(parts.map(read))].join(' + ');
  const when = formatDay(parts.at(-1)?.round.date ?? '');
  return (
    <Tap onPress={onPress} style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Fill>
        <AppText type="label" numberOfLines={1}>
          {joined(({ round }) => round.courseName)}
        </AppText>
        <AppText type="caption" tone="onSurfaceVariant">
          {when} · {remark ?? (parts.length > 1 ? 'Two nines' : joined(({ round }) => round.tee.name))}
        </AppText>
      </Fill>
      <AppText type="detail">{parts.map(({ working }) => working.adjustedGross).join('+')}</AppText>
      <Row gap={2} style={[styles.differential, { backgroundColor: counted ? colors.selected : colors.tile }]}>
        {counted && (
          <View role="img" aria-label="Counted">
            <Icon name="check" size={16} tone="onSelected" />
          </View>
        )}
        <AppText type="figureSmall" tone={counted ? 'onSelected' : 'onSurface'}>
          {formatDifferential(roundedDifferential(...parts.map(({ working }) => working.exactDifferential)))}
        </AppText>
      </Row>
    </Tap>
  );
}

/** The latest 20 scores, each of which opens its arithmetic. */
export function ScoreHistory({ record }: { record: HandicapRecord }): ReactNode {
  const [opened, setOpened] = useState<Listed | null>(null);
  const [scores, dropping] = [latestScores(record), nextToDrop(record)];
  const waiting = record.waitingNine && { parts: [record.waitingNine] };
  const leftOut = [...record.rounds.values()].filter((working) => typeof working === 'string').length;

  function openRound(roundId: string): void {
    setOpened(null);
    go.to('RoundSummary', { roundId });
  }

  return (
    <Section
      title={scores.length > 1 ? `Last ${scores.length} scores` : 'Scores'}
      action={record.estimate !== null && <Tag kind="solid" icon="check" label="Counted" />}
    >
      {(waiting !== null || scores.length > 0) && (
        <Panel flush>
          <Row gap={SPACE.md} style={styles.headings} aria-hidden>
            <AppText type="caption" tone="onSurfaceVariant">
              Adjusted
            </AppText>
            <AppText type="caption" tone="onSurfaceVariant" align="right" style={styles.column}>
              Differential
            </AppText>
          </Row>
          {waiting && (
            <ScoreRow score={waiting} remark="A nine waiting for its pair" onPress={() => setOpened(waiting)} />
          )}
          {scores.map((score) => (
            <ScoreRow
              key={score.roundIds.join()}
              score={score}
              remark={score === dropping ? 'Drops out next' : undefined}
              onPress={() => setOpened(score)}
            />
          ))}
        </Panel>
      )}
      {leftOut > 0 && (
        <AppText type="detail" tone="onSurfaceVariant">
          {countOf(leftOut, 'round is', 'rounds are')} left out, for an unrated tee or too few holes.
        </AppText>
      )}
      {opened && <WorkingSheet {...opened} onOpenRound={openRound} onClose={() => setOpened(null)} />}
    </Section>
  );
}

const COLUMN = 72;

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  column: { minWidth: COLUMN },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  differential: {
    minWidth: COLUMN,
    minHeight: 30,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
});
