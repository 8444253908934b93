// One sitting at the score sheet. It lives outside React so that a tap sees the one before it, however fast they come.
import { isEntered } from '@parlark/rules/round/card';
import { BLANK_VALUES } from '@parlark/rules/round/merge';
import type { Player, ScoreChanges, ScoreField, ScoreValues } from '@parlark/rules/round/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RoundBook } from '../../services/rounds/roundBook';
import { reportFailure } from '../common/feedback';

export type Change = (current: ScoreValues) => ScoreChanges;

interface Step {
  playerId: string;
  /** What the tap replaced, filled in when its turn in the round book comes. */
  replaced: ScoreChanges;
  kind: 'score' | 'detail' | 'clear';
}

/** A tapped score whose write to device storage has not completed. */
export interface UnsavedScore extends Pick<ScoreValues, 'strokes' | 'pickedUp'> {
  playerId: string;
}

interface SittingState {
  /** Who the next key scores. */
  turnId: string;
  /** Whose putts and fairway are shown: the player whose strokes were tapped last. */
  detailId: string;
  steps: Step[];
  /** In tap order. */
  unsavedScores: UnsavedScore[];
}

export interface Sitting {
  roundId: string;
  hole: number;
  state: StoreApi<SittingState>;
  choose(playerId: string): void;
  /** Scores the player whose turn it is. `completed` means that this filled the hole's last blank among `cards`. */
  score(changes: ScoreChanges, cards: readonly Player[]): 'more' | 'completed' | 'corrected';
  /** Blanks the hole for the player whose turn it is. */
  clear(): void;
  changeDetail(change: Change): void;
  undo(): void;
}

/** The sitting that last completed a hole, whose details stay in reach after the sheet has closed. */
export const lastSitting = createStore<Sitting | null>(() => null);

export function startSitting(rounds: RoundBook, roundId: string, hole: number, playerId: string): Sitting {
  const state = createStore<SittingState>(() => ({
    turnId: playerId,
    detailId: playerId,
    steps: [],
    unsavedScores: [],
  }));

  function isScored(id: string): boolean {
    const scores = rounds.state.getState().records[roundId]?.scores ?? [];
    const latest = state
      .getState()
      .steps.filter((step) => step.playerId === id && step.kind !== 'detail')
      .at(-1);
    if (latest) return latest.kind === 'score';
    return scores.some((score) => score.playerId === id && score.hole === hole && isEntered(score));
  }

  /** Never rejects: a failed write is reported, and the turn returns to player `id`. */
  async function saveStep(id: string, kind: Step['kind'], change: Change): Promise<void> {
    const step: Step = { playerId: id, replaced: {}, kind };
    state.setState(({ steps }) => ({ steps: [...steps, step] }));
    function getChanges(current: ScoreValues): ScoreChanges {
      const next = change(current);
      const fields = (kind === 'score' ? ['strokes', 'pickedUp'] : Object.keys(next)) as ScoreField[];
      step.replaced = Object.fromEntries(fields.map((field) => [field, current[field]]));
      return next;
    }
    try {
      await rounds.score(roundId, [{ playerId: id, hole, changes: getChanges }]);
    } catch (error) {
      state.setState(({ steps }) => ({ turnId: id, steps: steps.filter((other) => other !== step) }));
      reportFailure(error);
    }
  }

  async function saveScore(id: string, changes: ScoreChanges): Promise<void> {
    const unsaved = { playerId: id, strokes: changes.strokes ?? null, pickedUp: changes.pickedUp ?? false };
    state.setState(({ unsavedScores }) => ({ unsavedScores: [...unsavedScores, unsaved] }));
    await saveStep(id, 'score', () => changes);
    state.setState(({ unsavedScores }) => ({ unsavedScores: unsavedScores.filter((other) => other !== unsaved) }));
  }

  return {
    roundId,
    hole,
    state,
    choose: (id) => state.setState({ turnId: id, detailId: id }),
    score(changes, cards) {
      const { turnId } = state.getState();
      const wasScored = isScored(turnId);
      void saveScore(turnId, changes);
      const after = cards.findIndex(({ id }) => id === turnId) + 1;
      const next = [...cards.slice(after), ...cards.slice(0, after)].find(({ id }) => !isScored(id));
      state.setState({ turnId: next?.id ?? turnId, detailId: turnId });
      if (wasScored) return 'corrected';
      return next ? 'more' : 'completed';
    },
    clear: () => void saveStep(state.getState().turnId, 'clear', () => BLANK_VALUES),
    changeDetail: (change) => void saveStep(state.getState().detailId, 'detail', change),
    undo() {
      const { steps, turnId } = state.getState();
      const step = steps.at(-1);
      if (!step) return;
      const id = step.playerId;
      state.setState({ steps: steps.slice(0, -1), turnId: step.kind === 'detail' ? turnId : id, detailId: id });
      rounds.score(roundId, [{ playerId: id, hole, changes: () => step.replaced }]).catch(reportFailure);
    },
  };
}
