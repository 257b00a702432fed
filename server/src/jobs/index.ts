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
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

/** Starts the job queue. PostgreSQL holds its state, so each run happens in one process however many there are. */
export function startJobs(dependencies: Dependencies): Promise<Runner> {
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
