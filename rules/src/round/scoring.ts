import { invalidField } from '../refusal';
import { requireEditable, requireHoleByHole, requireOwnCard, requirePlayer, type Seat } from './access';
import { withPlayer } from './lifecycle';
import { mergeScores, scoreFromEdit } from './merge';
import type { Cell, Player, RoundRecord, ScoreChanges, ScoreEdit } from './types';

/** Edits as they travel: the body of `PUT /rounds/:id/scores`. */
export interface ScoreBatch {
  deviceId: string;
  scores: (Cell & ScoreChanges & { editedAt: string; seq?: number })[];
}

export function editsOf({ deviceId, scores }: ScoreBatch): ScoreEdit[] {
  return scores.map(({ playerId, hole, editedAt, seq, ...changes }, position) => ({
    playerId,
    hole,
    changes,
    stamp: [Date.parse(editedAt), deviceId, seq ?? position],
  }));
}

interface Scoreable {
  holes: readonly number[];
  players: readonly (Seat & Pick<Player, 'totalOnly'>)[];
}

export function requireEditsAllowed({ holes, players }: Scoreable, edits: readonly ScoreEdit[], userId: string): void {
  const editor = requireOwnCard(players, userId);
  edits.forEach(({ playerId, hole, stamp: [at] }, position) => {
    const card = requirePlayer(players, playerId);
    if (!holes.includes(hole)) throw invalidField(`scores.${position}.hole`, `Hole ${hole} is not in this round.`);
    requireEditable(editor, card, at);
    requireHoleByHole(card);
  });
}

/** Writing on a card that was kept for you is agreeing to it. */
export function acceptsByScoring(editor: Seat, edits: readonly ScoreEdit[]): boolean {
  return !editor.accepted && edits.some(({ playerId }) => playerId === editor.id);
}

/** Merges edits that have already been allowed. */
export function applyEdits(record: RoundRecord, edits: readonly ScoreEdit[], userId: string): RoundRecord {
  const editor = requireOwnCard(record.players, userId);
  const scored = { ...record, scores: mergeScores(record.scores, edits.map(scoreFromEdit)) };
  return acceptsByScoring(editor, edits) ? withPlayer(scored, { ...editor, accepted: true }) : scored;
}
