import { describe, expect, test } from 'vitest';
import { enqueueJob } from '../../database/enqueue-job.js';
import { getDateDaysAgo } from '../../time.js';
import { useTestDatabase } from '../database.js';
import { createCity, createPrice, createRestaurant } from '../factories.js';
import { startProductionServer } from '../server-process.js';

const { PGBOUNCER_PORT } = process.env;
const databaseUrl = useTestDatabase();

function startServerBehindPgBouncer() {
  const url = Object.assign(new URL(databaseUrl), { port: PGBOUNCER_PORT });
  return startProductionServer(url.href);
}

// .ci/run starts a PgBouncer in session mode in front of the tests' PostgreSQL.
describe.runIf(PGBOUNCER_PORT)('behind PgBouncer', () => {
  test('a prepared query responds', async () => {
    const city = await createCity();
    const { meal } = await createPrice(await createRestaurant(city), {
      source: 'team',
    });
    const { origin } = await startServerBehindPgBouncer();

    const response = await fetch(`${origin}/nearby/meals?cityId=${city.id}`);

    expect(await response.json()).toMatchObject({
      items: [{ meal: { id: meal.id } }],
    });
  });

  test('a job runs', async () => {
    const { meal } = await createPrice(
      await createRestaurant(await createCity()),
      {
        source: 'team',
        observedAt: getDateDaysAgo(200),
      },
    );
    await meal.update({ label: 'verified' });
    await startServerBehindPgBouncer();

    await enqueueJob('expire_verified_prices', {});

    await expect
      .poll(async () => (await meal.reload()).label, { timeout: 30_000 })
      .toBe('needs_check');
  });
});
