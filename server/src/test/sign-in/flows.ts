import type supertest from 'supertest';
import { generateSecret, hashToken } from '../../modules/auth/secrets.js';
import { setCurrentTime } from '../database.js';

export const PHONE = '+15125550123';
export const EMAIL = 'ana@example.test';

export function advanceTime({ minutes = 0, seconds = 0 }) {
  setCurrentTime(new Date(Date.now() + (minutes * 60 + seconds) * 1000));
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** What the app holds when it opens the web sign-in. */
export function createAppRequest() {
  const codeVerifier = generateSecret();
  return {
    codeVerifier,
    query: { codeChallenge: hashToken(codeVerifier), state: generateSecret() },
  };
}

export function getRedirectParameters(response: supertest.Response) {
  return Object.fromEntries(new URL(response.get('Location')!).searchParams);
}

/** The app's side of each sign-in, against the logging code senders. */
export function createSignInFlows(
  request: (user?: { token: string }) => supertest.Agent,
) {
  async function readCode(address: string): Promise<string> {
    return (await request().get('/dev/codes').query({ address })).body.code;
  }

  function sendWhatsAppCode(phone = PHONE) {
    return request().post('/auth/whatsapp/codes').send({ phone });
  }

  function submitWhatsAppCode(code: string, phone = PHONE) {
    return request().post('/auth/whatsapp').send({ phone, code });
  }

  async function signInWithWhatsApp(phone = PHONE) {
    await sendWhatsAppCode(phone).expect(200);
    return submitWhatsAppCode(await readCode(phone), phone);
  }

  async function startEmailSignIn(email = EMAIL) {
    const { codeVerifier, query } = createAppRequest();
    const response = await request()
      .post('/sign-in/email')
      .query(query)
      .type('form')
      .send({ email })
      .expect(303);
    return { code: getRedirectParameters(response).code, codeVerifier };
  }

  function exchange(body: object) {
    return request().post('/auth/exchange').send(body);
  }

  async function signInWithEmail(email = EMAIL) {
    const grant = await startEmailSignIn(email);
    return exchange({
      ...grant,
      emailCode: await readCode(email.trim().toLowerCase()),
    });
  }

  function register({ body }: supertest.Response, username = 'ana_eats') {
    return request()
      .post('/auth/registrations')
      .send({ registrationToken: body.registrationToken, username });
  }

  /** The username of the session in a sign-in or registration response. */
  async function getUsername({ body }: supertest.Response): Promise<string> {
    return (await request(body).get('/me').expect(200)).body.username;
  }

  return {
    readCode,
    sendWhatsAppCode,
    submitWhatsAppCode,
    signInWithWhatsApp,
    startEmailSignIn,
    exchange,
    signInWithEmail,
    register,
    getUsername,
  };
}
