import { createRequire } from 'node:module';
import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { createErrorHandler } from '../http/error-handler.js';
import { createAdminRouter } from './admin/router.js';
import { createAppLinksRouter } from './app-links/router.js';
import { createLegalRouter } from './legal/router.js';
import { createPublicPagesRouter } from './public-pages/router.js';
import { renderPage } from './render.js';
import { createSignInRouter } from './sign-in/router.js';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../../public');
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/inter'),
);

/** The server-rendered pages. Each router names its full paths. */
export function createWebRouter(dependencies: Dependencies): Router {
  return Router()
    .use(compression())
    .use('/assets', express.static(PUBLIC_DIRECTORY, { maxAge: '1h' }))
    .use('/assets/inter', express.static(FONT_DIRECTORY, { maxAge: '30d' }))
    .use(
      createSignInRouter(dependencies),
      createAppLinksRouter(dependencies.config),
      createLegalRouter(dependencies),
      createPublicPagesRouter(dependencies),
      createAdminRouter(dependencies),
    )
    .use(
      createErrorHandler((response, error) =>
        renderPage(response, 'error', { status: error.status }),
      ),
    );
}
