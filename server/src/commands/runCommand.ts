import { openDatabase, type Database } from '../database/connect';
import { createLog } from '../log';
import { runEntry } from '../operatorError';
import { loadEnvironment, readSettings } from '../settings';

/** Runs an operator's command against the database that the settings name, migrating it first. `--help` prints `usage`. */
export function runCommand(usage: string, command: (db: Database, args: string[]) => Promise<void>): Promise<void> {
  return runEntry(async () => {
    const args = process.argv.slice(2);
    if (args.includes('--help')) return console.log(usage);
    const { db, pool } = await openDatabase(readSettings(loadEnvironment()).DATABASE_URL, createLog('warn'));
    try {
      await command(db, args);
    } finally {
      await pool.end();
    }
  });
}
