import type { Point } from '@parlark/rules/distance/point';
import { requireOwnCard } from '@parlark/rules/round/access';
import { alreadyMarked, lieChangedTo, markAtBall, movedTo } from '@parlark/rules/shots/marking';
import { startOf } from '@parlark/rules/shots/played';
import { LIE_NAMES, type Shot } from '@parlark/rules/shots/types';
import { selectionAsync } from 'expo-haptics';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useHoleShots, type HoleInRound } from '../../hooks/shots/useHoleShots';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { captionOf } from './describeShot';
import { PuttSheet } from './PuttSheet';
import { ShotSheet } from './ShotSheet';

export interface TrailMark {
  id: string;
  point: Point;
  number: number;
  caption: string | null;
  /** For screen readers. */
  label: string;
}

export interface ShotTracking {
  buttonLabel: string;
  onButton: () => void;
  trail: TrailMark[];
  onPressShot: (id: string) => void;
  onMoveShot: (id: string, point: Point) => void;
  /** Names the last shot's club and lie, and opens them to be changed. */
  chip: ReactNode;
  overlay: ReactNode;
}

/** It keeps its row, because play can move on while it is open. */
interface OpenSheet {
  row: number;
  shotId?: string;
}

function useTrail(shots: Shot[]): TrailMark[] {
  const { units } = useMe();
  return useMemo(
    () =>
      shots.map((shot, at) => {
        const caption = captionOf(shot, units);
        const lie = shot.lie !== 'green' && shot.lie && LIE_NAMES[shot.lie];
        const label = [`Shot ${at + 1}`, caption, lie].filter(Boolean).join(' · ');
        return { id: shot.id, point: startOf(shot), number: at + 1, caption, label };
      }),
    [shots, units],
  );
}

/** All that the Hole view needs to track the golfer's shots. */
export function useShotTracking(where: HoleInRound): ShotTracking {
  const { record, row, position } = where;
  const [{ id: userId }, tracked] = [useMe(), useHoleShots(where)];
  const { shots, mayTrack } = tracked;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [askedPuttId, setAskedPuttId] = useState<string | null>(null);
  const isMarking = useRef(false);
  const ball = requireOwnCard(record.players, userId).status === 'in_progress' ? position : null;
  const edit = (shotId?: string): void => setSheet({ row, shotId });

  const trail = useTrail(shots);

  async function mark(at: Point): Promise<void> {
    const repeated = alreadyMarked(tracked, at);
    if (repeated) return edit(repeated.id);
    if (isMarking.current) return;
    isMarking.current = true;
    void selectionAsync();
    const edits = markAtBall(tracked, at);
    await tracked.save(edits);
    isMarking.current = false;
    const marked = edits.at(-1);
    const isLieUnknown = !marked?.ground?.lie && shots.length + edits.length > 1;
    if (marked?.club === 'putter') setAskedPuttId(marked.id);
    else if (isLieUnknown || !marked?.club) edit(marked?.id);
  }

  function overlay(): ReactNode {
    if (sheet) return <ShotSheet {...where} {...sheet} onClose={() => setSheet(null)} />;
    const putt = shots.find(({ id }) => id === askedPuttId);
    if (!putt) return null;
    const close = (): void => setAskedPuttId(null);
    const stepOff = (): void => {
      tracked.change(putt, lieChangedTo(tracked, putt, 'fairway'));
      close();
    };
    return (
      <PuttSheet
        onPaced={(puttMetres) => tracked.change(putt, { puttMetres })}
        otherwise={{ label: 'I’m just off the green', onPress: stepOff }}
        onClose={close}
      />
    );
  }

  const last = trail.at(-1);
  return {
    buttonLabel: ball ? 'Mark shot' : 'Shots',
    onButton() {
      if (!mayTrack) go.to('Upgrade', { feature: 'shots' });
      else if (ball) void mark(ball);
      else edit();
    },
    trail,
    onPressShot: edit,
    onMoveShot(id, point) {
      const shot = shots.find((other) => other.id === id);
      if (shot && mayTrack) tracked.change(shot, movedTo(tracked, shot, point));
      else edit(id);
    },
    chip: last && <ActionButton kind="tonal" icon="pencil" label={last.label} onPress={() => edit(last.id)} />,
    overlay: overlay(),
  };
}
