import assert from 'node:assert';
import { parse } from 'node:querystring';
import { load } from 'cheerio';
import { createConsoleSession } from '../modules/team/console-sessions.js';
import { grantTeamRole } from '../modules/team/roles.js';
import { createCsrfToken } from '../web/admin/csrf.js';
import { useTestApp } from './app.js';

export const TEAM_EMAIL = 'team@fairplate.example';
export const SESSION_COOKIE_NAME = '__Host-fairplate_console';

/** `useTestApp`, with clients for the console. Their paths are relative to /admin. */
export function useConsoleApp() {
  const app = useTestApp();

  function createBrowser(cookieValue: string) {
    const cookie = `${SESSION_COOKIE_NAME}=${cookieValue}`;
    const csrfToken = createCsrfToken(cookieValue);
    const browser = {
      cookie,
      cookieValue,
      get: (path: string) =>
        app.request().get(`/admin${path}`).set('Cookie', cookie),
      post: (path: string, fields: object = {}) =>
        app
          .request()
          .post(`/admin${path}`)
          .set('Cookie', cookie)
          .type('form')
          .send({ csrfToken, ...fields }),
    };

    /** The forms that the page at `path` posts, each with its hidden fields. */
    async function listForms(path: string) {
      const $ = load((await browser.get(path).expect(200)).text);
      return $('form[method="post"]')
        .toArray()
        .map(form => {
          const action = form.attribs.action!.replace('/admin', '');
          const hiddenInputs = $(form)
            .find('input[type="hidden"]')
            .add(`input[type="hidden"][form="${form.attribs.id}"]`);
          const hiddenFields = parse(hiddenInputs.serialize());
          return {
            action,
            hiddenFields,
            submit: (fields: object = {}) =>
              browser.post(action, { ...hiddenFields, ...fields }),
          };
        });
    }

    /** The first form of the page at `path` whose action ends with `actionSuffix`, to submit now or after the page is outdated. */
    async function openForm(path: string, actionSuffix: string) {
      const form = (await listForms(path)).find(({ action }) =>
        action.endsWith(actionSuffix),
      );
      assert(
        form,
        `${path} has no form whose action ends with ${actionSuffix}`,
      );
      return form;
    }

    return { ...browser, listForms, openForm };
  }

  async function signInAsTeam() {
    const user = await grantTeamRole(TEAM_EMAIL);
    return { user, ...createBrowser(await createConsoleSession(TEAM_EMAIL)) };
  }

  return { ...app, createBrowser, signInAsTeam };
}

/** The text of the notice that a redirect leaves for the next page. */
export function readNotice(response: {
  get(name: 'Set-Cookie'): string[] | undefined;
}): string {
  const [, json] = /notice=j:(.*); Path/.exec(
    decodeURIComponent(String(response.get('Set-Cookie'))),
  )!;
  return JSON.parse(json!).text;
}
