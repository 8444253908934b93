import type { correctionRoutes } from '@parlark/contract/corrections';
import { correctsTee, subjectOf } from '@parlark/rules/course/changes';
import { checkChange } from '@parlark/rules/course/checks';
import type { CourseChange } from '@parlark/rules/course/types';
import { Refusal } from '@parlark/rules/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { placeCourse } from '../courses/addCourse';
import { requireCourse } from '../courses/queries';
import type { Database } from '../database/connect';
import type { Handlers } from '../http/handlers';
import { confirmAgreed } from './decisions';
import { corrections, type Correction } from './tables';

type NewCorrection = Omit<Correction, 'status' | 'changedAt'> & { userId: string };

const MOST_WAITING_TEES = 20;

function replaces(change: CourseChange, earlier: CourseChange): boolean {
  const isSameTee = change.kind === 'tee' && earlier.kind === 'tee' && change.teeId === earlier.teeId;
  return isSameTee || subjectOf(change) === subjectOf(earlier);
}

/** Were it to keep the id of a different tee, confirming it would take that tee from everyone. */
async function withSafeId(db: Database, { id, courseId, change }: NewCorrection): Promise<CourseChange> {
  if (change.kind !== 'tee') return change;
  const confirmed = (await requireCourse(db, courseId, null)).tees.find((tee) => tee.id === change.teeId);
  return confirmed && !correctsTee(confirmed, change.figures) ? { ...change, teeId: id } : change;
}

/** A golfer has one waiting entry on each subject: their latest. */
function record(db: Database, entry: NewCorrection): Promise<void> {
  const { courseId, userId, status } = corrections;
  const ownWaiting = and(eq(courseId, entry.courseId), eq(userId, entry.userId), eq(status, 'waiting'));
  return db.transaction(async (tx) => {
    const earlier = await tx.select().from(corrections).where(ownWaiting);
    const added = await tx
      .insert(corrections)
      .values({ ...entry, change: await withSafeId(tx, entry) })
      .onConflictDoNothing()
      .returning({ id: corrections.id });
    if (added.length === 0) return;

    const replaced = earlier.filter(({ change }) => replaces(entry.change, change)).map(({ id }) => id);
    const teeCount = earlier.filter(({ change }) => change.kind === 'tee').length;
    if (entry.change.kind === 'tee' && teeCount - replaced.length >= MOST_WAITING_TEES) {
      throw new Refusal('invalid', `You can enter at most ${MOST_WAITING_TEES} tees on one course.`);
    }
    await tx.delete(corrections).where(and(ownWaiting, inArray(corrections.id, replaced)));
  });
}

export function correctionHandlers({ db }: Context): Handlers<typeof correctionRoutes> {
  return {
    async 'POST /courses/:id/corrections'({ params: { id: courseId }, body, caller: { user } }) {
      checkChange(await requireCourse(db, courseId, user.id), body.change);
      await record(db, { ...body, courseId, userId: user.id });
      if (body.change.kind === 'green') await placeCourse(db, courseId, user.id, body.change.centre);
      await confirmAgreed(db, courseId);
      return requireCourse(db, courseId, user.id);
    },
  };
}
