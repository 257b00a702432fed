import { EventEmitter, once } from 'node:events';
import { Logger, parseCrontab, run } from 'graphile-worker';
import { expect, test, vi } from 'vitest';
import { getDateDaysAgo } from '../../time.js';
import { setCurrentTime, useTestDatabase } from '../database.js';
import { createCity, createPrice, createRestaurant } from '../factories.js';
import { startProductionServer } from '../server-process.js';

const databaseUrl = useTestDatabase();
const POLLING = { timeout: 30_000 };

/** Starts and stops a runner at `time`, from which on the queue backfills the task's missed runs. */
async function registerScheduleAt(taskName: string, time: Date) {
  setCurrentTime(time);
  const events = new EventEmitter();
  const cronStarted = once(events, 'cron:started');
  const runner = await run({
    connectionString: databaseUrl,
    logger: new Logger(() => () => undefined),
    noHandleSignals: true,
    events,
    taskList: { [taskName]: () => undefined },
    parsedCronItems: parseCrontab(`0 0 1 1 * ${taskName}`),
  });
  await cronStarted;
  await runner.stop();
  vi.useRealTimers();
}

test('a nightly run that was missed during downtime happens at the next start', async () => {
  const restaurant = await createRestaurant(await createCity());
  setCurrentTime(getDateDaysAgo(190));
  const { meal } = await createPrice(restaurant, { source: 'team' });
  await registerScheduleAt('expire_verified_prices', getDateDaysAgo(9));
  await Promise.all([
    startProductionServer(databaseUrl),
    startProductionServer(databaseUrl),
  ]);
  await expect
    .poll(async () => (await meal.reload()).label, POLLING)
    .toBe('needs_check');
});
