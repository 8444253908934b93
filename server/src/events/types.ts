import type { ScoreView } from '@parlark/contract/roundShapes';

/** What one server process tells all the others. PostgreSQL carries at most 8,000 bytes in each. */
export type ServerEvent =
  | { type: 'score'; roundId: string; revision: number; score: ScoreView; isLast: boolean; editorId: string }
  /** Anything else about a round changed; `userIds` are its members before and after. */
  | { type: 'round'; roundId: string; userIds: string[] }
  | { type: 'signedOut'; sessionId: string }
  /** Raised within one process when it has been deaf for a while, so that listeners can catch up. */
  | { type: 'resumed' };
