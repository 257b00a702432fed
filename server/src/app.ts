import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/api-error.js';
import { createApiRouter } from './http/api-router.js';
import { createErrorHandler } from './http/error-handler.js';
import { serializeError } from './logger.js';
import { findViewer } from './modules/auth/sessions.js';
import { createMediaRouter } from './modules/photos/media-router.js';
import { routes } from './routes.js';
import { createWebRouter } from './web/router.js';

/** `extraHandlers` run before the app's own routes; development and the benchmark add theirs this way. */
export function createApp(
  dependencies: Dependencies,
  extraHandlers: RequestHandler[] = [],
): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(
    pinoHttp({
      logger,
      wrapSerializers: false,
      // Query strings and headers hold positions, codes and tokens, so neither is logged.
      serializers: {
        req: (request: Request) => ({
          method: request.method,
          path: request.originalUrl.split('?')[0],
        }),
        res: (response: Response) => ({ status: response.statusCode }),
        err: serializeError,
      },
    }),
    helmet({
      contentSecurityPolicy: {
        directives: {
          upgradeInsecureRequests: config.publicUrl.startsWith('https:')
            ? []
            : null,
        },
      },
    }),
    ...extraHandlers,
    createApiRouter(routes, dependencies, findViewer),
    createMediaRouter(dependencies.mediaStorage, findViewer),
    createWebRouter(dependencies),
    (request: Request) => {
      throw new ApiError(
        404,
        'route_not_found',
        `No route matches ${request.method} ${request.path}`,
      );
    },
    createErrorHandler((response, { code, message, fieldErrors }) =>
      response.json({ code, message, fieldErrors }),
    ),
  );
  return app;
}
