import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
} from '../../../dev/databases.js';
import { getPhotoUrl } from '../../http/photo-urls.js';
import { dumpDatabase } from '../database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../factories.js';
import { usePhotoApp } from '../photo-app.js';
import { createPhoto } from '../photo-factories.js';
import { startProductionServer } from '../server-process.js';

const OPERATIONS_DOC = readFileSync(
  new URL('../../../../docs/operations.md', import.meta.url),
  'utf8',
);

const { dependencies, mediaStorage } = usePhotoApp();
const { databaseUrl, mediaDirectory } = dependencies.config;

/** Runs the shell block of the operations doc that starts with `commandName`. */
function runDocumentedCommands(
  commandName: string,
  workingDirectory: string,
  settings: NodeJS.ProcessEnv,
) {
  const [, commands] = new RegExp(`\`\`\`sh\n(${commandName} [^\`]+)`).exec(
    OPERATIONS_DOC,
  )!;
  execFileSync('sh', ['-ec', commands!], {
    cwd: workingDirectory,
    env: { ...process.env, ...settings },
  });
}

/** Returns the settings of a server on the restored copy. */
async function backUpAndRestore() {
  const workingDirectory = mkdtempSync(
    path.join(tmpdir(), 'fairplate-backup-'),
  );
  const restored = {
    DATABASE_URL: `${databaseUrl}_restored`,
    MEDIA_DIRECTORY: path.join(workingDirectory, 'media'),
  };
  await createDatabaseIfAbsent(restored.DATABASE_URL);
  onTestFinished(async () => {
    await dropDatabase(restored.DATABASE_URL);
    rmSync(workingDirectory, { recursive: true });
  });
  runDocumentedCommands('pg_dump', workingDirectory, {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  runDocumentedCommands('pg_restore', workingDirectory, restored);
  return restored;
}

async function startRestoredServer() {
  const restored = await backUpAndRestore();
  return startProductionServer(restored.DATABASE_URL, restored);
}

function listRows(url: string) {
  return dumpDatabase(url, '--data-only', '--inserts').split('\n').toSorted();
}

async function createPricedCity() {
  const city = await createCity();
  await createPrice(await createRestaurant(city), {
    userId: (await createUser()).id,
  });
  return city;
}

test('a restored backup holds every row of the original', async () => {
  await createPricedCity();

  const restored = await backUpAndRestore();

  expect(listRows(restored.DATABASE_URL)).toEqual(listRows(databaseUrl));
});

test('the server responds from a restored backup', async () => {
  const { lat, lng } = await createPricedCity();
  const server = await startRestoredServer();

  const response = await fetch(`${server.origin}/nearby?lat=${lat}&lng=${lng}`);

  expect(await response.json()).toMatchObject({
    meals: { items: [{ meal: { currentPrice: '7.25' } }] },
  });
});

test('the server sends a photo from a restored backup', async () => {
  const restaurant = await createRestaurant(await createCity());
  const photo = await createPhoto(restaurant, await createUser(), mediaStorage);
  const server = await startRestoredServer();

  const response = await fetch(server.origin + getPhotoUrl(photo.id, 'full'));

  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    await mediaStorage.readImage(photo.id, 'full'),
  );
});
