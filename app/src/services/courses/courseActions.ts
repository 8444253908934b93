import { addedCourse, checkNewCourse, type NewCourse } from '@parlark/rules/course/added';
import { withChanges } from '@parlark/rules/course/changes';
import { checkChange } from '@parlark/rules/course/checks';
import { describeChange } from '@parlark/rules/course/labels';
import type { CourseChange, CourseDetail } from '@parlark/rules/course/types';
import type { Account } from '../session/account';
import type { QueuedWrite } from '../sync/writes';
import { downloadGreenMaps } from './greenMaps';

/** A refused correction no longer shows, but a refused course stays in sight for the round that is on it. */
export function writesOnCourse(queue: readonly QueuedWrite[], courseId: string): QueuedWrite[] {
  return queue.filter((write) =>
    write.route === 'POST /courses/:id/corrections'
      ? write.input.params.id === courseId && !write.refusal
      : write.route === 'POST /courses' && write.creates === courseId,
  );
}

/** The server's copy of a course with this device's unsent writes laid over it. */
export function withUnsent(
  confirmed: CourseDetail | undefined,
  writes: readonly QueuedWrite[],
): CourseDetail | undefined {
  return writes.reduce((detail, write) => {
    if (write.route === 'POST /courses') return detail ?? addedCourse(write.input.body);
    if (write.route !== 'POST /courses/:id/corrections' || !detail) return detail;
    return withChanges(detail, [{ change: write.input.body.change as CourseChange, confirmed: false }]);
  }, confirmed);
}

/** Fetches a course afresh, with its green maps, and keeps both on the device. */
export async function downloadCourse(account: Account, courseId: string): Promise<CourseDetail> {
  const detail = await account.courses.refresh(courseId);
  if (!account.courses.isDownloaded(courseId)) await account.courses.keep(courseId);
  await downloadGreenMaps(account, detail.course);
  return detail;
}

/** Shows the device's copy at once, then the server's. Null for a course that the server does not have yet. */
export async function loadCourse(account: Account, courseId: string, download: boolean): Promise<CourseDetail | null> {
  const { courses, outbox } = account;
  await courses.open(courseId);
  if (outbox.queue.getState().writes.some(({ creates }) => creates === courseId)) return null;
  if (!download) return courses.refresh(courseId);
  // The signal may have gone since the golfer looked at the course.
  if (!courses.isDownloaded(courseId)) await courses.keep(courseId);
  return downloadCourse(account, courseId);
}

export async function addCourse({ outbox }: Account, body: NewCourse): Promise<void> {
  checkNewCourse(body);
  await outbox.add({ route: 'POST /courses', input: { body }, label: `The course ${body.name}`, creates: body.id });
}

/** Rejects, and queues nothing, when the rules refuse the change. */
export async function correctCourse(
  { outbox, courses }: Account,
  detail: CourseDetail,
  body: { id: string; change: CourseChange; isPicked?: boolean },
): Promise<void> {
  const { id, name } = detail.course;
  checkChange(detail, body.change);
  if (!courses.isDownloaded(id)) await courses.keep(id);
  await outbox.add({
    route: 'POST /courses/:id/corrections',
    input: { params: { id }, body },
    label: `${describeChange(body.change)} at ${name}`,
    needs: [id],
  });
}
