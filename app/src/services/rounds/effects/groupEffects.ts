import { acceptCard, declineCard } from '@parlark/rules/group/joining';
import { addPlayer, handOver, releaseCard, removePlayer, setScorer } from '@parlark/rules/group/players';
import type { RoundEffects } from './types';

export const groupEffects: RoundEffects = {
  'POST /rounds/:id/players': (record, { body }, actor) => addPlayer(record, body, actor),
  'DELETE /rounds/:id/players/:playerId': (record, { params }, actor) => removePlayer(record, params.playerId, actor),
  'POST /rounds/:id/players/:playerId/release': (record, { params }, actor) =>
    releaseCard(record, params.playerId, actor),
  'PUT /rounds/:id/players/:playerId/scorer': (record, { params, body }, actor) =>
    setScorer(record, params.playerId, body.isScorer, actor),
  'POST /rounds/:id/players/:playerId/hand-over': (record, { params }, actor) =>
    handOver(record, params.playerId, actor),
  'POST /rounds/:id/accept': (record, _input, actor) => acceptCard(record, actor),
  'POST /rounds/:id/decline': (record, _input, actor) => declineCard(record, actor),
};
