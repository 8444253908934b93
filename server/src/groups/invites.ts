import type { Invitation, JoinChoices } from '@parlark/contract/groups';
import type { Tee } from '@parlark/rules/course/types';
import { claimableCards, formerCard } from '@parlark/rules/group/joining';
import { whyNoRoom } from '@parlark/rules/group/players';
import { Refusal } from '@parlark/rules/refusal';
import { findOwnCard, requireOwnCard } from '@parlark/rules/round/access';
import { cardOf } from '@parlark/rules/round/card';
import { membersOf } from '@parlark/rules/round/lifecycle';
import type { Round, RoundRecord } from '@parlark/rules/round/types';
import { findCourse } from '../courses/queries';
import type { Database } from '../database/connect';
import { isBlockedAmong } from '../friends/relations';
import { findRoundByInvite } from './links';

/** A wrong, expired or revoked code gets the same answer, and so does a golfer whom one of the group has blocked. */
export async function requireInvitedRound(db: Database, code: string, userId?: string): Promise<RoundRecord> {
  const record = await findRoundByInvite(db, code);
  if (record && !(userId && (await isBlockedAmong(db, userId, membersOf(record))))) return record;
  const message = 'This invite is wrong, has expired or was withdrawn. Ask for a new one.';
  throw new Refusal('not_found', message, { code: message });
}

export function invitationTo({ round, players }: RoundRecord): Invitation {
  const hostName = requireOwnCard(players, round.ownerId ?? '').name;
  return { hostName, courseName: round.courseName, date: round.date };
}

/** The tees that the owner can see, since one that they typed in is theirs and their group's. */
export async function groupTees(db: Database, { courseId, ownerId }: Round): Promise<Tee[]> {
  return courseId === null ? [] : ((await findCourse(db, courseId, ownerId))?.tees ?? []);
}

export async function choicesIn(db: Database, record: RoundRecord, userId: string): Promise<JoinChoices> {
  const { round, players } = record;
  const inPlay = players.flatMap(({ teeId, tee }) => (teeId === null ? [] : { ...tee, id: teeId }));
  const tees = new Map(
    [...inPlay, ...(await groupTees(db, round))].map(({ id, name, gender }) => [id, { id, name, gender }]),
  );
  return {
    ...invitationTo(record),
    roundId: round.id,
    ownPlayerId: findOwnCard(players, userId)?.id ?? null,
    claimable: claimableCards(record, userId).map((card) => {
      return { id: card.id, name: card.name, totals: cardOf(record, card).totals };
    }),
    tees: [...tees.values()],
    whyNoNewCard: formerCard(record, userId) ? 'Your earlier card is still in this round.' : whyNoRoom(record),
  };
}
