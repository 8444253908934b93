import type { ClientMessage, Room, ServerMessage } from '@parlark/contract/socket';
import { backoffDelay } from '../../utils/backoff';
import type { RealtimeConnection, RealtimeEvent, RealtimeService } from './types';

const HEARTBEAT_MS = 20_000;
const PATIENCE_MS = 8000;
const LONGEST_RETRY_MS = 30_000;

function connect(url: string, token: string, listener: (event: RealtimeEvent) => void): RealtimeConnection {
  const rooms = new Set<Room>();
  let socket: WebSocket | null = null;
  let failures = 0;
  let isWaitingForAnswer = false;
  /** There is only ever one thing to wait for: a retry, the next heartbeat, or an answer. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, next: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(next, delay);
    isWaitingForAnswer = next === retry;
  }

  function send(message: ClientMessage): void {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retry(): void {
    hangUp();
    after(backoffDelay(failures++, LONGEST_RETRY_MS), open);
    listener({ type: 'dropped' });
  }

  // A socket that has lost its signal stays open and silent, so only a missing answer shows that it is dead.
  function ping(): void {
    if (isWaitingForAnswer) return;
    send({ type: 'ping' });
    after(PATIENCE_MS, retry);
  }

  function open(): void {
    socket = new WebSocket(url);
    socket.onopen = () => rooms.forEach((room) => send({ type: 'join', ...room, token }));
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(HEARTBEAT_MS, ping);
      listener(JSON.parse(data as string) as ServerMessage);
    };
    socket.onclose = retry;
    after(PATIENCE_MS, retry);
  }

  open();
  return {
    join(room) {
      rooms.add(room);
      send({ type: 'join', ...room, token });
      return () => {
        if (rooms.delete(room)) send({ type: 'leave', ...room });
      };
    },
    wake: () => (socket ? ping() : open()),
    close: hangUp,
  };
}

export function createRealtimeService(serverUrl: string): RealtimeService {
  return { connect: (token, listener) => connect(`${serverUrl.replace(/^http/, 'ws')}/ws`, token, listener) };
}
