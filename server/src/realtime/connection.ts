// One socket: what it may send, how fast, and how long it may keep the server waiting.
import { clientMessage, type ClientMessage, type Room, type ServerMessage } from '@parlark/contract/socket';
import { Refusal } from '@parlark/rules/refusal';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';
import { HttpError, parseOrRefuse } from '../http/errors';
import type { Door } from './door';
import type { SocketLimits } from './limits';
import { roomKey, type Peer, type Rooms } from './rooms';

const POLICY_VIOLATION = 1008;
const SERVER_FAULT = 1011;
const SIGNED_OUT = 4401;

function readMessage(data: Buffer): ClientMessage {
  try {
    return parseOrRefuse(clientMessage, JSON.parse(data.toString()));
  } catch (error) {
    throw error instanceof SyntaxError ? new Refusal('invalid', 'The message is not valid JSON.') : error;
  }
}

interface Parts {
  rooms: Rooms;
  door: Door;
  limits: SocketLimits;
  log: Logger;
}

export function serveSocket(socket: WebSocket, { rooms, door, limits, log }: Parts): void {
  let beat = { messages: 0, hasAnswered: true };
  let turn = Promise.resolve();

  const isOpen = (): boolean => socket.readyState === socket.OPEN;
  const peer: Peer = {
    seats: new Map(),
    send: (json) => (socket.bufferedAmount > limits.backlogBytes ? socket.terminate() : socket.send(json)),
    signOut: () => socket.close(SIGNED_OUT, 'Signed out'),
  };
  const reply = (message: ServerMessage): void => peer.send(JSON.stringify(message));
  const leaveAll = (): void => peer.seats.forEach((seat) => rooms.remove(seat));

  async function answer(message: ClientMessage, room: Room): Promise<void> {
    if (message.type === 'ping') return reply({ type: 'pong' });
    const seat = peer.seats.get(roomKey(room));
    if (message.type === 'leave') return seat && rooms.remove(seat);
    if (!seat && peer.seats.size >= limits.roomsPerSocket) {
      throw new Refusal('conflict', `A socket can be in at most ${limits.roomsPerSocket} rooms.`);
    }
    await door.admit(peer, room, message.token);
    if (isOpen()) reply({ type: 'joined', ...room });
    else leaveAll();
  }

  async function handle(data: Buffer): Promise<void> {
    if (!isOpen()) return;
    let room: Room = {};
    try {
      const message = readMessage(data);
      if (message.type !== 'ping') room = { roundId: message.roundId, threadId: message.threadId };
      await answer(message, room);
    } catch (error) {
      if (error instanceof Refusal || error instanceof HttpError) {
        const code = error instanceof Refusal ? error.kind : error.code;
        return reply({ type: 'error', ...room, code, message: error.message });
      }
      log.error({ error }, 'answering a socket');
      socket.close(SERVER_FAULT, 'Try again');
    }
  }

  const heartbeat = setInterval(() => {
    if (!beat.hasAnswered || peer.seats.size === 0) return socket.terminate();
    beat = { messages: 0, hasAnswered: false };
    socket.ping();
  }, limits.heartbeatMs);

  function count(): void {
    if (++beat.messages > limits.messagesPerBeat) socket.close(POLICY_VIOLATION, 'Too many messages');
  }

  socket.on('ping', count);
  socket.on('pong', () => (beat.hasAnswered = true));
  socket.on('message', (data: Buffer) => {
    count();
    if (isOpen()) turn = turn.then(() => handle(data));
  });
  // An oversized or malformed frame, for which ws has already closed the socket with the right code.
  socket.on('error', (error) => log.debug({ error }, 'socket closed'));
  socket.on('close', () => {
    clearInterval(heartbeat);
    leaveAll();
  });
}
