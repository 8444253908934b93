// Which of this process's sockets are in which rooms. Events are delivered from here alone, with no query.
import type { Room, ServerMessage } from '@parlark/contract/socket';

export interface Peer {
  /** By room key. */
  seats: Map<string, Seat>;
  send(json: string): void;
  signOut(): void;
}

export interface Seat {
  peer: Peer;
  room: Room;
  userId: string;
  sessionId: string;
}

export interface Rooms {
  add(seat: Seat): void;
  remove(seat: Seat): void;
  seatsIn(room: Room): Seat[];
  inboxesOf(userIds: readonly string[]): Seat[];
  seatsOfSession(sessionId: string): Seat[];
  allSeats(): Seat[];
}

export const isInbox = ({ roundId, threadId }: Room): boolean => !roundId && !threadId;

export function roomKey({ roundId = '', threadId = '' }: Room): string {
  return `${roundId}/${threadId}`;
}

/** Once to each socket, however many of the seats it has. */
export function broadcast(seats: readonly Pick<Seat, 'peer'>[], message: ServerMessage): void {
  if (seats.length === 0) return;
  const json = JSON.stringify(message);
  for (const peer of new Set(seats.map((seat) => seat.peer))) peer.send(json);
}

export function createRooms(): Rooms {
  const index = new Map<string, Set<Seat>>();
  const seatsAt = (key: string): Seat[] => [...(index.get(key) ?? [])];
  const keysOf = ({ room, userId, sessionId }: Seat): string[] => [
    isInbox(room) ? `inbox ${userId}` : roomKey(room),
    `session ${sessionId}`,
  ];

  function remove(seat: Seat): void {
    if (seat.peer.seats.get(roomKey(seat.room)) === seat) seat.peer.seats.delete(roomKey(seat.room));
    for (const key of keysOf(seat)) {
      const seats = index.get(key);
      if (seats?.delete(seat) && seats.size === 0) index.delete(key);
    }
  }

  return {
    remove,
    add(seat) {
      const earlier = seat.peer.seats.get(roomKey(seat.room));
      if (earlier) remove(earlier);
      seat.peer.seats.set(roomKey(seat.room), seat);
      for (const key of keysOf(seat)) index.set(key, (index.get(key) ?? new Set<Seat>()).add(seat));
    },
    seatsIn: (room) => seatsAt(roomKey(room)),
    inboxesOf: (userIds) => userIds.flatMap((userId) => seatsAt(`inbox ${userId}`)),
    seatsOfSession: (sessionId) => seatsAt(`session ${sessionId}`),
    allSeats: () => [...index].flatMap(([key, seats]) => (key.startsWith('session') ? [...seats] : [])),
  };
}
