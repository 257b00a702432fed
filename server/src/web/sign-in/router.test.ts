import type { JWTPayload } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ProviderUnavailableError } from '../../integrations/sign-in/errors.js';
import { createGoogleProvider } from '../../integrations/sign-in/google.js';
import { Identity } from '../../models/identity.js';
import { generateSecret } from '../../modules/auth/secrets.js';
import { useTestApp } from '../../test/app.js';
import {
  advanceTime,
  createAppRequest,
  createSignInFlows,
  EMAIL,
  getRedirectParameters,
  getWrongCode,
} from '../../test/sign-in/flows.js';
import { startOpenIdServer } from '../../test/sign-in/openid-server.js';

const { request, dependencies } = useTestApp();
const {
  readCode,
  startEmailSignIn,
  exchange,
  signInWithEmail,
  register,
  getUsername,
} = createSignInFlows(request);

const GMAIL_ACCOUNT = { email: 'ana@gmail.com', email_verified: true };

function submitEmailForm(query: object, email: string) {
  return request()
    .post('/sign-in/email')
    .query(query)
    .type('form')
    .send({ email });
}

/** Goes through Google's consent page, up to the request that returns from it. */
async function consentAtGoogle(claims: JWTPayload = GMAIL_ACCOUNT) {
  const server = await startOpenIdServer();
  dependencies.signIn.google = createGoogleProvider(server.options);
  const { codeVerifier, query } = createAppRequest();
  const start = await request().get('/sign-in/google').query(query).expect(303);
  return {
    codeVerifier,
    state: query.state,
    callback: Object.fromEntries(
      server.authorize(start.get('Location')!, claims),
    ),
  };
}

function returnFromGoogle(callback: object) {
  return request().get('/sign-in/google/callback').query(callback);
}

async function getGoogleGrant(claims?: JWTPayload) {
  const { codeVerifier, callback } = await consentAtGoogle(claims);
  return {
    code: getRedirectParameters(await returnFromGoogle(callback)).code,
    codeVerifier,
  };
}

describe('the email page', () => {
  it("lets its form end on the app's scheme", async () => {
    const response = await request()
      .get('/sign-in/email')
      .query(createAppRequest().query)
      .expect(200);

    expect(response.get('Content-Security-Policy')).toContain(
      "form-action 'self' fairplate:",
    );
  });

  it('rejects a request with no PKCE challenge', async () => {
    await request()
      .get('/sign-in/email')
      .query({ state: generateSecret() })
      .expect(422);
  });

  it('shows an invalid address again, as text, with the reason', async () => {
    const response = await submitEmailForm(
      createAppRequest().query,
      '"><b>ana',
    );

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;ana"');
    expect(response.text).toContain('Enter a full email address');
  });

  it('redirects to the app whatever target the request names', async () => {
    const { query } = createAppRequest();
    const target = 'https://elsewhere.test';

    const response = await submitEmailForm(
      { ...query, redirect_uri: target, redirectUri: target },
      EMAIL,
    ).set('Referer', target);

    expect(response.get('Location')).toMatch(
      new RegExp(
        `^fairplate://auth/callback\\?code=[\\w-]{43}&state=${query.state}$`,
      ),
    );
  });

  it('rejects a state that could add to the redirect', async () => {
    const { query } = createAppRequest();

    await submitEmailForm(
      { ...query, state: `${query.state}&code=other` },
      EMAIL,
    ).expect(422);
  });
});

