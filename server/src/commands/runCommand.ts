import { openDatabase, type Database } from '../database/connect';
import { createLog } from '../log';
import { runEntry } from '../operatorError';
import { loadEnvironment, readSettings } from '../settings';

/** Runs an operator's command against the database that the settings name, migrating it first. */
export function runCommand(command: (db: Database, args: string[]) => Promise<void>): Promise<void> {
  return runEntry(async () => {
    const { db, pool } = await openDatabase(readSettings(loadEnvironment()).DATABASE_URL, createLog('warn'));
    try {
      await command(db, process.argv.slice(2));
    } finally {
      await pool.end();
    }
  });
}
