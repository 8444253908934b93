import { Readable } from 'node:stream';
import type { AccountExport } from '@parlark/contract/account';
import type { User } from '@parlark/rules/golfer';
import { oldestFirst } from '@parlark/rules/round/played';
import type { Database } from '../database/connect';
import { findPlayedRounds } from '../rounds/playedRounds';
import { inPages } from '../rounds/queries';
import { findRoundViews } from '../rounds/view';
import { exportStats } from '../stats/queries';
import { findHeldRecords } from './heldRecords';

/** Yields the JSON text of `header` with a `rounds` array appended, loading one page of `roundIds` at a time. */
async function* serializeExport(
  db: Database,
  header: Omit<AccountExport, 'rounds'>,
  roundIds: string[],
): AsyncGenerator<string> {
  yield `${JSON.stringify(header).slice(0, -1)},"rounds":[`;
  let separator = '';
  for (const pageIds of inPages(roundIds)) {
    const views = await findRoundViews(db, pageIds, header.user.id);
    for (const view of views.sort((a, b) => oldestFirst(a.round, b.round))) {
      yield separator + JSON.stringify(view);
      separator = ',';
    }
  }
  yield ']}';
}

/** Streams an `AccountExport`. It holds no transaction, so a slow download does not occupy a database connection. */
export async function exportAccount(db: Database, user: User): Promise<Readable> {
  const header: Omit<AccountExport, 'rounds'> = {
    format: 'parlark-export',
    version: 1,
    exportedAt: new Date().toISOString(),
    user,
    ...(await exportStats(db, user.id)),
    records: await findHeldRecords(db, user.id),
  };
  const roundIds = (await findPlayedRounds(db, user.id)).map(({ id }) => id);
  return Readable.from(serializeExport(db, header, roundIds));
}
