// Lets sockets into rooms, and puts them out again.
import type { Room } from '@parlark/contract/socket';
import { roundNotFound } from '@parlark/rules/round/access';
import { and, ne } from 'drizzle-orm';
import { requireCaller } from '../auth/requireCaller';
import { createAuthenticator, type Caller } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { requireThread } from '../chat/members';
import { threadMembers } from '../chat/tables';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { isAmong } from '../database/conditions';
import { cards } from '../rounds/tables';
import { broadcast, isInbox, roomKey, type Peer, type Rooms, type Seat } from './rooms';

export interface Door {
  /** Throws the refusal that the API would give. */
  admit(peer: Peer, room: Room, token: string | undefined): Promise<void>;
  putOut(room: Room, userIds: readonly string[] | undefined): void;
  signOut(sessionId: string): void;
  /** Checks every seat against the database, after a time when events may have been missed. */
  recheck(): Promise<void>;
}

type Member = Pick<typeof cards.$inferSelect, 'roundId' | 'userId'>;

export function createDoor(context: Context, rooms: Rooms): Door {
  const { db } = context;
  const authenticate = createAuthenticator(context);
  let revocations = 0;

  const findMembers = (roundIds: Room['roundId'][]): Promise<Member[]> =>
    db
      .select({ roundId: cards.roundId, userId: cards.userId })
      .from(cards)
      .where(and(isAmong(cards.roundId, roundIds), ne(cards.status, 'deleted')));

  // When a process stops, all of its phones come knocking on the others at once.
  const isInRound = batched(async (asked: readonly Member[]) => {
    const members = await findMembers(asked.map(({ roundId }) => roundId));
    return asked.map(({ roundId, userId }) =>
      members.some((held) => held.roundId === roundId && held.userId === userId),
    );
  });

  async function check({ roundId, threadId }: Room, token: string | undefined): Promise<Caller> {
    const caller = requireCaller(token ? await authenticate(token) : null, { isPlay: roundId !== undefined });
    const userId = caller.user.id;
    if (roundId && !(await isInRound({ roundId, userId }))) throw roundNotFound();
    if (threadId) await requireThread(db, threadId, userId);
    return caller;
  }

  function unseat(seat: Seat): void {
    rooms.remove(seat);
    broadcast([seat], { type: 'left', ...seat.room });
  }

  return {
    async admit(peer, room, token) {
      // A sign-out or removal heard during the check had no seat to end, and may have been this caller's.
      for (;;) {
        const heard = revocations;
        const { user, sessionId } = await check(room, token);
        if (heard === revocations) return rooms.add({ peer, room, userId: user.id, sessionId });
      }
    },

    putOut(room, userIds = []) {
      revocations += userIds.length;
      for (const seat of rooms.seatsIn(room)) if (userIds.includes(seat.userId)) unseat(seat);
    },

    signOut(sessionId) {
      revocations++;
      for (const { peer } of rooms.seatsOfSession(sessionId)) peer.signOut();
    },

    async recheck() {
      revocations++;
      const seats = rooms.allSeats();
      const sessionIds = seats.map(({ sessionId }) => sessionId);
      const roundIds = seats.map(({ room }) => room.roundId);
      const threadIds = seats.map(({ room }) => room.threadId);
      const [signedIn, ...members] = await Promise.all([
        db.select({ id: sessions.id }).from(sessions).where(isAmong(sessions.id, sessionIds)),
        findMembers(roundIds),
        db.select().from(threadMembers).where(isAmong(threadMembers.threadId, threadIds)),
      ]);
      const liveSessions = new Set(signedIn.map(({ id }) => id));
      const places = new Set(members.flat().map((member) => `${member.userId} ${roomKey(member)}`));
      for (const seat of seats) {
        if (!liveSessions.has(seat.sessionId)) seat.peer.signOut();
        else if (!isInbox(seat.room) && !places.has(`${seat.userId} ${roomKey(seat.room)}`)) unseat(seat);
      }
    },
  };
}
