import express, { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { FindViewer } from './authentication.js';
import type { Route } from './route.js';

const parseJsonBody = express.json({ limit: '100kb' });

export function createApiRouter(
  routes: Route[],
  dependencies: Dependencies,
  findViewer: FindViewer,
): Router {
  const router = Router();
  for (const route of routes) {
    const path = route.path.replace(/{(\w+)}/g, ':$1');
    router[route.method](
      path,
      route.body ? [parseJsonBody] : [],
      (request: express.Request, response: express.Response) =>
        route.handleRequest(request, response, dependencies, findViewer),
    );
  }
  return router;
}
