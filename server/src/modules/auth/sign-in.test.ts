import { randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { describe, expect, it } from 'vitest';
import { banUser, unbanUser } from '../../commands/ban-user.js';
import { runInTransaction } from '../../database/connection.js';
import { createAppleProvider } from '../../integrations/sign-in/apple.js';
import { Identity } from '../../models/identity.js';
import { User } from '../../models/user.js';
import { useTestApp } from '../../test/app.js';
import { createCity, createUser } from '../../test/factories.js';
import { startAppleServer } from '../../test/sign-in/apple-server.js';
import { listTablesContaining } from '../../test/sign-in/database-text.js';
import {
  advanceTime,
  createSignInFlows,
  EMAIL,
} from '../../test/sign-in/flows.js';
import { createSession } from './sessions.js';

const { request, dependencies } = useTestApp();
const { signInWithWhatsApp, signInWithEmail, register, getUsername } =
  createSignInFlows(request);

async function signInWithApple(claims: JWTPayload) {
  const server = await startAppleServer();
  dependencies.signIn.apple = createAppleProvider(server.options);
  return request()
    .post('/auth/apple')
    .send(await server.createCredential(claims));
}

describe('registration', () => {
  it('creates no account until a username is picked', async () => {
    const response = await signInWithWhatsApp();

    expect(response.body.status).toBe('username_required');
    expect(await User.count()).toBe(0);
  });

  it('stores the city, its time zone and the food friend', async () => {
    const city = await createCity();
    const { registrationToken } = (await signInWithWhatsApp()).body;

    await request()
      .post('/auth/registrations')
      .send({
        registrationToken,
        username: ' Ana_Eats ',
        cityId: city.id,
        foodFriend: 'taco',
      })
      .expect(201);

    expect(await User.findOne()).toMatchObject({
      username: 'Ana_Eats',
      cityId: city.id,
      timeZone: 'America/Chicago',
      foodFriend: 'taco',
    });
  });

  it('accepts a retry after a username conflict', async () => {
    await createUser({ username: 'maya' });
    const signIn = await signInWithWhatsApp();

    expect((await register(signIn, 'MAYA')).body.code).toBe('username_taken');
    await register(signIn, 'maya2').expect(201);
  });

  it('grants a username to one of two concurrent registrations', async () => {
    const signIns = [await signInWithWhatsApp(), await signInWithEmail()];

    const responses = await Promise.all(
      signIns.map(signIn => register(signIn, 'maya')),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      201, 422,
    ]);
  });

  it('accepts a registration token once, even concurrently', async () => {
    const signIn = await signInWithWhatsApp();

    const responses = await Promise.all(
      ['ana1', 'ana2', 'ana3'].map(username => register(signIn, username)),
    );

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('rejects a registration token after 30 minutes', async () => {
    const signIn = await signInWithWhatsApp();
    advanceTime({ minutes: 30 });

    expect((await register(signIn)).body.code).toBe('sign_in_expired');
  });

  it('creates one account when one email registers through two providers at once', async () => {
    const byEmail = await signInWithEmail();
    const byApple = await signInWithApple({
      email: EMAIL,
      email_verified: true,
    });

    await Promise.all([
      register(byEmail, 'ana1').expect(201),
      register(byApple, 'ana2').expect(201),
    ]);

    expect(await User.count()).toBe(1);
  });
});

describe('a retried registration', () => {
  async function registerWithClientId() {
    const { registrationToken } = (await signInWithWhatsApp()).body;
    const fields = {
      registrationToken,
      username: 'ana_eats',
      clientId: randomUUID(),
    };
    const sendRegistration = (changes = {}) =>
      request()
        .post('/auth/registrations')
        .send({ ...fields, ...changes });
    return {
      phone: (await sendRegistration().expect(201)).body,
      sendRegistration,
    };
  }

  it('signs in to the account that was created', async () => {
    const { sendRegistration } = await registerWithClientId();

    expect(await getUsername(await sendRegistration())).toBe('ana_eats');
  });

  it('is rejected with another clientId', async () => {
    const { sendRegistration } = await registerWithClientId();

    const { body } = await sendRegistration({ clientId: randomUUID() });

    expect(body.code).toBe('sign_in_expired');
  });

  it('is rejected after signing out everywhere', async () => {
    const { phone, sendRegistration } = await registerWithClientId();

    await request(phone).delete('/auth/sessions').expect(204);

    expect((await sendRegistration()).body.code).toBe('sign_in_expired');
  });
});

describe('account matching', () => {
  it('matches the same account by the same WhatsApp number', async () => {
    await register(await signInWithWhatsApp());

    expect(await getUsername(await signInWithWhatsApp())).toBe('ana_eats');
  });

  it('matches the same account however the email is capitalised', async () => {
    await register(await signInWithEmail());

    expect(await getUsername(await signInWithEmail(' Ana@Example.TEST '))).toBe(
      'ana_eats',
    );
  });

  it('links Apple to the account of its verified email', async () => {
    await register(await signInWithEmail());

    expect(
      await getUsername(
        await signInWithApple({
          email: 'ANA@example.test',
          email_verified: 'true',
        }),
      ),
    ).toBe('ana_eats');
  });

  it('links nothing by an email that Apple has not verified', async () => {
    await register(await signInWithEmail());

    const response = await signInWithApple({
      email: EMAIL,
      email_verified: 'false',
    });

    expect(response.body.status).toBe('username_required');
  });

  it("does not let an unverified Apple email capture its owner's later sign-in", async () => {
    await register(
      await signInWithApple({ email: EMAIL, email_verified: false }),
    );

    expect((await signInWithEmail()).body.status).toBe('username_required');
  });

  it('identifies an Apple account by its subject when the token has no email', async () => {
    await register(
      await signInWithApple({ email: EMAIL, email_verified: true }),
    );

    expect(await getUsername(await signInWithApple({}))).toBe('ana_eats');
    expect(await Identity.findOne()).toMatchObject({ email: EMAIL });
  });

  it('rejects an Apple token for another app', async () => {
    const response = await signInWithApple({ aud: 'app.other' });

    expect([response.status, response.body.code]).toEqual([
      422,
      'invalid_credential',
    ]);
  });
});

describe('sessions', () => {
  it('stores no session token', async () => {
    const { body } = await register(await signInWithWhatsApp());

    expect(await listTablesContaining(body.token)).toEqual([]);
  });

  it('revokes only the token that signs out', async () => {
    const user = await createUser();
    const otherPhone = { token: await createSession(user.id) };

    await request(user).delete('/auth/session').expect(204);

    await request(user).get('/me').expect(401);
    await request(otherPhone).get('/me').expect(200);
  });
});

describe('bans', () => {
  async function createBannedUser() {
    const { body } = await register(await signInWithWhatsApp());
    const { id } = (await request(body).get('/me')).body;
    await runInTransaction(transaction => banUser(id, transaction));
    return { id, token: body.token };
  }

  it('rejects a new sign-in', async () => {
    await createBannedUser();

    expect((await signInWithWhatsApp()).body.code).toBe('account_banned');
  });

  it('hides the profile', async () => {
    const { id } = await createBannedUser();

    await request().get(`/users/${id}`).expect(404);
  });

  it('allows a new sign-in after the ban is lifted', async () => {
    const user = await createBannedUser();

    await runInTransaction(transaction => unbanUser(user.id, transaction));

    expect(await getUsername(await signInWithWhatsApp())).toBe('ana_eats');
  });

  it('does not restore the old session when the ban is lifted', async () => {
    const user = await createBannedUser();

    await runInTransaction(transaction => unbanUser(user.id, transaction));

    await request(user).get('/me').expect(401);
  });
});
