// Friends, chats and sockets, for golfers from `server.addGolfer()`.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { serverMessage } from '@parlark/contract/socket';
import WebSocket from 'ws';

export const addGolfers = (server, ...names) =>
  Promise.all(names.map((displayName) => server.addGolfer({ displayName })));

export async function befriend(golfer, ...others) {
  for (const other of others) {
    await golfer.api('POST /friends/:id/request', { params: { id: other.id } });
    await other.api('POST /friends/:id/accept', { params: { id: golfer.id } });
  }
}

export function openChat(golfer, others, name) {
  return golfer.api('POST /threads', { body: { id: randomUUID(), name, memberIds: others.map(({ id }) => id) } });
}

export function say(golfer, thread, text, fields) {
  return golfer.api('POST /threads/:id/messages', {
    params: { id: thread.id },
    body: { id: randomUUID(), text, ...fields },
  });
}

/** A bare client, which holds everything that it hears to the contract. */
export async function openSocket(server, options) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, options);
  const heard = [];
  socket.on('message', (data) => heard.push(serverMessage.parse(JSON.parse(data))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));

  /** Takes the first message of one of these types out of `heard`, waiting for it if need be. */
  async function next(...types) {
    for (;;) {
      const position = heard.findIndex(({ type }) => types.includes(type));
      if (position >= 0) return heard.splice(position, 1)[0];
      await once(socket, 'message');
    }
  }

  function join({ token }, room = {}) {
    send({ type: 'join', ...room, token });
    return next('joined', 'error');
  }

  return { socket, heard, closed, send, next, join };
}
