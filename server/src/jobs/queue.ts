import { sql } from 'drizzle-orm';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Background, Context } from '../context';
import type { Database } from '../database/connect';

interface JobOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  runAt?: Date;
  maxAttempts?: number;
}

/** Inside a transaction the job exists only if the transaction commits. A job that throws is retried with backoff. */
export async function enqueueJob(db: Database, task: string, payload: object, options: JobOptions = {}): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${task},
      ${JSON.stringify(payload)}::json,
      job_key => ${options.key ?? null},
      run_at => ${options.runAt?.toISOString() ?? null},
      max_attempts => ${options.maxAttempts ?? null}
    )`);
}

export function runJobs({ pool, log }: Context, backgrounds: readonly Background[]): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(backgrounds.flatMap(({ tasks = {} }) => Object.entries(tasks))),
    crontab: backgrounds.flatMap(({ crontab = [] }) => crontab).join('\n') + '\n',
    // The worker's own lines quote a failed job's error, which may hold a query's parameters.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (`${level}` === 'error') log.error({ error: meta?.error, task: taskIdentifier }, 'job failed');
    }),
  });
}
