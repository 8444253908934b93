import { localDate } from '@parlark/rules/calendar';
import type { RoundRecord } from '@parlark/rules/round/types';
import { requirePlayableGames } from '@parlark/rules/games/setup';
import { invalidField } from '@parlark/rules/refusal';
import { startRound, type Known, type NewPlayer, type NewRound } from '@parlark/rules/round/start';
import type { Caller } from '../auth/sessions';
import { findCourse } from '../courses/queries';
import type { Database } from '../database/connect';
import { findInvitableGolfers } from '../friends/invitable';
import { requireGamesPaidFor } from '../games/paidFor';
import { findEstimate } from '../handicap/queries';
import { requirePro } from '../subscriptions/requirePro';
import { findRecords } from './queries';
import { insertRound } from './save';
import { grossWhereNetIsImpossible, withCaller } from './unstated';

/** The zone that reaches each new day first. */
export const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** Looks up what new cards leave unsaid: the course's tees, golfers' names, and the caller's own handicap. */
export async function lookUpForCards(
  db: Database,
  courseId: string | null,
  players: NewPlayer[],
  { user }: Caller,
): Promise<Known> {
  const course = courseId === null ? null : await findCourse(db, courseId, user.id);
  const otherIds = new Set(players.flatMap(({ userId }) => (userId && userId !== user.id ? userId : [])));
  const others = await findInvitableGolfers(db, user.id, [...otherIds]);

  const own = players.find(({ userId }) => userId === user.id);
  const needsEstimate = own !== undefined && own.handicapIndex === undefined && own.courseHandicap === undefined;
  const handicapIndex = needsEstimate ? await findEstimate(db, user.id) : null;
  const golfers = [...others, { id: user.id, name: user.displayName, handicapIndex }];
  return {
    courseName: course?.course.name,
    tees: new Map(course?.tees.map((tee) => [tee.id, tee])),
    golfers: new Map(golfers.map((golfer) => [golfer.id, golfer])),
  };
}

/** A typed date in the future is a mistake; a live round's comes from a fast clock, which must not block its scores. */
function withinThePresent(request: NewRound, now: Date): NewRound {
  const startedAt = request.startedAt && request.startedAt > now.toISOString() ? now.toISOString() : request.startedAt;
  if (request.date <= localDate(now.getTime(), EARLIEST_ZONE)) return { ...request, startedAt };
  if (request.source !== 'live' || request.adjustedGross !== undefined) {
    throw invalidField('date', 'A round cannot be dated in the future.');
  }
  return { ...request, startedAt, date: localDate(now.getTime(), 'UTC') };
}

/** Sending the same round again returns it as it now stands, or nothing once it is deleted. */
export async function createRound(db: Database, sent: NewRound, caller: Caller): Promise<RoundRecord | undefined> {
  const request = withCaller(sent, caller.user.id);
  const [existing] = await findRecords(db, [request.id]);
  if (existing) return existing;

  const now = new Date();
  const known = await lookUpForCards(db, request.courseId, request.players, caller);
  const started = startRound(withinThePresent(request, now), { userId: caller.user.id, at: now.toISOString() }, known);
  const record = grossWhereNetIsImpossible(started, request);
  if (caller.scope === 'play') requirePro(caller.user, 'watchPlay', record.round.startedAt);
  requireGamesPaidFor(record, caller.user);
  requirePlayableGames(record);
  await insertRound(db, record);
  return (await findRecords(db, [request.id]))[0];
}