describe('POST /auth/exchange', () => {
  it('requires the emailed code before sign-in', async () => {
    await register(await signInWithEmail());

    const response = await exchange(await startEmailSignIn());

    expect(response.body).toEqual({
      status: 'email_code_required',
      email: EMAIL,
    });
  });

  it('stays usable after a wrong email code', async () => {
    const grant = await startEmailSignIn();
    const emailCode = await readCode(EMAIL);

    expect(
      (await exchange({ ...grant, emailCode: getWrongCode(emailCode) })).body
        .code,
    ).toBe('wrong_code');
    await exchange({ ...grant, emailCode }).expect(200);
  });

  it('rejects the code of another address', async () => {
    const grant = await startEmailSignIn('owner@example.test');
    await startEmailSignIn('other@example.test');

    await exchange({
      ...grant,
      emailCode: await readCode('other@example.test'),
    }).expect(422);
  });

  it('accepts a resent email code', async () => {
    const grant = await startEmailSignIn();
    const sendCode = vi.spyOn(dependencies.signIn.email!, 'sendCode');
    advanceTime({ seconds: 30 });

    await request().post('/auth/email/codes').send(grant).expect(200);

    await exchange({ ...grant, emailCode: sendCode.mock.lastCall![1] }).expect(
      200,
    );
  });

  it('accepts a late resent email code for its whole 10 minutes', async () => {
    const grant = await startEmailSignIn();
    const sendCode = vi.spyOn(dependencies.signIn.email!, 'sendCode');
    advanceTime({ minutes: 9, seconds: 50 });
    await request().post('/auth/email/codes').send(grant).expect(200);

    advanceTime({ minutes: 9, seconds: 50 });

    await exchange({ ...grant, emailCode: sendCode.mock.lastCall![1] }).expect(
      200,
    );
  });

  it('rejects a wrong PKCE verifier', async () => {
    const response = await exchange({
      ...(await getGoogleGrant()),
      codeVerifier: generateSecret(),
    });

    expect(response.body.code).toBe('invalid_credential');
  });

  it('accepts a code once, even concurrently', async () => {
    const grant = await getGoogleGrant();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => exchange(grant)),
    );

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('rejects a code after 10 minutes', async () => {
    const grant = await getGoogleGrant();
    advanceTime({ minutes: 10 });

    expect((await exchange(grant)).body.code).toBe('sign_in_expired');
  });

  it('issues codes that cannot serve as registration tokens', async () => {
    const { code } = await startEmailSignIn();

    await request()
      .post('/auth/registrations')
      .send({ registrationToken: code, username: 'ana_eats' })
      .expect(422);
  });
});

describe('Google', () => {
  it.each([
    ['a gmail.com address', GMAIL_ACCOUNT],
    [
      'an address of its hosted domain',
      { email: EMAIL, email_verified: true, hd: 'example.test' },
    ],
  ])('links by %s', async (_name, claims) => {
    await register(await signInWithEmail(claims.email));

    expect(
      await getUsername(await exchange(await getGoogleGrant(claims))),
    ).toBe('ana_eats');
  });

  it.each([
    ['outside Gmail', { email: EMAIL, email_verified: true }],
    [
      'of another domain than hd',
      { email: EMAIL, email_verified: true, hd: 'other.test' },
    ],
    ['that is not verified', { ...GMAIL_ACCOUNT, email_verified: false }],
  ])('links nothing by an address %s', async (_name, claims) => {
    await register(await signInWithEmail(claims.email));

    const response = await exchange(await getGoogleGrant(claims));

    expect(response.body).toEqual({
      status: 'email_code_required',
      email: claims.email,
    });
    expect(await Identity.count({ where: { provider: 'google' } })).toBe(0);
  });

  it('links an address outside Gmail once our code has proven it', async () => {
    const claims = { email: EMAIL, email_verified: true };
    await register(await signInWithEmail());
    const grant = await getGoogleGrant(claims);
    await exchange({ ...grant, emailCode: await readCode(EMAIL) }).expect(200);

    expect(
      await getUsername(await exchange(await getGoogleGrant(claims))),
    ).toBe('ana_eats');
  });

  it('gives an address outside Gmail an account of its own when email is not configured', async () => {
    await register(await signInWithEmail());
    const { email } = dependencies.signIn;
    dependencies.signIn.email = undefined;
    onTestFinished(() => void Object.assign(dependencies.signIn, { email }));

    const signIn = await exchange(
      await getGoogleGrant({ email: EMAIL, email_verified: true }),
    );

    expect(await getUsername(await register(signIn, 'someone_else'))).toBe(
      'someone_else',
    );
  });

  it('redirects to the app with an error when the user cancels', async () => {
    const { state, callback } = await consentAtGoogle();

    const response = await returnFromGoogle({
      state: callback.state,
      error: 'access_denied',
    });

    expect(getRedirectParameters(response)).toEqual({
      error: 'cancelled',
      state,
    });
  });

  it('redirects to the app with an error when the ID token is rejected', async () => {
    const { state, callback } = await consentAtGoogle({ nonce: 'other' });

    expect(getRedirectParameters(await returnFromGoogle(callback))).toEqual({
      error: 'invalid_credential',
      state,
    });
  });

  it('redirects to the app with an error during an outage', async () => {
    vi.spyOn(
      dependencies.signIn.google!,
      'createAuthorizationUrl',
    ).mockRejectedValue(new ProviderUnavailableError('timed out'));

    const response = await request()
      .get('/sign-in/google')
      .query(createAppRequest().query);

    expect(getRedirectParameters(response).error).toBe('provider_unavailable');
  });

  it('accepts a callback once', async () => {
    const { callback } = await consentAtGoogle();
    await returnFromGoogle(callback).expect(303);

    await returnFromGoogle(callback).expect(422);
  });
});
