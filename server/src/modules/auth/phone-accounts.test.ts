import { expect, test } from 'vitest';
import { Identity } from '../../models/identity.js';
import { useTestApp } from '../../test/app.js';
import { createUser } from '../../test/factories.js';
import { createSignInFlows } from '../../test/sign-in/flows.js';

const { request } = useTestApp();
const { sendWhatsAppCode, submitWhatsAppCode, readCode } =
  createSignInFlows(request);

const WITH_NINE = '+5491123456789';
const WITHOUT_NINE = '+541123456789';

async function createUserWithNumber(phone: string) {
  const { id: userId } = await createUser();
  await Identity.create({
    userId,
    provider: 'whatsapp',
    subject: phone,
    phone,
  });
  return userId;
}

async function signInAndGetUserId(typedNumber: string, whatsAppNumber: string) {
  await sendWhatsAppCode(typedNumber).expect(200);
  const code = await readCode(whatsAppNumber);
  const { body } = await submitWhatsAppCode(code, typedNumber).expect(200);
  return (await request(body).get('/me')).body.id;
}

test.each([
  [WITH_NINE, WITHOUT_NINE],
  [WITHOUT_NINE, WITH_NINE],
])('the account of %s signs in as %s', async (storedNumber, typedNumber) => {
  const userId = await createUserWithNumber(storedNumber);
  expect(await signInAndGetUserId(typedNumber, WITH_NINE)).toBe(userId);
});

test('two existing accounts of one Argentine number each stay reachable', async () => {
  await createUserWithNumber(WITH_NINE);
  const userId = await createUserWithNumber(WITHOUT_NINE);
  expect(await signInAndGetUserId(WITHOUT_NINE, WITH_NINE)).toBe(userId);
});

test('a Brazilian number without its ninth digit signs in to its account', async () => {
  const number = '+5511987654321';
  const userId = await createUserWithNumber(number);
  expect(await signInAndGetUserId('+55 11 8765-4321', number)).toBe(userId);
});
