import cors from 'cors';
import type { RequestHandler } from 'express';
import pretty from 'pino-pretty';
import { runCommand } from '../src/cli/run-command.js';
import { readConfig, readDatabaseUrl } from '../src/config.js';
import { connectDatabase } from '../src/database/connection.js';
import type { Dependencies } from '../src/dependencies.js';
import { createApiRouter } from '../src/http/api-router.js';
import { createMediaStorage } from '../src/integrations/media/index.js';
import { createTextRecognizer } from '../src/integrations/ocr/index.js';
import { createLogger } from '../src/logger.js';
import { createMenuReader } from '../src/modules/menu-reading/menu-reader.js';
import { createFakeWebFetcher } from './websites/fake-web-fetcher.js';
import { Restaurant } from '../src/models/restaurant.js';
import { findViewer } from '../src/modules/auth/sessions.js';
import { runServer } from '../src/server.js';
import { upgradeDatabase } from '../src/upgrade-database.js';
import { createDatabaseIfAbsent } from './databases.js';
import { seedDemoData } from './seed/index.js';
import { createFakeSignIn } from './sign-in/index.js';
import { testLoginRoute } from './test-logins.js';

/** The browser preview runs on another origin, so it needs the CORS headers that the phone app does not. */
const allowCrossOriginImages: RequestHandler = (_request, response, next) => {
  response.set('Cross-Origin-Resource-Policy', 'cross-origin');
  next();
};

await runCommand(async () => {
  const config = readConfig({
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    OPERATOR_NAME: 'Fairplate',
    CONTACT_EMAIL: 'hello@fairplate.example',
    ...process.env,
    DATABASE_URL: readDatabaseUrl(process.env),
  });
  const logger = createLogger(
    config.logLevel,
    pretty({ ignore: 'pid,hostname', singleLine: true, sync: true }),
  );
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
  };

  await createDatabaseIfAbsent(config.databaseUrl);
  await connectDatabase(config.databaseUrl);
  await upgradeDatabase(config.databaseUrl);
  if ((await Restaurant.count()) === 0) {
    logger.info('seeding demo data');
    await seedDemoData(dependencies, {
      photoDirectory: process.env.SEED_PHOTO_DIRECTORY,
    });
  }
  await runServer(dependencies, [
    cors({ exposedHeaders: 'Retry-After' }),
    allowCrossOriginImages,
    fakeSignIn.router,
    createApiRouter([testLoginRoute], dependencies, findViewer),
  ]);
});
