import type { TeeFigures } from '../course/types';
import type { Game } from '../games/types';
import type { StampedShot } from '../shots/types';
import type { Stamp } from './stamp';

export const ROUND_SOURCES = ['live', 'manual', 'photo'] as const;
export const CARD_STATUSES = ['in_progress', 'completed', 'posted', 'deleted'] as const;
export const FAIRWAY_RESULTS = ['hit', 'left', 'right', 'n/a'] as const;
export const OFFICIAL_STATES = ['queued', 'needs_tee', 'needs_marker', 'unconfirmed', 'accepted', 'refused'] as const;
export const CARD_ROWS = 18;

export type CardStatus = (typeof CARD_STATUSES)[number];
export type FairwayResult = (typeof FAIRWAY_RESULTS)[number];

/** One outing, shared by everyone who played in it. */
export interface Round {
  id: string;
  ownerId: string | null;
  /** Null for a round brought from elsewhere whose course is not in the catalogue. */
  courseId: string | null;
  courseName: string;
  /** The course's local date, as YYYY-MM-DD. */
  date: string;
  startedAt: string;
  finishedAt: string | null;
  source: (typeof ROUND_SOURCES)[number];
  /** Rows of the card, 1 to 18, in the order they are played. */
  holes: number[];
  /** The hole on the ground for each row: row 1 first, whatever the order of play. */
  groundHoles: number[];
  /** Counts the changes the server has stored; 0 until it has the round. */
  revision: number;
}

/** A player in a round, with their card. */
export interface Player {
  id: string;
  /** Null for a guest. */
  userId: string | null;
  name: string;
  teeId: string | null;
  /** A copy made at the start, whose `holes` follow the card's 18 rows, so a course update never rewrites history. */
  tee: TeeFigures;
  handicapIndex: number | null;
  /** For the holes in play. Unrounded, since each game applies its own allowance. */
  courseHandicap: number | null;
  isScorer: boolean;
  /** False while a golfer has not yet agreed to a card that someone else keeps for them. */
  accepted: boolean;
  status: CardStatus;
  completedAt: string | null;
  /** The adjusted gross of a card that was entered as a total, with no hole scores. */
  totalOnly: number | null;
  /** The last three are private: other players get them empty. */
  note: string;
  official: { state: (typeof OFFICIAL_STATES)[number]; reason: string | null } | null;
  shots: StampedShot[];
}

/** Null is blank, which is never zero. */
export interface ScoreValues {
  strokes: number | null;
  pickedUp: boolean;
  putts: number | null;
  fairway: FairwayResult | null;
  penalties: number | null;
  sand: number | null;
}

export type ScoreField = keyof ScoreValues;

export interface Cell {
  playerId: string;
  hole: number;
}

export interface HoleScore extends Cell, ScoreValues {
  stamps: Partial<Record<ScoreField, Stamp>>;
}

/** Only the fields that change; null clears one. */
export type ScoreChanges = { [Field in ScoreField]?: ScoreValues[Field] | null };

export interface ScoreEdit extends Cell {
  changes: ScoreChanges;
  stamp: Stamp;
}

/** Everything stored about a round. Each change to it is a pure function from one record to the next. */
export interface RoundRecord {
  round: Round;
  players: Player[];
  scores: HoleScore[];
  games: Game[];
}

/** Who makes a change, and when, as an ISO time. */
export interface Actor {
  userId: string;
  at: string;
}
