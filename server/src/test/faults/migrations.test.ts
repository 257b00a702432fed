import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
} from '../../../dev/databases.js';
import { sequelize } from '../../database/connection.js';
import { createMigrator } from '../../database/migrations.js';
import { useTestDatabase } from '../database.js';
import {
  createCity,
  createMember,
  createPrice,
  createRestaurant,
} from '../factories.js';
import { startProductionServer } from '../server-process.js';

const databaseUrl = useTestDatabase();

function dumpDatabase(url: string, ...options: string[]) {
  // Recent versions of pg_dump bracket their output with a random key.
  return execFileSync('pg_dump', [...options, url], {
    encoding: 'utf8',
    stdio: 'pipe',
  }).replace(/^\\(un)?restrict .*$/gm, '');
}

function listRows(url: string) {
  return dumpDatabase(url, '--data-only', '--inserts').split('\n').toSorted();
}

async function restoreBackup() {
  const restoredUrl = `${databaseUrl}_restored`;
  const backup = execFileSync('pg_dump', ['--format=custom', databaseUrl]);
  await createDatabaseIfAbsent(restoredUrl);
  onTestFinished(() => dropDatabase(restoredUrl));
  execFileSync(
    'pg_restore',
    ['--no-owner', '--exit-on-error', '--dbname', restoredUrl],
    { input: backup },
  );
  return restoredUrl;
}

async function createPricedCity() {
  const city = await createCity();
  await createPrice(await createRestaurant(city), {
    userId: (await createMember()).id,
  });
  return city;
}

test('a restored backup holds every row of the original', async () => {
  await createPricedCity();
  expect(listRows(await restoreBackup())).toEqual(listRows(databaseUrl));
});

test('the server answers from a restored backup', async () => {
  const { lat, lng } = await createPricedCity();
  const server = await startProductionServer(await restoreBackup());
  const response = await fetch(`${server.origin}/nearby?lat=${lat}&lng=${lng}`);
  expect(await response.json()).toMatchObject({
    meals: { items: [{ meal: { currentPrice: '7.25' } }] },
  });
});

test('migrating down leaves no table, and up again gives the same schema', async () => {
  const schema = dumpDatabase(databaseUrl, '--schema-only');
  await createMigrator().down({ to: 0 });
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual([
    'migrations',
  ]);
  await createMigrator().up();
  expect(dumpDatabase(databaseUrl, '--schema-only')).toBe(schema);
});
