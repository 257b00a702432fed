import { expect, test, vi } from 'vitest';
import { runOnce } from '../modules/client-mutations/run-once.js';
import { setCurrentTime } from '../test/database.js';
import { createCity, createRestaurant, createUser } from '../test/factories.js';
import { usePhotoApp } from '../test/photo-app.js';
import { createPhoto } from '../test/photo-factories.js';
import { getDateDaysAgo } from '../time.js';
import { retentionJobs } from './retention.js';

const { dependencies, mediaStorage, listFiles } = usePhotoApp();

async function runRetentionJobsAfter(dayCount: number) {
  setCurrentTime(getDateDaysAgo(-dayCount));
  for (const job of retentionJobs) {
    await job.run({}, dependencies, new AbortController().signal);
  }
}

test.each([
  ['rejected', 29, 2],
  ['rejected', 31, 0],
  ['approved', 31, 2],
  ['pending', 31, 2],
] as const)(
  'a %s photo after %i days has %i files',
  async (status, dayCount, fileCount) => {
    const restaurant = await createRestaurant(await createCity());
    await createPhoto(restaurant, await createUser(), mediaStorage, { status });

    await runRetentionJobsAfter(dayCount);

    expect(listFiles()).toHaveLength(fileCount);
  },
);

test.each([
  [364, 1],
  [366, 2],
])(
  'a mutation that is repeated after %i days has run %i times',
  async (dayCount, runCount) => {
    const key = {
      userId: (await createUser()).id,
      operation: 'test',
      clientId: 'first',
    };
    const mutate = vi.fn(async () => ({}));
    await runOnce(key, mutate);

    await runRetentionJobsAfter(dayCount);
    await runOnce(key, mutate);

    expect(mutate).toHaveBeenCalledTimes(runCount);
  },
);
