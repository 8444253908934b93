// The green maps of downloaded courses, a key for each course.
import type { Course } from '@parlark/rules/course/types';
import type { GreenMap } from '@parlark/rules/greens/types';
import { hasPro } from '@parlark/rules/pro';
import type { Account } from '../session/account';
import { greenMapShelf } from '../storage/downloadStorage';

/** Does nothing for a free golfer, or a course that has none. */
export async function downloadGreenMaps(account: Account, { id, hasGreenMap }: Course): Promise<void> {
  if (!hasGreenMap || !hasPro(account.profile.state.getState(), account.device.now())) return;
  await greenMapShelf(account.storage).put(id, await account.api('GET /courses/:id/greens', { params: { id } }));
}

export async function readGreenMaps(account: Account, courseId: string): Promise<GreenMap[] | undefined> {
  return (await greenMapShelf(account.storage).get(courseId))?.greens;
}
