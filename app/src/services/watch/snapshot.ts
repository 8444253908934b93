import type { CourseDetail } from '@parlark/rules/course/types';
import type { WatchRound, WatchSnapshot } from '@parlark/rules/watch/types';
import { golferForWatch, roundForWatch, roundForWrist } from '@parlark/rules/watch/views';
import { withUnsent, writesOnCourse } from '../courses/courseActions';
import type { Account } from '../session/account';
import { noteHandedRound } from '../storage/watchStorage';

/** The course as this phone has it, with any green that the golfer has just mapped. */
export async function courseOnPhone({ courses, outbox }: Account, courseId: string): Promise<CourseDetail | null> {
  return withUnsent(await courses.open(courseId), writesOnCourse(outbox.queue.getState().writes, courseId)) ?? null;
}

async function describeRound(account: Account, roundId: string): Promise<WatchRound> {
  const record = await account.rounds.open(roundId);
  const { courseId } = record.round;
  const course = courseId === null ? null : await courseOnPhone(account, courseId);
  return roundForWatch(record, course, account.profile.state.getState(), account.device.now());
}

/** What the watch should show, unsent changes included. `heldId` is the round that it is showing, if it has said. */
export async function snapshotOf(account: Account, heldId?: string): Promise<WatchSnapshot> {
  const { inPlay, finished } = account.rounds.state.getState();
  const roundId = roundForWrist(inPlay, account.device.now(), heldId);
  const handedIds = await noteHandedRound(account.storage, roundId);
  return {
    golfer: golferForWatch(account.profile.state.getState()),
    round: roundId === undefined ? null : await describeRound(account, roundId),
    endedIds: [
      ...new Set([
        ...handedIds.filter((handedId) => !inPlay.some(({ id }) => id === handedId)),
        ...finished.flatMap(({ id }) => (id === heldId ? id : [])),
      ]),
    ],
  };
}
