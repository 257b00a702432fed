import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../dev/server-process.js';
import { createTestEnvironment } from './app.js';

/** Runs the production entry point in a process of its own until the test ends. */
export async function startProductionServer(
  databaseUrl: string,
  overrides: NodeJS.ProcessEnv = {},
) {
  const environment = createTestEnvironment(databaseUrl);
  const server = await startServerProcess(['--import', 'tsx', 'src/main.ts'], {
    ...environment,
    ...overrides,
  });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    rmSync(environment.MEDIA_DIRECTORY, { recursive: true });
  });
  return server;
}
