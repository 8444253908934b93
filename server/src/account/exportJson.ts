import type { AccountExport } from '@parlark/contract/account';
import type { RoundView } from '@parlark/contract/roundShapes';
import type { User } from '@parlark/rules/golfer';
import { oldestFirst } from '@parlark/rules/round/played';
import type { Database } from '../database/connect';
import { workOutHandicap } from '../handicap/workOut';
import { findPlayedRounds } from '../rounds/playedRounds';
import { findRecords, inPages } from '../rounds/queries';
import { viewOf } from '../rounds/viewOf';
import { exportStats } from '../stats/queries';
import { findHeldRecords } from './heldRecords';

async function exportRounds(db: Database, userId: string): Promise<RoundView[]> {
  const played = await findPlayedRounds(db, userId);
  const { figures } = workOutHandicap(played);
  const views: RoundView[] = [];
  for (const ids of inPages(played.map(({ id }) => id))) {
    views.push(...(await findRecords(db, ids)).map((record) => viewOf(record, userId, figures)));
  }
  return views.sort((a, b) => oldestFirst(a.round, b.round));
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
