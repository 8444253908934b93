import { changesAgree } from '@parlark/rules/course/agreement';
import { subjectOf, withChanges } from '@parlark/rules/course/changes';
import { asTee, settled } from '@parlark/rules/course/detail';
import type { CourseChange, CourseDetail, Tee } from '@parlark/rules/course/types';
import { holdsForEveryone } from './queries';
import type { Correction } from './tables';

const MOST_OFFERED_TEES = 20;

/** Each different entry once. One that corrects a tee already listed is offered beside it, under its own id. */
function withOfferedTees({ course, tees: trusted }: CourseDetail, strangers: readonly Correction[]): Tee[] {
  const tees = [...trusted];
  for (const { id, change } of strangers) {
    if (change.kind !== 'tee' || tees.length >= trusted.length + MOST_OFFERED_TEES) continue;
    if (tees.some((tee) => changesAgree(change, { kind: 'tee', teeId: tee.id, figures: tee }))) continue;
    const teeId = tees.some((tee) => tee.id === change.teeId) ? id : change.teeId;
    tees.push(asTee(change.figures, { id: teeId, courseId: course.id, confirmed: false, isOwn: false }));
  }
  return tees;
}

/** The latest on each subject, with numbers ahead of the greens that would be overwritten by them. */
function offeredMapping(strangers: readonly Correction[]): CourseChange[] {
  const latest = [...new Map(strangers.map(({ change }) => [subjectOf(change), change])).values()];
  return ['course', 'numbers', 'green'].flatMap((kind) => latest.filter((change) => change.kind === kind));
}

/** A course for a viewer who trusts these golfers: themselves and their group. With null, only what holds for all. */
export function correctedCourse(
  imported: CourseDetail,
  all: readonly Correction[],
  trustedIds: readonly string[] | null,
): CourseDetail {
  const isTrusted = ({ userId }: Correction): boolean => userId !== null && (trustedIds ?? []).includes(userId);
  const waiting = all.filter(({ status }) => status === 'waiting' && trustedIds !== null);
  const strangers = waiting.filter((correction) => !isTrusted(correction) && !correction.isPicked);
  const applied = all
    .filter((correction) => holdsForEveryone(correction) || (correction.status === 'waiting' && isTrusted(correction)))
    .map((correction) => ({ change: correction.change, confirmed: holdsForEveryone(correction) }));

  const detail = withChanges({ ...imported, offered: offeredMapping(strangers) }, applied);
  return settled({ ...detail, tees: withOfferedTees(detail, strangers) });
}
