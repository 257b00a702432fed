import type { Request, RequestHandler, Response } from 'express';
import type { CreationAttributes, Transaction } from 'sequelize';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/api-error.js';
import { idSchema } from '../../http/validation.js';
import { TeamAction } from '../../models/team-action.js';
import type { TeamMember } from '../../modules/team/console-sessions.js';
import { renderPage } from '../render.js';
import { getNoticeCookie } from './cookies.js';
import { describeFailure } from './forms.js';
import type { NumberedPage } from './paging.js';
import { listQueues } from './queues.js';
import { ACTION_TEXTS } from './texts.js';
import { createViewHelpers } from './view-helpers.js';

export interface ConsoleContext {
  request: Request;
  response: Response;
  dependencies: Dependencies;
  actor: TeamMember;
}

export interface ConsoleRoute {
  method: 'get' | 'post';
  /** An Express path under /admin. */
  path: string;
  /** Replaces the small default form parser, for uploads and long forms. It runs only for a team member. */
  parseBody?: RequestHandler;
  handle(context: ConsoleContext): Promise<void>;
}

export type ActionEntry = Omit<CreationAttributes<TeamAction>, 'actorId'>;

interface FormOutcome {
  notice: string;
  /** The default is the page that held the form. */
  location?: string;
}

type ViewData = Record<string, unknown> & { page?: NumberedPage<unknown> };

const returnPathSchema = z.object({
  returnPath: z.string().regex(/^\/admin([/?][!-~]*)?$/),
});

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

/** A page that renders `views/admin/<viewName>.eta` with what `loadData` returns. */
export function definePage(
  path: string,
  viewName: string,
  loadData: (context: ConsoleContext) => Promise<ViewData>,
): ConsoleRoute {
  return {
    method: 'get',
    path,
    async handle(context) {
      const { request, response, dependencies, actor } = context;
      const [data, queues] = await Promise.all([
        loadData(context),
        listQueues(),
      ]);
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
        queues,
        notice: noticeCookie.read(request),
      });
    },
  };
}

/**
 * A form's target. If `submit` throws, `formPage` is shown again with the errors and the typed values; it reads the same
 * path parameters. A form with nothing typed needs none, and its error shows on the page that held it.
 */
export function defineForm(
  path: string,
  submit: (context: ConsoleContext) => Promise<FormOutcome>,
  formPage?: ConsoleRoute,
): ConsoleRoute {
  return {
    method: 'post',
    path,
    async handle(context) {
      const { request, response, dependencies } = context;
      const noticeCookie = getNoticeCookie(dependencies.config);
      try {
        const { notice, location } = await submit(context);
        noticeCookie.write(response, { text: notice, isError: false });
        response.redirect(303, location ?? getPageUrl(request));
      } catch (error) {
        const failure = describeFailure(request, error);
        if (formPage) {
          response.status(failure.status).locals.failure = failure;
          await formPage.handle(context);
        } else {
          noticeCookie.write(response, {
            text: failure.summary,
            isError: true,
          });
          response.redirect(303, getPageUrl(request));
        }
      }
    },
  };
}

/** Logs an action in its own `transaction`, so that no action goes unlogged. */
export async function recordAction(
  actor: TeamMember,
  entry: ActionEntry,
  transaction: Transaction,
): Promise<FormOutcome> {
  await TeamAction.create({ ...entry, actorId: actor.id }, { transaction });
  return { notice: ACTION_TEXTS[entry.type] };
}

/** Runs `action` and logs the entry that it returns, in one transaction. */
export function runAction(
  actor: TeamMember,
  action: (transaction: Transaction) => Promise<ActionEntry>,
): Promise<FormOutcome> {
  return runInTransaction(async transaction =>
    recordAction(actor, await action(transaction), transaction),
  );
}
