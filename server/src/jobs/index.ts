import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { aborted } from 'node:util';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { accountJobs } from './accounts.js';
import { foodlistJobs } from './foodlists.js';
import type { Job } from './job.js';
import { priceJobs } from './prices.js';
import { restaurantJobs } from './restaurants.js';

export const jobs: Job[] = [
  ...accountJobs,
  ...foodlistJobs,
  ...priceJobs,
  ...restaurantJobs,
];

const BACKFILL_PERIOD_MS = 2 * 24 * 60 * 60 * 1000;
const RESTART_DELAY_MS = 5_000;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

function startRunner(dependencies: Dependencies): Promise<Runner> {
  return run({
    connectionString: dependencies.config.databaseUrl,
    concurrency: 2,
    maxPoolSize: 4,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => dependencies.logger[LOG_LEVELS[level]](message),
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        async (payload: unknown) => void (await job.run(payload, dependencies)),
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        // The job key collapses several missed runs into one.
        schedule
          ? [
              {
                task: name,
                match: schedule,
                options: { backfillPeriod: BACKFILL_PERIOD_MS, jobKey: name },
              },
            ]
          : [],
      ),
    ),
  });
}

/** Runs the job queue until `signal` aborts. PostgreSQL holds its state, so each job runs in one process however many there are. */
export async function runJobs(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  // A runner shuts itself down when it loses the database while recording a job's result.
  while (!signal.aborted) {
    try {
      const runner = await startRunner(dependencies);
      const hasRunnerEnded = await Promise.race([
        runner.promise.then(() => true),
        // If its very first query fails, a runner caches that failure and never fetches a job.
        once(runner.events, 'worker:getJob:error').then(() => false),
        aborted(signal, runner).then(() => false),
      ]);
      if (!hasRunnerEnded) {
        await runner.stop();
      }
    } catch (error) {
      dependencies.logger.error({ err: error }, 'job runner failed');
    }
    await Promise.race([
      sleep(RESTART_DELAY_MS, undefined, { ref: false }),
      aborted(signal, dependencies),
    ]);
  }
}
