import type { Request, RequestHandler, Response } from 'express';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/api-error.js';
import { idSchema } from '../../http/validation.js';
import type { TeamMember } from '../../modules/team/console-sessions.js';
import { renderPage } from '../render.js';
import { consolePathSchema, getNoticeCookie } from './cookies.js';
import type { NumberedPage } from './paging.js';
import { listQueues } from './queues.js';
import { createViewHelpers } from './view-helpers.js';

export interface ConsoleContext {
  request: Request;
  response: Response;
  dependencies: Dependencies;
  actor: TeamMember;
}

/** Locks the record that a form acts on, and returns its current version. */
export type Subject = (
  request: Request,
  transaction: Transaction,
) => Promise<string>;

export interface ConsoleRoute {
  method: 'get' | 'post';
  /** An Express path under /admin. */
  path: string;
  /** Replaces the small default form parser, for uploads and long forms. It runs only for a team member. */
  parseBody?: RequestHandler;
  /** Set by `defineForm`. `pagePath` is the Express path of the page that shows the form's errors. */
  form?: { subject: Subject | null; pagePath?: string };
  handle(context: ConsoleContext): Promise<void>;
}

type ViewData = Record<string, unknown> & { page?: NumberedPage<unknown> };

const returnPathSchema = z.object({ returnPath: consolePathSchema });

/** The page that was requested, or that held the posted form. It is always one of the console's. */
export function getPageUrl(request: Request): string {
  return request.method === 'POST'
    ? (returnPathSchema.safeParse(request.body).data?.returnPath ?? '/admin')
    : request.originalUrl;
}

export function readIdParameter(request: Request, name = 'id'): string {
  const { data: id } = idSchema.safeParse(request.params[name]);
  if (!id) {
    throw createNotFoundError('page', String(request.params[name]));
  }
  return id;
}

/** Renders `views/admin/<viewName>.eta` in the console's frame. */
export async function renderConsolePage(
  { request, response, dependencies, actor }: ConsoleContext,
  viewName: string,
  data: ViewData,
): Promise<void> {
  const helpers = createViewHelpers(getPageUrl(request));
  // Processing the last rows of a queue leaves its last page empty.
  if (data.page?.rows.length === 0 && data.page.number > 1) {
    response.redirect(303, helpers.getUrlWith('page', '1'));
    return;
  }
  const noticeCookie = getNoticeCookie(dependencies.config);
  noticeCookie.clear(response);
  renderPage(response, `admin/${viewName}`, {
    ...helpers,
    ...data,
    actor,
    queues: await listQueues(),
    notice: noticeCookie.read(request),
  });
}

/** A page that renders `viewName` with what `loadData` returns. */
export function definePage(
  path: string,
  viewName: string,
  loadData: (context: ConsoleContext) => Promise<ViewData>,
): ConsoleRoute {
  return {
    method: 'get',
    path,
    handle: async context =>
      renderConsolePage(context, viewName, await loadData(context)),
  };
}
