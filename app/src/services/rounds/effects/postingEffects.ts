import { postCard } from '@parlark/rules/round/lifecycle';
import type { RoundEffects } from './types';

export const postingEffects: RoundEffects = {
  // Until the server has it, the card shows as waiting to be posted, whether or not there is an official link.
  'POST /rounds/:id/post': (record, _input, actor) => postCard(record, actor, true),
};
