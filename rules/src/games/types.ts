import type { HeldTimes } from '../round/futureStamps';
import type { Stamp } from '../round/stamp';
import type { Currency } from './currencies';

export const GAME_TYPES = ['skins', 'stableford', 'match', 'wolf', 'vegas', 'animals', 'hot_potato'] as const;
export const SEGMENTS = ['front', 'back', 'overall'] as const;
export const ANIMALS = ['snake', 'camel', 'frog', 'gorilla'] as const;
export const VEGAS_FLIPS = ['best', 'both', 'none'] as const;
export const POTATO_TRIGGERS = ['double_bogey', 'three_putt', 'hand'] as const;

export type GameType = (typeof GAME_TYPES)[number];
export type Segment = (typeof SEGMENTS)[number];
export type Animal = (typeof ANIMALS)[number];
export type Sides = [string[], string[]];

/** Every choice that a game can offer. Each game reads those that apply to it. */
export interface Settings {
  currency: Currency;
  /** Who plays, in the order that turns the Wolf and breaks ties. */
  players: string[];
  /** Takes the place of `players` in Match Play and Vegas. */
  sides: Sides;
  net: boolean;
  allowancePct: number;
  offLow: boolean;
  carry: boolean;
  pot: boolean;
  modified: boolean;
  nassau: boolean;
  autoPress: boolean;
  noLastHolePress: boolean;
  flip: (typeof VEGAS_FLIPS)[number];
  animals: Animal[];
  trigger: (typeof POTATO_TRIGGERS)[number];
  /** The most that the potato grows to, in stakes. */
  cap: number;
}

/** What the group agrees on the first tee. A setting left out takes the game's default. */
export interface GameTerms {
  id: string;
  type: GameType;
  /** In the currency's smallest unit; 0 plays for points. */
  stakeCents: number;
  settings: Partial<Settings>;
  pressesAllowed: boolean;
}

/** Something a player did on a hole that the scores do not tell. `isOn` is false once it is taken back. */
export type Call = { hole: number; playerId: string; isOn: boolean } & (
  | { kind: 'wolf'; /** A partner's id, `lone` or `blind`. */ pick: string }
  | { kind: 'press'; segment: Segment }
  | { kind: 'mishap'; animal: Animal }
  | { kind: 'last'; animal: Animal }
  | { kind: 'potato' }
  | { kind: 'left' }
);

export type StampedCall = Call & { stamp: Stamp };

export interface Game extends GameTerms {
  /** Oldest first. */
  calls?: StampedCall[];
  held?: HeldTimes;
}

/** Cents by player id; positive receives. */
export type Money = Record<string, number>;
