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
    return {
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
