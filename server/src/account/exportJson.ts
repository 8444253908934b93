import type { AccountExport } from '@parlark/contract/account';
import type { User } from '@parlark/rules/golfer';
import { oldestFirst } from '@parlark/rules/round/played';
import type { Database } from '../database/connect';
import { findRecords, listRevisions } from '../rounds/queries';
import { viewsOfRounds } from '../rounds/view';
import { findHeldRecords } from './heldRecords';

/** Reads from one snapshot, so that a round changed meanwhile is either wholly in or wholly out. */
export function exportAccount(db: Database, user: User): Promise<AccountExport> {
  return db.transaction(
    async (tx) => {
      const ids = (await listRevisions(tx, user.id)).map(({ id }) => id);
      const played = (await findRecords(tx, ids)).sort((a, b) => oldestFirst(a.round, b.round));
      return {
        format: 'parlark-export',
        version: 1,
        exportedAt: new Date().toISOString(),
        user,
        rounds: await viewsOfRounds(tx, played, user.id),
        records: await findHeldRecords(tx, user.id),
      };
    },
    { isolationLevel: 'repeatable read' },
  );
}
