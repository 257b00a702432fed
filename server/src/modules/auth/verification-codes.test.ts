import { beforeEach, describe, expect, it, vi } from 'vitest';
import { VerificationCode } from '../../models/verification-code.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { listTablesContaining } from '../../test/sign-in/database-text.js';
import {
  advanceTime,
  createSignInFlows,
  getWrongCode,
  PHONE,
} from '../../test/sign-in/flows.js';
import { deleteExpiredVerificationCodes } from './verification-codes.js';

const { request, dependencies } = useTestApp();
const {
  readCode,
  sendWhatsAppCode,
  submitWhatsAppCode,
  signInWithWhatsApp,
  register,
} = createSignInFlows(request);

beforeEach(() => setCurrentTime(new Date()));

async function sendAndReadCode() {
  await sendWhatsAppCode().expect(200);
  return readCode(PHONE);
}

function repeatConcurrently<Result>(
  count: number,
  operation: () => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: count }, operation));
}

async function guessWrongly(code: string, count: number) {
  const responses = await repeatConcurrently(count, () =>
    submitWhatsAppCode(getWrongCode(code)),
  );
  return responses.map(response => response.body.code);
}

async function useUpDailyGuesses() {
  for (let codeCount = 0; codeCount < 4; codeCount++) {
    advanceTime({ seconds: 30 });
    await guessWrongly(await sendAndReadCode(), 5);
  }
}

describe('sending', () => {
  it('sends 6 digits to the E.164 number', async () => {
    await request()
      .post('/auth/whatsapp/codes')
      .send({ phone: '(512) 555-0123', countryCode: 'US' });

    expect(await readCode(PHONE)).toMatch(/^\d{6}$/);
  });

  it('returns the number in international format', async () => {
    const response = await request()
      .post('/auth/whatsapp/codes')
      .send({ phone: '(512) 555-0123', countryCode: 'US' });

    expect(response.body).toEqual({
      phone: '+1 512 555 0123',
      resendAfterSeconds: 30,
    });
  });

  it('stores neither the code nor the address', async () => {
    const code = await sendAndReadCode();

    const record = await VerificationCode.findOne({ raw: true });
    expect(Object.values(record!)).not.toContain(code);
    expect(await listTablesContaining(PHONE.slice(1))).toEqual([]);
  });

  it('responds identically for a registered and an unknown address', async () => {
    await register(await signInWithWhatsApp()).expect(201);

    const forUser = await sendWhatsAppCode();
    const forStranger = await sendWhatsAppCode('+15125550199');

    expect(forUser.body).toEqual({
      ...forStranger.body,
      phone: '+1 512 555 0123',
    });
  });

  it('sends no second code within 30 seconds', async () => {
    await sendWhatsAppCode();
    const sendCode = vi.spyOn(dependencies.signIn.whatsapp!, 'sendCode');
    advanceTime({ seconds: 29 });

    await sendWhatsAppCode();

    expect(sendCode).not.toHaveBeenCalled();
  });

  it('sends a new code at once after 5 wrong guesses', async () => {
    await guessWrongly(await sendAndReadCode(), 5);

    await submitWhatsAppCode(await sendAndReadCode()).expect(200);
  });

  it('returns the remaining cooldown', async () => {
    await sendWhatsAppCode();

    advanceTime({ seconds: 29 });

    const response = await sendWhatsAppCode();

    expect(response.body.resendAfterSeconds).toBe(1);
  });

  it('sends one code for concurrent requests', async () => {
    const sendCode = vi.spyOn(dependencies.signIn.whatsapp!, 'sendCode');

    await repeatConcurrently(8, () => sendWhatsAppCode());

    expect(sendCode).toHaveBeenCalledOnce();
  });

  it('sends an address at most 5 codes in an hour', async () => {
    for (let codeCount = 0; codeCount < 5; codeCount++) {
      await sendWhatsAppCode().expect(200);
      advanceTime({ minutes: 1 });
    }

    expect((await sendWhatsAppCode().expect(429)).body.code).toBe(
      'too_many_codes',
    );
    advanceTime({ minutes: 55 });
    await sendWhatsAppCode().expect(200);
  });

  it('limits one IP address across addresses', async () => {
    const phones = Array.from(
      { length: 41 },
      (_, index) => `+1512555${1000 + index}`,
    );

    const responses = await Promise.all(
      phones.map(phone => sendWhatsAppCode(phone)),
    );

    expect(
      responses.filter(response => response.body.code === 'rate_limited'),
    ).toHaveLength(1);
  });
});

describe('guessing', () => {
  it('accepts the correct code on the fifth attempt', async () => {
    const code = await sendAndReadCode();
    await guessWrongly(code, 4);

    await submitWhatsAppCode(code).expect(200);
  });

  it('rejects the correct code after 5 wrong guesses', async () => {
    const code = await sendAndReadCode();
    await guessWrongly(code, 5);

    expect((await submitWhatsAppCode(code)).body.code).toBe(
      'too_many_attempts',
    );
  });

  it('compares only 5 of 20 concurrent guesses', async () => {
    const errorCodes = await guessWrongly(await sendAndReadCode(), 20);

    expect(errorCodes.filter(code => code === 'wrong_code')).toHaveLength(4);
    expect(await VerificationCode.sum('wrongGuessCount')).toBe(5);
  });

  it('accepts a code once, even concurrently', async () => {
    const code = await sendAndReadCode();

    const responses = await repeatConcurrently(8, () =>
      submitWhatsAppCode(code),
    );

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('accepts a code just before 10 minutes', async () => {
    const code = await sendAndReadCode();
    advanceTime({ minutes: 9, seconds: 59 });

    await submitWhatsAppCode(code).expect(200);
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await sendAndReadCode();
    advanceTime({ minutes: 10 });

    expect((await submitWhatsAppCode(code)).body.code).toBe('code_expired');
  });

  it('rejects an earlier code once its replacement is used', async () => {
    const firstCode = await sendAndReadCode();
    advanceTime({ seconds: 30 });
    await submitWhatsAppCode(await sendAndReadCode()).expect(200);

    await submitWhatsAppCode(firstCode).expect(422);
  });

  it("rejects another address's code", async () => {
    await submitWhatsAppCode(await sendAndReadCode(), '+15125550199').expect(
      422,
    );
  });

  it('locks an address after 20 wrong guesses', async () => {
    await useUpDailyGuesses();
    advanceTime({ minutes: 23 * 60 });

    expect((await sendWhatsAppCode()).body.code).toBe('address_locked');
  });

  it('unlocks the address after 24 hours', async () => {
    await useUpDailyGuesses();
    advanceTime({ minutes: 24 * 60 + 10 });

    await submitWhatsAppCode(await sendAndReadCode()).expect(200);
  });
});

it('deletes codes only once they no longer count toward a limit', async () => {
  await sendWhatsAppCode();
  advanceTime({ minutes: 60 });
  await sendWhatsAppCode();
  advanceTime({ minutes: 24 * 60 });

  await deleteExpiredVerificationCodes();

  expect(await VerificationCode.count()).toBe(1);
});
