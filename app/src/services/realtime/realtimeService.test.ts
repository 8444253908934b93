import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRealtimeService } from './realtimeService';

let sockets, connection;

class ScriptedSocket {
  static OPEN = 1;
  sent = [];
  constructor(url) {
    Object.assign(this, { url, madeAt: Date.now() });
    sockets.push(this);
  }
  send = (text) => this.sent.push(JSON.parse(text));
  close = () => (this.readyState = 3);
  say = (message) => this.onmessage({ data: JSON.stringify(message) });
  accept() {
    this.readyState = ScriptedSocket.OPEN;
    this.onopen();
    this.say({ type: 'joined' });
  }
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', ScriptedSocket);
  vi.spyOn(Math, 'random').mockReturnValue(1);
  connection = createRealtimeService('https://golf.example').connect('token', () => {});
  connection.join({ roundId: 'round' });
});
afterEach(() => vi.useRealTimers());

test('a socket that stops answering is replaced, and its rooms are joined again', () => {
  sockets[0].accept();
  connection.join({ threadId: 'chat' })();
  vi.advanceTimersByTime(20_000);
  expect(sockets[0].sent.map(({ type }) => type)).toEqual(['join', 'join', 'leave', 'ping']);
  sockets[0].say({ type: 'pong' });
  vi.advanceTimersByTime(27_999);
  expect(sockets[0].readyState).toBe(1);

  vi.advanceTimersByTime(1001);
  sockets[1].accept();
  expect(sockets[1]).toMatchObject({
    url: 'wss://golf.example/ws',
    sent: [{ type: 'join', roundId: 'round', token: 'token' }],
  });
});

test('retries back off to 30 seconds, waking skips the wait, and closing ends them', () => {
  const waits = Array.from({ length: 7 }, (_, at) => {
    sockets[at].onclose();
    vi.advanceTimersToNextTimer();
    return (sockets[at + 1].madeAt - sockets[at].madeAt) / 1000;
  });
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);
  sockets[7].onclose();
  connection.wake();
  expect(sockets).toHaveLength(9);
  connection.close();
  expect(vi.getTimerCount()).toBe(0);
});
