import type { AccountExport } from '@parlark/contract/account';
import type { RoundView } from '@parlark/contract/roundShapes';
import type { User } from '@parlark/rules/golfer';
import { oldestFirst } from '@parlark/rules/round/played';
import type { Database } from '../database/connect';
import { findRecords, listRevisions } from '../rounds/queries';
import { viewsOfRounds } from '../rounds/view';
import { exportStats } from '../stats/queries';
import { findHeldRecords } from './heldRecords';

export async function exportRounds(db: Database, userId: string): Promise<RoundView[]> {
  const ids = (await listRevisions(db, userId)).map(({ id }) => id);
  const records = (await findRecords(db, ids)).sort((a, b) => oldestFirst(a.round, b.round));
  return viewsOfRounds(db, records, userId);
}

/** Reads from one snapshot, so that a round changed meanwhile is either wholly in or wholly out. */
export function exportAccount(db: Database, user: User): Promise<AccountExport> {
  return db.transaction(
    async (tx) => ({
      format: 'parlark-export',
      version: 1,
      exportedAt: new Date().toISOString(),
      user,
      rounds: await exportRounds(tx, user.id),
      ...(await exportStats(tx, user.id)),
      records: await findHeldRecords(tx, user.id),
    }),
    { isolationLevel: 'repeatable read' },
  );
}
