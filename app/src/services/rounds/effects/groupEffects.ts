import type { RoundEffects } from './types';

export const groupEffects: RoundEffects = {};
