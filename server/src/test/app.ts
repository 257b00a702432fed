import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll } from 'vitest';
import { createFakeSignIn } from '../../dev/sign-in/index.js';
import { createApp } from '../app.js';
import { readConfig } from '../config.js';
import type { Dependencies } from '../dependencies.js';
import { createMediaStorage } from '../integrations/media/index.js';
import { createTextRecognizer } from '../integrations/ocr/index.js';
import { createLogger } from '../logger.js';
import { createMenuReader } from '../modules/menu-reading/menu-reader.js';
import { createFakeWebFetcher } from '../../dev/websites/fake-web-fetcher.js';
import { useTestDatabase } from './database.js';

/** The settings that the production server requires, with a new media directory. */
export function createTestEnvironment(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://fairplate.example',
    MEDIA_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'fairplate-media-')),
    OPERATOR_NAME: 'Fairplate Ltd',
    CONTACT_EMAIL: 'hello@fairplate.example',
    LOG_LEVEL: 'error',
  };
}

/** Serves the app on a database of its own for the test file. `request(user)` sends that user's token. */
export function useTestApp(
  overrides: Partial<Dependencies> = {},
  databaseUrl = useTestDatabase(),
) {
  const config = readConfig(createTestEnvironment(databaseUrl));
  const logger = createLogger(config.logLevel);
  const fakeSignIn = createFakeSignIn({ publicUrl: config.publicUrl, logger });
  const textRecognizer = createTextRecognizer();
  const dependencies: Dependencies = {
    config,
    logger,
    signIn: fakeSignIn.integrations,
    mediaStorage: createMediaStorage(config.mediaDirectory),
    textRecognizer,
    menuReader: createMenuReader(textRecognizer),
    webFetcher: createFakeWebFetcher(config),
    ...overrides,
  };
  const httpServer = createServer(createApp(dependencies, [fakeSignIn.router]));
  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  });
  afterAll(async () => {
    httpServer.close();
    await dependencies.menuReader.close();
    await dependencies.textRecognizer.close();
    rmSync(config.mediaDirectory, { recursive: true });
  });

  function request(user?: { token: string }) {
    const agent = supertest.agent(httpServer);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }
  return { dependencies, httpServer, request };
}
