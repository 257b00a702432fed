import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import { disconnectDatabase } from './database/connection.js';
import type { Dependencies } from './dependencies.js';
import { runJobs } from './jobs/index.js';
import { startRealtime } from './socket/index.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Serves HTTP, sockets and jobs until SIGINT or SIGTERM, then finishes the work in progress and returns. */
export async function runServer(
  dependencies: Dependencies,
  extraHandlers?: RequestHandler[],
): Promise<void> {
  const { config, logger } = dependencies;
  const stopSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  const httpServer = createServer(createApp(dependencies, extraHandlers));
  const realtime = await startRealtime(httpServer, dependencies);
  await once(httpServer.listen(config.port), 'listening');
  const jobsController = new AbortController();
  const jobsStopped = runJobs(dependencies, jobsController.signal);
  logger.info({ url: config.publicUrl }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  jobsController.abort();
  setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  // A connection that finishes its request from now on closes at once instead of waiting for another.
  httpServer.keepAliveTimeout = 1;
  await Promise.all([
    promisify(httpServer.close.bind(httpServer))(),
    realtime.stop(),
    jobsStopped,
  ]);
  await Promise.all([
    dependencies.textRecognizer.close(),
    disconnectDatabase(),
  ]);
}
