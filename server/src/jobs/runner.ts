import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { aborted } from 'node:util';
import {
  Logger,
  parseCronItems,
  run,
  type WorkerEvents,
} from 'graphile-worker';
import pg from 'pg';
import {
  CONNECTION_TIMEOUT_MS,
  setResponseTimeout,
} from '../database/timeouts.js';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';
import { recordHeartbeat, unlockAbandonedJobs } from './queries.js';

const CONCURRENCY = 2;
/** Each of the two runners listens on one connection. The jobs' own queries use the models' pool. */
const MAX_QUEUE_CONNECTIONS = 4;
const BACKFILL_PERIOD_MS = 2 * 24 * 60 * 60 * 1000;
const RESTART_DELAY_MS = 5_000;
const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_SECONDS = 90;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

interface RunnerOptions {
  jobs: Job[];
  dependencies: Dependencies;
  pool: pg.Pool;
  signal: AbortSignal;
}

function buildCronItems(jobs: Job[]) {
  return parseCronItems(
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
  );
}

/** While a runner lives, it records its heartbeat and unlocks the jobs of runners that were killed. */
function createHeartbeatEvents({ logger }: Dependencies): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => {
    function sendHeartbeat() {
      recordHeartbeat(workerPool.id)
        .then(() => unlockAbandonedJobs(HEARTBEAT_TIMEOUT_SECONDS))
        .catch((error: unknown) =>
          logger.warn({ err: error }, 'job heartbeat failed'),
        );
    }
    sendHeartbeat();
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS).unref();
    events.once('pool:release', () => clearInterval(timer));
  });
  return events;
}

/** Runs until the signal aborts or the runner loses the database. */
async function runUntilFailure({
  jobs,
  dependencies,
  pool,
  signal,
}: RunnerOptions): Promise<void> {
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    events: createHeartbeatEvents(dependencies),
    logger: new Logger(
      () => (level, message) => dependencies.logger[LOG_LEVELS[level]](message),
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        async (payload: unknown) =>
          void (await job.run(payload, dependencies, signal)),
      ]),
    ),
    parsedCronItems: buildCronItems(jobs),
  });
  // A runner shuts itself down when it loses the database while recording a job's result.
  const hasRunnerEnded = await Promise.race([
    runner.promise.then(() => true),
    // If its very first query fails, a runner caches that failure and never fetches a job.
    once(runner.events, 'worker:getJob:error').then(() => false),
    aborted(signal, runner).then(() => false),
  ]);
  if (!hasRunnerEnded) {
    await runner.stop();
  }
}

/** Runs `options.jobs` until the signal aborts, restarting the runner after any failure. */
async function superviseRunner(options: RunnerOptions): Promise<void> {
  const { dependencies, signal } = options;
  while (!signal.aborted) {
    try {
      await runUntilFailure(options);
    } catch (error) {
      dependencies.logger.error({ err: error }, 'job runner failed');
    }
    await Promise.race([
      sleep(RESTART_DELAY_MS, undefined, { ref: false }),
      aborted(signal, dependencies),
    ]);
  }
}

function createQueuePool({ config, logger }: Dependencies): pg.Pool {
  const logError = (error: Error) =>
    logger.warn({ err: error }, 'job queue connection failed');
  return new pg.Pool({
    connectionString: config.databaseUrl,
    max: MAX_QUEUE_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
    .on('error', logError)
    .on('connect', client => setResponseTimeout(client.on('error', logError)));
}

/** Runs the job queue until `signal` aborts. PostgreSQL holds its state, so each job runs in one process however many there are. */
export async function runJobs(
  jobs: Job[],
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const pool = createQueuePool(dependencies);
  const jobGroups = [
    jobs.filter(job => job.isBatch),
    jobs.filter(job => !job.isBatch),
  ];
  await Promise.all(
    jobGroups.map(jobGroup =>
      superviseRunner({ jobs: jobGroup, dependencies, pool, signal }),
    ),
  );
  await pool.end();
}
