import { LIMITS } from '@parlark/rules/limits';
import { span } from '@parlark/rules/numbers';
import { isDetailPossible, type CardHole } from '@parlark/rules/round/card';
import type { FairwayResult } from '@parlark/rules/round/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Choice, type Option } from '../common/Choice';
import { ErrorText } from '../common/ErrorText';
import { Fill, Row } from '../common/Row';
import { Counter } from './Counter';
import type { Change } from './sitting';

const FAIRWAYS: Option<FairwayResult>[] = [
  { value: 'left', label: 'Left' },
  { value: 'hit', label: 'Hit' },
  { value: 'right', label: 'Right' },
  { value: 'n/a', label: 'n/a' },
];

/** The last key of the putts row counts on from here, so that a five-putt is still exact. */
const MANY_PUTTS = 5;

function tapPutts(key: number): Change {
  return ({ putts }) => {
    if (key < MANY_PUTTS) return { putts: putts === key ? null : key };
    return { putts: Math.min(LIMITS.putts.max, Math.max(MANY_PUTTS, (putts ?? 0) + 1)) };
  };
}

function step(field: 'sand' | 'penalties', by: number): Change {
  return (current) => {
    const count = Math.min(LIMITS[field].max, (current[field] ?? 0) + by);
    return { [field]: count < 0 ? null : count };
  };
}

function Line({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap={0}>
      <AppText type="detail" tone="onSurfaceVariant" maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </AppText>
      <Fill>{children}</Fill>
    </Row>
  );
}

interface Props {
  entry: CardHole;
  puttsOnly?: boolean;
  onChange: (change: Change) => void;
}

type LineProps<Field extends keyof CardHole> = Pick<CardHole, Field> & Pick<Props, 'onChange'>;

// Both are memoized, because most taps change only the strokes.
const PuttsLine = memo(function PuttsLine({ putts, onChange }: LineProps<'putts'>): ReactNode {
  const puttKeys = span(0, MANY_PUTTS - 1).map((value) => ({ value, label: String(value) }));
  const manyKey = { value: MANY_PUTTS, label: putts !== null && putts >= MANY_PUTTS ? String(putts) : '+' };
  return (
    <Line label="Putts">
      <Choice
        label="Putts"
        options={[...puttKeys, manyKey]}
        value={putts === null ? null : Math.min(putts, MANY_PUTTS)}
        onChange={(key) => onChange(tapPutts(key))}
      />
    </Line>
  );
});

const FairwayAndTroubleLines = memo(function FairwayAndTroubleLines(
  props: LineProps<'par' | 'fairway' | 'sand' | 'penalties'>,
): ReactNode {
  const { par, fairway, sand, penalties, onChange } = props;
  return (
    <>
      <Line label="Fairway">
        <Choice
          label="Fairway"
          options={FAIRWAYS}
          value={fairway}
          disabled={par === 3}
          onChange={(key) => onChange((current) => ({ fairway: current.fairway === key ? null : key }))}
        />
      </Line>
      <Line label="Trouble">
        <Row gap={6}>
          <Counter label="Sand" count={sand} onStep={(by) => onChange(step('sand', by))} />
          <Counter label="Penalty" count={penalties} onStep={(by) => onChange(step('penalties', by))} />
        </Row>
      </Line>
    </>
  );
});

/** A score's optional parts. Tapping what is already chosen blanks it again. */
export function ScoreDetail({ entry, puttsOnly, onChange }: Props): ReactNode {
  const { par, putts, fairway, sand, penalties } = entry;
  return (
    <View style={styles.lines}>
      <PuttsLine putts={putts} onChange={onChange} />
      {!puttsOnly && <FairwayAndTroubleLines {...{ par, fairway, sand, penalties, onChange }} />}
      {!isDetailPossible(entry) && (
        <ErrorText message={`With the tee shot, that is more than ${entry.strokes} strokes.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  label: { width: 62 },
});
