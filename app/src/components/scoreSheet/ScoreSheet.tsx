import { officialRecordNote } from '@parlark/rules/official/notes';
import { isEntered } from '@parlark/rules/round/card';
import { COMMONEST_PAR } from '@parlark/rules/round/layout';
import { isStillPlaying } from '@parlark/rules/round/progress';
import type { RoundRecord, ScoreChanges } from '@parlark/rules/round/types';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/appContexts';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { ScoreSheetCalls } from '../games/ScoreSheetCalls';
import { ShotsLink } from '../shots/ShotsLink';
import { Keypad } from './Keypad';
import { PlayerTiles } from './PlayerTiles';
import { ScoreDetail } from './ScoreDetail';
import { lastSitting, startSitting, type Sitting } from './sitting';
import { onTypedScore } from './typedScore';
import { applyUnsavedScores, useHoleEntries, whoseScore } from './useHoleEntries';

interface Props {
  record: RoundRecord;
  hole: number;
  /** Opens on this player's cell, and closes once it is corrected. Otherwise it opens on the first blank. */
  playerId?: string;
  /** Carries on an earlier sitting, with what it can undo. */
  resumed?: Sitting;
  onClose: () => void;
  /** Called just before `onClose` when the hole's last blank is filled. */
  onHoleScored?: () => void;
  /** Called just before `onClose` when the golfer closes the sheet, rather than a score closing it. */
  onDismissed?: () => void;
}

/** Scores the whole group on one hole, with a tap for each player. */
export function ScoreSheet(props: Props): ReactNode {
  const { record, hole, playerId, resumed, onClose, onHoleScored, onDismissed } = props;
  const { rounds, userId } = useAccount();
  const savedEntries = useHoleEntries(record, hole);
  const kept = savedEntries.filter(({ isEditable }) => isEditable);
  const playing = kept.filter(({ player }) => isStillPlaying(record, player));
  const [sitting] = useState(() => {
    const first = playing.find((entry) => !isEntered(entry)) ?? kept[0];
    return resumed ?? startSitting(rounds, record.round.id, hole, playerId ?? first?.player.id ?? '');
  });
  const { turnId, detailId, steps, unsavedScores } = useStore(sitting.state);
  const entries = applyUnsavedScores(savedEntries, unsavedScores);
  useEffect(() => lastSitting.setState(null, true), []);

  const [turn, detail] = [turnId, detailId].map((id) => entries.find(({ player }) => player.id === id));
  const caution = turn && officialRecordNote(turn.player);
  const par = entries[0]?.par ?? null;

  const score = useLatestCallback((changes: ScoreChanges): void => {
    void selectionAsync();
    const outcome = sitting.score(
      changes,
      playing.map(({ player }) => player),
    );
    if (outcome === 'completed') {
      lastSitting.setState(sitting, true);
      onHoleScored?.();
    }
    if (outcome === 'completed' || (outcome === 'corrected' && playerId)) onClose();
  });

  const actions = (
    <>
      {turn && isEntered(turn) && (
        <IconAction icon="eraser" label="Clear score" tone="onSurface" onPress={sitting.clear} />
      )}
      <IconAction icon="undo" label="Undo" tone="onSurface" disabled={steps.length === 0} onPress={sitting.undo} />
    </>
  );
  return (
    <Sheet
      title={par === null ? `Hole ${hole}` : `Hole ${hole} · Par ${par}`}
      actions={actions}
      foot={<Keypad centre={par ?? COMMONEST_PAR} par={turn?.par ?? null} onScore={score} />}
      onClose={() => {
        onDismissed?.();
        onClose();
      }}
      onKey={onTypedScore(score)}
    >
      {caution && <AppText type="detail">{caution}</AppText>}
      <PlayerTiles entries={entries} turnId={turnId} onChoose={sitting.choose} />
      <ScoreSheetCalls record={record} hole={hole} />
      {detail && (
        <>
          <Row>
            <Fill>
              <AppText type="detail" tone="onSurfaceVariant" numberOfLines={1}>
                <AppText type="label">{whoseScore(detail)}</AppText> · optional detail
              </AppText>
            </Fill>
            {detail.player.userId === userId && <ShotsLink record={record} hole={hole} />}
          </Row>
          <ScoreDetail entry={detail} onChange={sitting.changeDetail} />
        </>
      )}
    </Sheet>
  );
}
