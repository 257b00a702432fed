import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ConsoleSession } from '../../models/console-session.js';
import { TeamAction } from '../../models/team-action.js';
import { saveIdentity } from '../../modules/auth/identities.js';
import { createSession } from '../../modules/auth/sessions.js';
import { grantTeamRole, revokeTeamRole } from '../../modules/team/roles.js';
import {
  SESSION_COOKIE_NAME,
  TEAM_EMAIL,
  useConsoleApp,
} from '../../test/console-app.js';
import { createUser } from '../../test/factories.js';
import { advanceTime, getWrongCode } from '../../test/sign-in/flows.js';
import { createCsrfToken } from './csrf.js';
import { consoleRoutes } from './router.js';

const { request, createBrowser, signInAsTeam } = useConsoleApp();

async function readCode(address: string) {
  return (await request().get('/dev/codes').query({ address })).body.code;
}

const routes = consoleRoutes.map(({ method, path, parseBody }) => ({
  method,
  parseBody,
  path: path.replace(':size', 'full').replace(/:\w+/g, randomUUID()),
}));
const postPaths = [
  ...routes.filter(({ method }) => method === 'post').map(({ path }) => path),
  '/sign-in',
  '/sign-in/code',
  '/sign-out',
];

async function expectEveryRouteToReject(
  browser: ReturnType<typeof createBrowser>,
  headers = {},
) {
  for (const { method, path } of routes) {
    const response = await browser[method](path).set(headers);
    expect(
      [response.status, response.get('Location')],
      `${method} ${path}`,
    ).toEqual([303, '/admin/sign-in']);
  }
}

describe('every console route', () => {
  test('rejects a guest with no cookie', async () => {
    for (const { method, path, parseBody } of routes) {
      const response = await request()[method](`/admin${path}`);
      expect(
        response.get('Location') ?? response.status,
        `${method} ${path}`,
      ).toBe(method === 'get' || parseBody ? '/admin/sign-in' : 403);
    }
  });

  test('rejects a guest who has a valid CSRF token', () =>
    expectEveryRouteToReject(createBrowser('guest')));

  test('rejects a user, even one who holds a console session', async () => {
    const browser = await signInAsTeam();
    await browser.user.update({ role: 'member' });
    await expectEveryRouteToReject(browser);
  });

  test.each(['member', 'team'] as const)(
    'rejects an app token of role %s, as a header and as a cookie',
    async role => {
      const { token } = await createUser({ role });
      await expectEveryRouteToReject(createBrowser(token), {
        Authorization: `Bearer ${token}`,
      });
    },
  );

  test.each([
    ['no CSRF token', undefined],
    ['the CSRF token of another session', createCsrfToken('another')],
    ['a malformed CSRF token', 'é'.repeat(43)],
  ])('rejects a post with %s', async (_description, csrfToken) => {
    const browser = await signInAsTeam();
    for (const path of postPaths) {
      expect((await browser.post(path, { csrfToken })).status, path).toBe(403);
    }
  });

  test('handles unknown ids and empty forms without a server error or a logged action', async () => {
    const browser = await signInAsTeam();
    for (const { method, path } of routes) {
      expect(
        (await browser[method](path)).status,
        `${method} ${path}`,
      ).toBeLessThan(500);
    }
    expect(
      await TeamAction.count({ where: { actorId: browser.user.id } }),
    ).toBe(0);
  });
});

describe('sign-in', () => {
  async function submitCode(
    email: string,
    changeCode = (code: string) => code,
  ) {
    const browser = createBrowser('guest');
    await browser.post('/sign-in', { email }).expect(200);
    const code = changeCode(await readCode(email.trim().toLowerCase()));
    return browser.post('/sign-in/code', { email, code });
  }

  test('an emailed code starts a session under a new, protected cookie', async () => {
    await grantTeamRole(TEAM_EMAIL);
    const response = await submitCode(` ${TEAM_EMAIL.toUpperCase()}`);
    const [, token] = new RegExp(
      `^${SESSION_COOKIE_NAME}=(.{43}); Path=/; HttpOnly; Secure; SameSite=Lax$`,
    ).exec(String(response.get('Set-Cookie')))!;
    await createBrowser(token!).get('/').expect(200);
  });

  test('returns to the page whose form was posted after the session ended', async () => {
    await grantTeamRole(TEAM_EMAIL);
    const browser = createBrowser('expired');
    const redirect = await browser.post('/foodlists/new', {
      returnPath: '/admin/foodlists/new',
    });
    const [returnCookie] = String(redirect.get('Set-Cookie')).split(';');
    await browser.post('/sign-in', { email: TEAM_EMAIL });

    await browser
      .post('/sign-in/code', {
        email: TEAM_EMAIL,
        code: await readCode(TEAM_EMAIL),
      })
      .set('Cookie', `${SESSION_COOKIE_NAME}=expired; ${returnCookie}`)
      .expect('Location', '/admin/foodlists/new');
  });

  test('a wrong code is rejected beside its form', async () => {
    await grantTeamRole(TEAM_EMAIL);
    const response = await submitCode(TEAM_EMAIL, getWrongCode);
    expect(response.text).toContain('That code isn’t right');
    expect(await ConsoleSession.count()).toBe(0);
  });

  test('a user with a correct code gets no session', async () => {
    const email = 'ana@example.test';
    await saveIdentity((await createUser()).id, {
      provider: 'email',
      subject: email,
      email,
    });
    expect((await submitCode(email)).status).toBe(403);
    expect(await ConsoleSession.count()).toBe(0);
  });
});

describe('a session', () => {
  test('ends on sign-out', async () => {
    const browser = await signInAsTeam();
    await browser.post('/sign-out');
    await browser.get('/').expect(303);
  });

  test('ends after 12 hours', async () => {
    const browser = await signInAsTeam();
    advanceTime({ minutes: 12 * 60 });
    await browser.get('/').expect(303);
  });

  test('does not return when a revoked role is granted again', async () => {
    const browser = await signInAsTeam();
    await revokeTeamRole(TEAM_EMAIL);
    await grantTeamRole(TEAM_EMAIL);
    await browser.get('/').expect(303);
  });

  test('gives no access to the API', async () => {
    const { cookieValue, user } = await signInAsTeam();
    await request({ token: cookieValue }).get('/me').expect(401);
    await request({ token: await createSession(user.id) })
      .get('/me')
      .expect(200);
  });
});

test('a form never redirects out of the console', async () => {
  const browser = await signInAsTeam();
  await browser
    .post('/photos/review', { returnPath: '//example.test/admin' })
    .expect('Location', '/admin');
});
