import { countOf, formatToPar } from '@parlark/rules/format';
import { isEntered } from '@parlark/rules/round/card';
import { COMMONEST_PAR } from '@parlark/rules/round/layout';
import { BLANK_VALUES } from '@parlark/rules/round/merge';
import type { PlayedRound } from '@parlark/rules/round/played';
import type { ScoreChanges } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Keypad } from '../scoreSheet/Keypad';
import { ScoreDetail } from '../scoreSheet/ScoreDetail';
import type { Change } from '../scoreSheet/sitting';
import { onTypedScore } from '../scoreSheet/typedScore';
import { HoleGrid } from './HoleGrid';

interface Props {
  card: PlayedRound;
  onChange: (hole: number, change: Change) => void;
}

/** A tap a hole. Putts and the rest belong to the hole tapped last, so they never cost a tap to those who skip them. */
function KeyingSheet({ card, onChange, first, onClose }: Props & { first: number; onClose: () => void }): ReactNode {
  const { holes } = card;
  const [turn, setTurn] = useState<{ next?: number; last: number }>({ next: first, last: first });
  const [next, last] = [turn.next, turn.last].map((row) => holes.find(({ hole }) => hole === row));
  const title = next
    ? `Hole ${next.hole}${next.par === null ? '' : ` · Par ${next.par}`}`
    : `${card.totals.gross} in all`;
  const clear = next && isEntered(next) && (
    <ActionButton kind="quiet" label="Clear" onPress={() => onChange(next.hole, () => BLANK_VALUES)} />
  );

  function score(changes: ScoreChanges): void {
    if (!next) return;
    onChange(next.hole, () => ({ strokes: null, pickedUp: false, ...changes }));
    setTurn({ last: next.hole, next: holes.find((later) => later.hole > next.hole && !isEntered(later))?.hole });
  }

  const foot = next ? (
    <Keypad centre={next.par ?? COMMONEST_PAR} par={next.par} onScore={score} />
  ) : (
    <ActionButton label="Done" onPress={onClose} style={styles.done} />
  );
  return (
    <Sheet title={title} actions={clear} foot={foot} onKey={onTypedScore(score)} onClose={onClose}>
      <HoleGrid holes={holes} current={turn.next} onPick={(hole) => setTurn({ next: hole, last: hole })} />
      <AppText type="detail" tone="onSurfaceVariant">
        <AppText type="label">Hole {turn.last}</AppText> · optional detail
      </AppText>
      {last && <ScoreDetail entry={last} onChange={(change) => onChange(last.hole, change)} />}
    </Sheet>
  );
}

export function HoleByHole({ card, onChange }: Props): ReactNode {
  const { holes, totals } = card;
  const firstBlank = holes.find((hole) => !isEntered(hole))?.hole;
  const [opensOn, setOpensOn] = useState(totals.holesPlayed === 0 ? firstBlank : undefined);
  return (
    <Panel style={styles.panel}>
      <HoleGrid holes={holes} onPick={setOpensOn} />
      <Row spread style={styles.sum}>
        <AppText type="detail" tone="onSurfaceVariant">
          {firstBlank === undefined
            ? 'Tap a hole to change it'
            : `${countOf(holes.length - totals.holesPlayed, 'hole')} to go`}
        </AppText>
        <AppText type="figure">
          {totals.gross ?? '–'}
          {totals.toPar !== null && <AppText type="detail">{` ${formatToPar(totals.toPar)}`}</AppText>}
        </AppText>
      </Row>
      {opensOn !== undefined && (
        <KeyingSheet card={card} onChange={onChange} first={opensOn} onClose={() => setOpensOn(undefined)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  sum: { paddingHorizontal: SPACE.sm },
  // As tall as the keypad, so that nothing moves under the thumb after the last hole.
  done: { marginVertical: 44 },
});
