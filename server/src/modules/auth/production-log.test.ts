import { expect, it, vi } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { createAppleProvider } from '../../integrations/sign-in/apple.js';
import { createGoogleProvider } from '../../integrations/sign-in/google.js';
import { createSmtpCodeSender } from '../../integrations/sign-in/smtp.js';
import { createWhatsAppCodeSender } from '../../integrations/sign-in/whatsapp.js';
import { createLogger } from '../../logger.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createRestaurant,
} from '../../test/factories.js';
import { startAppleServer } from '../../test/sign-in/apple-server.js';
import {
  createAppRequest,
  createSignInFlows,
  EMAIL,
  getRedirectParameters,
  PHONE,
} from '../../test/sign-in/flows.js';
import { startOpenIdServer } from '../../test/sign-in/openid-server.js';
import { startSmtpServer } from '../../test/sign-in/smtp-server.js';
import { startWhatsAppServer } from '../../test/sign-in/whatsapp-server.js';

const POSITION = { lat: '30.268517', lng: '-97.741902' };

const logLines: string[] = [];
// The production logger at its most verbose level.
const { request, dependencies } = useTestApp({
  logger: createLogger('debug', { write: line => void logLines.push(line) }),
});
const {
  sendWhatsAppCode,
  submitWhatsAppCode,
  startEmailSignIn,
  exchange,
  register,
} = createSignInFlows(request);

/** Waits for the log line of a request to `lastPath`, then asserts that the log holds none of `secrets`. */
async function expectLogToOmit(
  secrets: (string | undefined)[],
  lastPath: string,
) {
  await expect.poll(() => logLines.at(-1)).toContain(`"path":"${lastPath}"`);
  // Six digits can occur by chance in a timestamp or a process id.
  const log = logLines
    .splice(0)
    .join('')
    .replace(/"(time|pid)":\d+/g, '');
  expect(secrets.filter(secret => !secret || log.includes(secret))).toEqual([]);
}

it('omits the number, code and tokens of a WhatsApp sign-in', async () => {
  dependencies.signIn.whatsapp = createWhatsAppCodeSender(
    (await startWhatsAppServer()).options,
  );
  const sendCode = vi.spyOn(dependencies.signIn.whatsapp, 'sendCode');
  await sendWhatsAppCode();
  const code = sendCode.mock.lastCall![1];
  const signIn = await submitWhatsAppCode(code);
  const { body: user } = await register(signIn);
  await request(user).get('/me').expect(200);

  await expectLogToOmit(
    [PHONE.slice(1), code, signIn.body.registrationToken, user.token],
    '/me',
  );
});

it("omits the code and the access token when WhatsApp's error repeats them", async () => {
  const { options } = await startWhatsAppServer({
    status: 401,
    body: { error: { code: 190, message: `test-access-token ${PHONE}` } },
  });
  dependencies.signIn.whatsapp = createWhatsAppCodeSender(options);
  const sendCode = vi.spyOn(dependencies.signIn.whatsapp, 'sendCode');
  await sendWhatsAppCode().expect(503);

  await expectLogToOmit(
    [PHONE.slice(1), sendCode.mock.lastCall![1], options.accessToken],
    '/auth/whatsapp/codes',
  );
});

it('omits the address and both codes of an email sign-in', async () => {
  const { url, messages } = await startSmtpServer();
  dependencies.signIn.email = createSmtpCodeSender({
    url,
    from: 'codes@fairplate.test',
    timeoutMs: 10_000,
  });
  const grant = await startEmailSignIn();
  const emailCode = /Subject: (\d{6})/.exec(messages[0]!.source)![1];
  await exchange({ ...grant, emailCode }).expect(200);

  await expectLogToOmit(
    [EMAIL, emailCode, grant.code, grant.codeVerifier],
    '/auth/exchange',
  );
});

it("omits the codes of Google's callback and of the redirect to the app", async () => {
  const server = await startOpenIdServer();
  dependencies.signIn.google = createGoogleProvider(server.options);
  const start = await request()
    .get('/sign-in/google')
    .query(createAppRequest().query);
  const callback = Object.fromEntries(server.authorize(start.get('Location')!));
  const redirect = await request()
    .get('/sign-in/google/callback')
    .query(callback);

  await expectLogToOmit(
    [callback.code, callback.state, getRedirectParameters(redirect).code],
    '/sign-in/google/callback',
  );
});

it("omits Apple's credential", async () => {
  const server = await startAppleServer();
  dependencies.signIn.apple = createAppleProvider(server.options);
  const credential = await server.createCredential();
  await request().post('/auth/apple').send(credential).expect(200);

  await expectLogToOmit(Object.values(credential), '/auth/apple');
});

it('omits a position', async () => {
  await createRestaurant(await createCity());
  await request().get('/nearby').query(POSITION).expect(200);

  await expectLogToOmit(Object.values(POSITION), '/nearby');
});

it('omits the position and token of a request whose query fails', async () => {
  const user = await createUser();
  await createRestaurant(await createCity());
  await sequelize.query('ALTER TABLE restaurant_summaries RENAME TO renamed');
  await request(user).get('/nearby').query(POSITION).expect(500);
  await sequelize.query('ALTER TABLE renamed RENAME TO restaurant_summaries');

  await expectLogToOmit([...Object.values(POSITION), user.token], '/nearby');
});
