import type { RoundEffects } from './types';

export const shotEffects: RoundEffects = {};
