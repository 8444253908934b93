import { makeCalls, setGames } from '@parlark/rules/games/changes';
import type { RoundEffects } from './types';

export const gameEffects: RoundEffects = {
  'PUT /rounds/:id/games': (record, { body }, actor) => setGames(record, body.games, actor),
  'PUT /rounds/:id/calls': (record, { body }, actor) => makeCalls(record, body, actor),
};
