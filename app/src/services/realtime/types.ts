import type { Room, ServerMessage } from '@parlark/contract/socket';

export type RealtimeEvent = ServerMessage | { type: 'dropped' };

/** Stays up until closed. After a drop it joins its rooms again, and each answers `joined` again. */
export interface RealtimeConnection {
  /** Returns how to leave. */
  join(room: Room): () => void;
  /** Checks the line, or reconnects, without waiting for the next heartbeat or retry. */
  wake(): void;
  close(): void;
}

export interface RealtimeService {
  connect(token: string, listener: (event: RealtimeEvent) => void): RealtimeConnection;
}
