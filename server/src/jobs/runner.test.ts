import { aborted } from 'node:util';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import { enqueueJob } from '../database/enqueue-job.js';
import { executeStatement, selectRows } from '../database/query.js';
import { useTestApp } from '../test/app.js';

import type { Job } from './job.js';
import { unlockAbandonedJobs } from './queries.js';
import { runJobs } from './runner.js';

const { dependencies } = useTestApp();
const POLLING = { timeout: 30_000 };

const runUntilShutdown: Job['run'] = (_payload, _dependencies, signal) =>
  aborted(signal, dependencies);

function startJobs(jobs: Job[]) {
  const controller = new AbortController();
  const stopped = runJobs(jobs, dependencies, controller.signal);
  onTestFinished(() => {
    controller.abort();
    return stopped;
  });
}

async function countLockedJobs() {
  return (
    await selectRows(
      sql`SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`,
    )
  ).length;
}

test('a job runs while batch jobs occupy all their workers', async () => {
  const runNotification = vi.fn();
  await Promise.all(Array.from({ length: 6 }, () => enqueueJob('batch', {})));
  startJobs([
    { name: 'batch', isBatch: true, run: runUntilShutdown },
    { name: 'notification', run: runNotification },
  ]);
  await expect.poll(countLockedJobs, POLLING).toBe(2);

  await enqueueJob('notification', {});

  await expect.poll(() => runNotification, POLLING).toHaveBeenCalledOnce();
});

async function startLongJob() {
  await enqueueJob('batch', {});
  startJobs([
    { name: 'batch', isBatch: true, run: runUntilShutdown },
    { name: 'other', run: vi.fn() },
  ]);
  await expect.poll(countLockedJobs, POLLING).toBe(1);
  await expect
    .poll(() => selectRows(sql`SELECT FROM job_runners`), POLLING)
    .toHaveLength(2);
}

test("a job is unlocked once its runner's heartbeat has timed out", async () => {
  await startLongJob();
  await executeStatement(
    sql`UPDATE job_runners SET heartbeat_at = now() - interval '1 hour'`,
  );

  await unlockAbandonedJobs(0);

  const jobs = await selectRows(
    sql`SELECT FROM graphile_worker.jobs WHERE locked_at IS NULL OR attempts > 1`,
  );
  expect(jobs).toHaveLength(1);
});

test('a job stays locked while its runner has a heartbeat', async () => {
  await startLongJob();
  await executeStatement(
    sql`UPDATE job_runners SET heartbeat_at = now() + interval '1 hour'`,
  );

  await unlockAbandonedJobs(0);

  const jobs = await selectRows(
    sql`SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL AND attempts = 1`,
  );
  expect(jobs).toHaveLength(1);
});
