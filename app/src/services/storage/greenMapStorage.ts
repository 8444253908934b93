// The green maps of downloaded courses, a key for each course.
import type { Course } from '@parlark/rules/course/types';
import type { GreenMap } from '@parlark/rules/greens/types';
import { hasPro } from '@parlark/rules/pro';
import type { Account } from '../session/account';
import type { Shelf } from './shelf';

function shelfOf({ storage }: Account): Shelf<{ greens: GreenMap[] }> {
  return storage.shelf('greens', ['greens']);
}

/** Does nothing for a free golfer, or a course that has none. */
export async function downloadGreenMaps(account: Account, { id, hasGreenMap }: Course): Promise<void> {
  if (!hasGreenMap || !hasPro(account.profile.state.getState(), account.device.now())) return;
  await shelfOf(account).put(id, await account.api('GET /courses/:id/greens', { params: { id } }));
}

export async function readGreenMaps(account: Account, courseId: string): Promise<GreenMap[] | undefined> {
  return (await shelfOf(account).get(courseId))?.greens;
}

export function removeGreenMaps(account: Account, courseId: string): Promise<void> {
  return shelfOf(account).remove(courseId);
}
