import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import { disconnectDatabase } from './database/connection.js';
import type { Dependencies } from './dependencies.js';
import { jobs } from './jobs/index.js';
import { runJobs } from './jobs/runner.js';
import { startRealtime } from './socket/index.js';

const REQUEST_SHUTDOWN_TIMEOUT_MS = 15_000;
const PROCESS_SHUTDOWN_TIMEOUT_MS = 20_000;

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
  const jobsStopped = runJobs(jobs, dependencies, jobsController.signal);
  logger.info({ url: config.publicUrl }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  jobsController.abort();
  setTimeout(
    () => httpServer.closeAllConnections(),
    REQUEST_SHUTDOWN_TIMEOUT_MS,
  ).unref();
  // A job that is cut short here resumes when its runner's heartbeat has timed out.
  setTimeout(() => {
    logger.error('shutdown timed out');
    process.exit(1);
  }, PROCESS_SHUTDOWN_TIMEOUT_MS).unref();
  // A connection that finishes its request from now on closes at once instead of waiting for another.
  httpServer.keepAliveTimeout = 1;
  await Promise.all([
    promisify(httpServer.close.bind(httpServer))(),
    realtime.stop(),
    jobsStopped,
  ]);
  await Promise.all([
    dependencies.menuReader.close(),
    dependencies.textRecognizer.close(),
    disconnectDatabase(),
  ]);
}
