export const SOCKET_LIMITS = {
  socketsPerProcess: 20_000,
  roomsPerSocket: 100,
  messageBytes: 1024,
  /** A socket is dropped when a whole beat passes with no answer to a ping, or with no room joined. */
  heartbeatMs: 25_000,
  messagesPerBeat: 300,
  /** What may wait to be sent to a socket before it counts as too slow. */
  backlogBytes: 256 * 1024,
};

export type SocketLimits = typeof SOCKET_LIMITS;
