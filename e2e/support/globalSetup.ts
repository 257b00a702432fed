import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort, startServer } from './server';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_LOG_PATH = path.join(PROJECT_DIRECTORY, '.cache/e2e-server.log');

/** Serves a build of the preview, which loads far faster than Vite's dev server. */
async function startPreview(apiPort: number, outputDirectory: string) {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'error',
    define: { 'import.meta.env.API_PORT': JSON.stringify(String(apiPort)) },
    build: { outDir: path.join(outputDirectory, 'preview') },
    preview: { port: 0 },
  } as const;
  await build(config);
  return preview(config);
}

/** Starts the server and the preview, and returns the teardown function. */
export default async function startStack(): Promise<() => Promise<void>> {
  await mkdir(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fairplate-e2e-'));
  const apiPort = await findFreePort();
  const server = startServer(apiPort, outputDirectory, SERVER_LOG_PATH);

  async function cleanUp(): Promise<void> {
    await rm(outputDirectory, { recursive: true, force: true });
    await server.stopServer();
  }

  try {
    const preview = await startPreview(apiPort, outputDirectory);
    await server.waitUntilHealthy();
    // Playwright's workers inherit these variables.
    process.env.E2E_PREVIEW_URL = preview.resolvedUrls?.local[0];
    process.env.E2E_API_URL = server.url;
    process.env.E2E_DATABASE_URL = server.databaseUrl;
    return async () => {
      await preview.close();
      await cleanUp();
    };
  } catch (error) {
    // Without PostgreSQL the cleanup fails too, and the first error is the one that explains why.
    await cleanUp().catch(() => {});
    throw error;
  }
}
