import { ratingFor } from '@parlark/rules/round/layout';
import { BLANK_VALUES } from '@parlark/rules/round/merge';
import { ownCardOfPast } from '@parlark/rules/round/past';
import type { PlayedRound } from '@parlark/rules/round/played';
import { totalProblem } from '@parlark/rules/round/start';
import type { ScoreValues } from '@parlark/rules/round/types';
import { useState } from 'react';
import type { Change } from '../../components/scoreSheet/sitting';
import { useAccount } from '../../contexts/appContexts';
import type { PastOuting, PastRound } from './useSavePastRound';

export type EntryMode = 'total' | 'holes';

export interface ScoreEntry {
  mode: EntryMode;
  setMode: (mode: EntryMode) => void;
  total: string;
  setTotal: (total: string) => void;
  changeHole: (hole: number, change: Change) => void;
  isStarted: boolean;
  /** Why the score cannot be saved as it stands. */
  problem: string | null;
  /** Both null without an outing, or with a total that cannot be right. */
  round: PastRound | null;
  card: PlayedRound | null;
}

/** A past round's score as it is being entered. Switching between a total and the holes loses neither. */
export function useScoreEntry(outing: PastOuting | null): ScoreEntry {
  const { userId, device } = useAccount();
  const [mode, setMode] = useState<EntryMode>('total');
  const [total, setTotal] = useState('');
  const [byRow, setByRow] = useState<Record<number, ScoreValues>>({});

  function changeHole(hole: number, change: Change): void {
    setByRow((before) => {
      const held = before[hole] ?? BLANK_VALUES;
      const changed = { ...held, ...change(held) };
      return { ...before, [hole]: { ...changed, pickedUp: changed.pickedUp ?? false } };
    });
  }

  const isStarted = total !== '' || Object.keys(byRow).length > 0;
  const entry = { mode, setMode, total, setTotal, changeHole, isStarted, problem: null, round: null, card: null };
  if (!outing) return entry;

  const { holes, tee } = outing;
  const problem = total.trim() ? totalProblem(Number(total), holes.length, ratingFor(tee, holes)) : 'Enter your score.';
  if (mode === 'total' && problem) return { ...entry, problem };

  const scores = mode === 'holes' ? holes.map((row) => byRow[row] ?? null) : [];
  const round = { ...outing, source: 'manual' as const, adjustedGross: mode === 'total' ? Number(total) : undefined };
  const cards = [{ id: 'own', userId, name: 'You', scores }];
  const card = ownCardOfPast({ ...round, id: 'unsaved', cards }, { userId, at: device.timeOfEdit() });
  return { ...entry, round: { ...round, scores }, card, problem: card.totals.gross ? null : 'Enter your hole scores.' };
}
