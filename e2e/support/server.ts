import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, openSync, readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import { Client } from 'pg';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const LOCAL_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/fairplate';
const STARTUP_TIMEOUT_MS = 240_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The dev server's database URL, with `databaseName` as its database. */
function getDatabaseUrl(databaseName: string): string {
  const envPath = path.join(SERVER_DIRECTORY, '.env');
  const fileVariables: Partial<NodeJS.ProcessEnv> = existsSync(envPath)
    ? parseEnv(readFileSync(envPath, 'utf8'))
    : {};
  const url = new URL(
    process.env.DATABASE_URL ||
      fileVariables.DATABASE_URL ||
      LOCAL_DATABASE_URL,
  );
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the dev server on a new database, which the server creates and seeds. */
export function startServer(
  port: number,
  outputDirectory: string,
  logPath: string,
) {
  const url = `http://localhost:${port}`;
  const databaseName = `fairplate_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const logFile = openSync(logPath, 'w');
  const child = spawn(process.execPath, ['--import=tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: path.join(outputDirectory, 'media'),
    },
  });
  const exitPromise = once(child, 'exit');

  async function waitUntilHealthy(): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isHealthy(url))) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(
          `The dev server did not start:\n${readFileSync(logPath, 'utf8')}`,
        );
      }
      await sleep(250);
    }
  }

  async function stopServer(): Promise<void> {
    child.kill();
    await exitPromise;
    await dropDatabase(databaseName);
  }

  return { url, databaseUrl, waitUntilHealthy, stopServer };
}
