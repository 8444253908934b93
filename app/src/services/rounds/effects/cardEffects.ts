import { changeCard, deleteCard, finishOwnCard, finishRound } from '@parlark/rules/round/lifecycle';
import { applyEdits, editsOf, requireEditsAllowed } from '@parlark/rules/round/scoring';
import type { RoundEffects } from './types';

export const cardEffects: RoundEffects = {
  'PUT /rounds/:id/scores'(record, { body }, { userId }) {
    const edits = editsOf(body);
    requireEditsAllowed({ holes: record.round.holes, players: record.players }, edits, userId);
    return applyEdits(record, edits, userId);
  },
  'PUT /rounds/:id/players/:playerId': (record, { params, body }, actor) =>
    changeCard(record, params.playerId, body, actor),
  'POST /rounds/:id/complete': (record, _input, actor) => finishRound(record, actor),
  'POST /rounds/:id/complete-own': (record, _input, actor) => finishOwnCard(record, actor),
  'DELETE /rounds/:id': (record, _input, actor) => deleteCard(record, actor),
};
