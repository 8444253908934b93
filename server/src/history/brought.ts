// What every format is read into. It has no room for anyone but the golfer, so the rest of a file goes no further.
import type { HistoryQuestion, HistoryRequest } from '@parlark/contract/history';
import type { TeeHole } from '@parlark/rules/course/types';
import { invalidField } from '@parlark/rules/refusal';
import { HISTORY_LIMITS } from '@parlark/rules/history/limits';
import type { FairwayResult, RoundRecord, ScoreValues } from '@parlark/rules/round/types';
import { ZodError } from 'zod';

export type SentFile = HistoryRequest['files'][number];

export interface BroughtHole extends Partial<ScoreValues>, Partial<TeeHole> {
  hole: number;
}

export interface BroughtRound {
  /** Where a file gives only the moment, the date is the course's own. */
  date?: string;
  startedAt?: number;
  courseName?: string | null;
  teeName?: string | null;
  rating?: number | null;
  slope?: number | null;
  total?: number | null;
  /** How many holes the total is for. */
  holeCount?: number | null;
  holes: BroughtHole[];
  /** A nine that is numbered 1 to 9 whichever it was. */
  isEitherNine?: boolean;
}

export interface Skipped {
  where: string;
  reason: string;
}

export interface Brought {
  source: string;
  rounds: (BroughtRound & { where: string })[];
  /** Our own export's rounds, which need no matching. */
  records?: RoundRecord[];
  skipped: Skipped[];
}

/** Leaves one round out, with a reason for the golfer. */
export class Unreadable extends Error {}

/** Stops reading until the golfer has answered. */
export class Question extends Error {
  constructor(readonly question: HistoryQuestion) {
    super(question.prompt);
  }
}

const LONGEST_QUOTE = 40;

export const quoted = (text: string): string => `“${text.slice(0, LONGEST_QUOTE).toWellFormed()}”`;

export function requireFewEnough(roundCount: number): void {
  if (roundCount <= HISTORY_LIMITS.rounds) return;
  throw invalidField('files', `One import takes at most ${HISTORY_LIMITS.rounds.toLocaleString('en')} rounds.`);
}

/** Reads each entry, so that a bad one costs only itself. */
export function readEach<Entry, Read>(
  entries: readonly Entry[],
  whereOf: (entry: Entry, position: number) => string,
  read: (entry: Entry) => Read,
): { rounds: (Read & { where: string })[]; skipped: Skipped[] } {
  requireFewEnough(entries.length);
  const skipped: Skipped[] = [];
  const rounds = entries.flatMap((entry, position) => {
    const where = whereOf(entry, position);
    try {
      return [{ ...read(entry), where }];
    } catch (error) {
      if (error instanceof Unreadable) skipped.push({ where, reason: error.message });
      else if (error instanceof ZodError) skipped.push({ where, reason: describeIssue(error) });
      else throw error;
      return [];
    }
  });
  return { rounds, skipped };
}

function describeIssue({ issues: [issue] }: ZodError): string {
  return `Check its ${String(issue?.path.findLast((part) => typeof part === 'string') ?? 'data')}. ${issue?.message}`;
}

const FAIRWAYS = new Map<string, FairwayResult>([
  ...['hit', 'fairway', 'center', 'centre', 'target', 'straight'].map((word) => [word, 'hit'] as const),
  ['left', 'left'],
  ['right', 'right'],
]);

/** A result that we have no word for, such as short, stays blank. */
export const fairwayFrom = (word: string | null | undefined): FairwayResult | null =>
  FAIRWAYS.get(word?.toLowerCase() ?? '') ?? null;
