// The one interface that every game stands behind.
import type { GameCard, GameHole } from './gameCard';
import type { Call, Money, Segment, Settings } from './types';

/** One step in the account of a game. A game's money is the sum of its steps, so no cent moves unexplained. */
export interface Step {
  /** Null for what is paid at the end, such as a pot. */
  hole: number | null;
  text: string;
  money?: Money;
}

/** A question that one tap answers. A call's `isOn` says whether it stands now. */
export interface Prompt {
  /** A word, and a few more to go under it. */
  title: string;
  detail: string;
  answers: { label: string; call: Call }[];
}

export interface PressChance {
  segment: Segment;
  /** The side that is behind. */
  by: string[];
}

export interface Outcome {
  /** How the game stands, in a line. */
  status: string;
  steps: Step[];
  /** Each player's standing in the game's own terms, such as "3 skins". */
  tallies?: Record<string, string>;
  /** The separate bets within the game, where there are several. */
  parts?: { name: string; status: string }[];
  /** What a hole is played for, in a few words. */
  riding: (hole: GameHole) => string | null;
  teePrompt?: (hole: GameHole) => Prompt | null;
  scorePrompts?: (hole: GameHole) => (Prompt | null)[];
  /** Given by a game that runs its own presses. In any other, a press is the same game again. */
  pressChances?: (hole: GameHole) => PressChance[];
}

/** A setting with a few values to choose from. */
export type Variant = {
  [Name in keyof Settings]: { setting: Name; label: string; options: { value: Settings[Name]; label: string }[] };
}[keyof Settings];

export interface GameRules<Result extends Outcome = Outcome> {
  name: string;
  /** The name under these settings, where it differs. */
  nameFor?: (settings: Settings) => string;
  blurb: string;
  usualStakeCents: number;
  /** What one stake buys, such as "a skin". */
  stakeUnit: (settings: Settings) => string;
  /** Where this game's defaults differ from the usual. */
  defaults?: (lineUp: Pick<Settings, 'players'>) => Partial<Settings>;
  variants: Variant[];
  /** What a net score is held against, or null where handicaps play no part. */
  measure: (settings: Settings) => 'players' | 'par' | null;
  needsPars?: (settings: Settings) => boolean;
  lineUpProblem: (settings: Settings) => string | null;
  /** `stake` is already in words, such as "$5" or "1 pt". */
  houseRules: (settings: Settings, stake: string) => string[];
  play: (card: GameCard) => Result;
}

type Switch = { [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never }[keyof Settings];

export function eitherOr(setting: Switch, label: string, whenOn: string, whenOff: string): Variant {
  const options = [true, false].map((value) => ({ value, label: value ? whenOn : whenOff }));
  return { setting, label, options };
}

export function needsTwoPlayers(name: string): GameRules['lineUpProblem'] {
  return ({ players }) => (players.length < 2 ? `${name} needs at least two players.` : null);
}
