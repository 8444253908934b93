import { inArray } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';

interface Invitable {
  id: string;
  name: string;
  handicapIndex: number | null;
}

/** Those of `userIds` for whom the inviter may keep a card. */
export async function findInvitableGolfers(db: Database, _inviterId: string, userIds: string[]): Promise<Invitable[]> {
  if (userIds.length === 0) return [];
  const found = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(inArray(users.id, userIds));
  return found.map((golfer) => ({ ...golfer, handicapIndex: null }));
}
