import cookieParser from 'cookie-parser';
import express, { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/api-error.js';
import { createErrorHandler } from '../../http/error-handler.js';
import { findTeamMember } from '../../modules/team/console-sessions.js';
import { renderPage } from '../render.js';
import { activityRoutes } from './activity/routes.js';
import { getReturnCookie, getSessionCookie } from './cookies.js';
import { requireCsrfToken } from './csrf.js';
import { foodlistRoutes } from './foodlists/routes.js';
import { memberRoutes } from './members/routes.js';
import { menuRoutes } from './menus/routes.js';
import { photoRoutes } from './photos/routes.js';
import { priceRoutes } from './prices/routes.js';
import { reportRoutes } from './reports/routes.js';
import { restaurantRoutes } from './restaurants/routes.js';
import { getPageUrl, type ConsoleRoute } from './route.js';
import { createConsoleSignInRouter, SIGN_IN_PATH } from './sign-in.js';

/** Everything that needs a team member's session. */
export const consoleRoutes: ConsoleRoute[] = [
  ...activityRoutes,
  ...foodlistRoutes,
  ...memberRoutes,
  ...menuRoutes,
  ...photoRoutes,
  ...priceRoutes,
  ...reportRoutes,
  ...restaurantRoutes,
];

const preventCaching: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
  next();
};

export function createAdminRouter(dependencies: Dependencies): Router {
  const sessionCookie = getSessionCookie(dependencies.config);
  const findActor = (request: express.Request) =>
    findTeamMember(sessionCookie.read(request) ?? '');
  function redirectToSignIn(response: express.Response, returnPath: string) {
    getReturnCookie(dependencies.config).write(response, returnPath);
    response.redirect(303, SIGN_IN_PATH);
  }
  const router = Router().use(preventCaching, cookieParser());
  for (const { path, parseBody, form } of consoleRoutes) {
    if (!parseBody) continue;
    router.post(path, async (request, response, next) => {
      if (await findActor(request)) {
        await parseBody(request, response, next);
      } else {
        // The body stays unparsed, so its returnPath is unknown.
        const pagePath = form?.pagePath?.replace(
          ':id',
          encodeURIComponent(String(request.params.id)),
        );
        redirectToSignIn(response, `/admin${pagePath ?? ''}`);
      }
    });
  }
  router.use(
    express.urlencoded({ limit: '20kb' }),
    requireCsrfToken(dependencies.config),
    createConsoleSignInRouter(dependencies),
  );
  for (const route of consoleRoutes) {
    router[route.method](route.path, async (request, response) => {
      const actor = await findActor(request);
      if (actor) {
        await route.handle({ request, response, dependencies, actor });
      } else {
        redirectToSignIn(response, getPageUrl(request));
      }
    });
  }
  router.use(
    (request: express.Request) => {
      throw createNotFoundError('page', request.path);
    },
    createErrorHandler((response, { status, code }) =>
      code === 'invalid_csrf_token'
        ? renderPage(response, 'admin/session-changed', {
            pageUrl: getPageUrl(response.req),
          })
        : renderPage(response, 'error', {
            status,
            link: { url: '/admin', text: 'Back to the console' },
          }),
    ),
  );
  return Router().use('/admin', router);
}
