import { applyShotEdits } from '@parlark/rules/shots/merge';
import type { RoundEffects } from './types';

export const shotEffects: RoundEffects = {
  'PUT /rounds/:id/shots': (record, { body }, actor) => applyShotEdits(record, body, actor),
};
