// Turns the events that every process hears into messages for this process's sockets.
import { findMessages } from '../chat/queries';
import type { Context } from '../context';
import type { ServerEvent } from '../events/types';
import type { Door } from './door';
import { broadcast, type Rooms, type Seat } from './rooms';

type ForMembers = Extract<ServerEvent, { type: 'round' | 'thread' | 'message' }>;

export function createDelivery(
  { db, log }: Context,
  rooms: Rooms,
  door: Door,
  dropAll: () => void,
): (event: ServerEvent) => void {
  let fetching = Promise.resolve();
  /** Events wait here while seats are being checked, so that none reaches a socket that has lost its place. */
  let held: ServerEvent[] | null = null;

  function audienceOf(event: ForMembers): Seat[] {
    const inRoom = rooms.seatsIn(event).filter(({ userId }) => event.userIds.includes(userId));
    return [...inRoom, ...rooms.inboxesOf(event.userIds)];
  }

  async function passOnMessage(event: Extract<ServerEvent, { type: 'message' }>): Promise<void> {
    try {
      const [message] = await findMessages(db, [event.messageId]);
      if (message) broadcast(audienceOf(event), { type: 'message', ...message });
    } catch (error) {
      log.error({ error }, 'fetching a message for sockets');
      broadcast(audienceOf(event), { type: 'resync' });
    }
  }

  async function resume(): Promise<void> {
    const waiting: ServerEvent[] = (held = []);
    try {
      await door.recheck();
      broadcast(rooms.allSeats(), { type: 'resync' });
    } catch (error) {
      log.error({ error }, 'checking sockets after lost events');
      dropAll();
    }
    held = null;
    waiting.forEach(deliver);
  }

  function deliver(event: ServerEvent): void {
    if (held) return void held.push(event);
    switch (event.type) {
      case 'score': {
        // Every process hears every score, and most have no socket in its round.
        const seats = rooms.seatsIn(event);
        if (seats.length === 0) return;
        const { score, ...about } = event;
        return broadcast(seats, { ...about, ...score });
      }
      case 'round':
        door.putOut(event, event.leftIds);
        return broadcast(audienceOf(event), { type: 'round', roundId: event.roundId });
      case 'thread':
        door.putOut(event, event.leftIds);
        return broadcast(audienceOf(event), { type: 'thread', threadId: event.threadId });
      case 'message':
        // One at a time, which keeps a chat's messages in order.
        if (audienceOf(event).length > 0) fetching = fetching.then(() => passOnMessage(event));
        return;
      case 'inbox':
        return broadcast(rooms.inboxesOf(event.userIds), event.message);
      case 'signedOut':
        return door.signOut(event.sessionId);
      case 'resumed':
        return void resume();
    }
  }

  return deliver;
}
