export const GAME_TYPES = ['skins', 'stableford', 'match', 'wolf', 'vegas', 'animals', 'hot_potato'] as const;

export interface Game {
  id: string;
  type: (typeof GAME_TYPES)[number];
  stakeCents: number;
  settings: Record<string, unknown>;
  pressesAllowed: boolean;
}
