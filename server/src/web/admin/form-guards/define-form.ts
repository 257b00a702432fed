import type { Request } from 'express';
import type { CreationAttributes, Transaction } from 'sequelize';
import { runInTransaction } from '../../../database/connection.js';
import { ApiError } from '../../../http/api-error.js';
import type { FormOutcome } from '../../../models/console-submission.js';
import { TeamAction } from '../../../models/team-action.js';
import type { TeamMember } from '../../../modules/team/console-sessions.js';
import { getNoticeCookie } from '../cookies.js';
import { describeFailure } from '../forms.js';
import {
  getPageUrl,
  renderConsolePage,
  type ConsoleContext,
  type ConsoleRoute,
  type Subject,
} from '../route.js';
import { ACTION_TEXTS } from '../texts.js';
import { assertVersionIsCurrent, type VersionLock } from './subjects.js';
import { submitOnce } from './submit-once.js';

export type ActionEntry = Omit<CreationAttributes<TeamAction>, 'actorId'>;

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

export interface FormContext extends ConsoleContext {
  /** Runs `operation` in a transaction that first locks the form's subject and checks its version. */
  runChecked: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** `runChecked` that logs the entry which `action` returns, and redirects to its `location`. */
  runAction: (
    action: Operation<ActionEntry & { location?: string }>,
  ) => Promise<FormOutcome>;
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

function createFormContext(
  context: ConsoleContext,
  subject: Subject | null,
): FormContext {
  const { request, actor } = context;
  const runChecked: FormContext['runChecked'] = operation =>
    runInTransaction(async transaction => {
      if (subject)
        assertVersionIsCurrent(request, await subject(request, transaction));
      return operation(transaction);
    });
  return {
    ...context,
    runChecked,
    runAction: action =>
      runChecked(async transaction => {
        const { location, ...entry } = await action(transaction);
        return { ...(await recordAction(actor, entry, transaction)), location };
      }),
  };
}

/**
 * A form's target. It runs once for a double submit, and not at all if `subject` changed since the page loaded. `subject`
 * is null for a form that depends on no existing record, and for one that calls `runBatch`.
 *
 * If `submit` throws, `formPage` is shown again with the errors and the typed values; it reads the same path parameters.
 * A form with nothing typed needs none, and its error shows on the page that held it.
 */
export function defineForm(
  path: string,
  subject: Subject | null,
  submit: (context: FormContext) => Promise<FormOutcome>,
  formPage?: ConsoleRoute,
): ConsoleRoute {
  return {
    method: 'post',
    path,
    form: { subject, pagePath: formPage?.path },
    async handle(context) {
      const { request, response, dependencies } = context;
      const formContext = createFormContext(context, subject);
      const noticeCookie = getNoticeCookie(dependencies.config);
      try {
        const outcome = await submitOnce(request, async () => {
          // Checked before validation too, because a form that is shown again with its errors gets the current version.
          if (subject) await formContext.runChecked(() => Promise.resolve());
          return submit(formContext);
        });
        if ('viewName' in outcome) {
          await renderConsolePage(context, outcome.viewName, outcome.data);
          return;
        }
        if (outcome.notice)
          noticeCookie.write(response, {
            text: outcome.notice,
            isError: false,
          });
        response.redirect(303, outcome.location ?? getPageUrl(request));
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

/**
 * Runs `operation` for each of `ids` in a transaction of its own, so that a batch holds one row's locks at a time. A row
 * that changed since the page loaded, is gone or is rejected by a rule is skipped, and its error returned.
 */
export async function runBatch<Result>(
  request: Request,
  ids: string[],
  lockVersion: VersionLock<string>,
  operation: (id: string, transaction: Transaction) => Promise<Result>,
) {
  const results: Result[] = [];
  const errors: ApiError[] = [];
  for (const id of ids) {
    try {
      const result = await runInTransaction(async transaction => {
        assertVersionIsCurrent(request, await lockVersion(id, transaction));
        return operation(id, transaction);
      });
      results.push(result);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      errors.push(error);
    }
  }
  return { results, errors };
}
