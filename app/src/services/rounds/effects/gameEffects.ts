import type { RoundEffects } from './types';

export const gameEffects: RoundEffects = {};
