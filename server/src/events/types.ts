import type { ScoreView } from '@parlark/contract/roundShapes';
import type { ServerMessage } from '@parlark/contract/socket';

/** What one server process tells all the others. PostgreSQL carries at most 8,000 bytes in each. */
export type ServerEvent =
  | { type: 'score'; roundId: string; revision: number; score: ScoreView; isLast: boolean; editorId: string }
  /** Anything else about a round changed; `userIds` are its members before and after, and `leftIds` only before. */
  | { type: 'round'; roundId: string; userIds: string[]; leftIds?: string[] }
  | { type: 'thread'; threadId: string; userIds: string[]; leftIds?: string[] }
  /** A message may not fit, so a process that has one of its readers fetches it. */
  | { type: 'message'; threadId: string; messageId: string; userIds: string[] }
  | { type: 'inbox'; userIds: string[]; message: ServerMessage }
  | { type: 'signedOut'; sessionId: string }
  /** Raised within one process when it has been deaf for a while, so that listeners can catch up. */
  | { type: 'resumed' };
