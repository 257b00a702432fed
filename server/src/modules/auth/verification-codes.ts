import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Op, type Transaction } from 'sequelize';
import { z } from 'zod';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { runInTransaction } from '../../database/connection.js';
import {
  CODE_RESEND_INTERVAL_SECONDS,
  VERIFICATION_CODE_LENGTH,
} from '../../domain/limits.js';
import { ApiError } from '../../http/api-error.js';
import { defineRateLimit, getNetworkKey } from '../../http/rate-limit.js';
import type { CodeSender } from '../../integrations/sign-in/types.js';
import { VerificationCode } from '../../models/verification-code.js';
import { DAY_MS, HOUR_MS } from '../../time.js';
import { throwProviderError } from './providers.js';
import { hashToken } from './secrets.js';

const RESEND_INTERVAL_MS = CODE_RESEND_INTERVAL_SECONDS * 1000;
const CODE_LIFETIME_MS = 10 * 60_000;
// A code accepts attempts until it expires, so it counts for 24 hours from then.
const RETENTION_MS = DAY_MS + CODE_LIFETIME_MS;
const MAX_GUESSES_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const MAX_WRONG_GUESSES_PER_DAY = 20;

// Mobile carriers put many customers behind one IP address, so these are higher than the limits per address.
const sendRateLimit = defineRateLimit({
  name: 'code-sends',
  points: 40,
  durationSeconds: 3600,
});
const guessRateLimit = defineRateLimit({
  name: 'code-guesses',
  points: 120,
  durationSeconds: 3600,
});

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export const verificationCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`),
    `must be ${VERIFICATION_CODE_LENGTH} digits`,
  );

interface CodeRequest {
  /** A lowercase email address or an E.164 phone number. */
  address: string;
  ipAddress: string | undefined;
}

/**
 * Sends a new code, which replaces any earlier one. Within 30 seconds of a usable code it sends nothing, because that
 * code is still on its way. A failed delivery leaves no row.
 */
export async function sendVerificationCode(
  sender: CodeSender,
  { address, ipAddress }: CodeRequest,
): Promise<{ resendAfterSeconds: number }> {
  await sendRateLimit.consume(getNetworkKey(ipAddress));
  const id = randomUUID();
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  const codeHash = (await hashCode(code, id)).toString('hex');

  const record = await runInTransaction(async transaction => {
    const recentCodes = await lockRecentCodes(address, transaction);
    assertGuessesRemain(recentCodes);
    const [latest] = recentCodes;
    if (
      latest &&
      latest.status !== 'used' &&
      latest.wrongGuessCount < MAX_GUESSES_PER_CODE &&
      getAgeMs(latest) < RESEND_INTERVAL_MS
    ) {
      return latest;
    }
    if (
      recentCodes.filter(recent => getAgeMs(recent) < HOUR_MS).length >=
      MAX_CODES_PER_HOUR
    ) {
      throw new ApiError(
        429,
        'too_many_codes',
        `The address has had ${MAX_CODES_PER_HOUR} codes in the last hour`,
      );
    }
    return VerificationCode.create(
      { id, addressHash: hashToken(address), codeHash, status: 'sending' },
      { transaction },
    );
  });

  if (record.id === id) {
    await deliverCode(record, () => sender.sendCode(address, code));
  } else if (record.status === 'sending') {
    throw new ApiError(
      429,
      'code_being_sent',
      'Another request is still sending a code to the address',
    );
  }
  return {
    resendAfterSeconds: Math.max(
      0,
      Math.ceil((RESEND_INTERVAL_MS - getAgeMs(record)) / 1000),
    ),
  };
}

/** Consumes the newest code sent to `address`, or throws the reason that `code` is rejected. */
export async function consumeVerificationCode(
  code: string,
  { address, ipAddress }: CodeRequest,
): Promise<void> {
  await guessRateLimit.consume(getNetworkKey(ipAddress));
  // A wrong guess throws only after the commit, or its count would roll back.
  const record = await runInTransaction(async transaction => {
    const recentCodes = await lockRecentCodes(address, transaction);
    assertGuessesRemain(recentCodes);
    const latest = recentCodes.find(recent => recent.status !== 'sending');
    if (latest?.status !== 'sent' || getAgeMs(latest) >= CODE_LIFETIME_MS) {
      throw new ApiError(
        422,
        'code_expired',
        'The address has no unused code from the last 10 minutes',
      );
    }
    assertAttemptsRemain(latest);
    const isCorrect = timingSafeEqual(
      await hashCode(code, latest.id),
      Buffer.from(latest.codeHash, 'hex'),
    );
    return latest.update(
      isCorrect
        ? { status: 'used' }
        : { wrongGuessCount: latest.wrongGuessCount + 1 },
      { transaction },
    );
  });
  if (record.status !== 'used') {
    assertAttemptsRemain(record);
    throw new ApiError(
      422,
      'wrong_code',
      `The code is wrong (attempt ${record.wrongGuessCount} of ${MAX_GUESSES_PER_CODE})`,
    );
  }
}

export async function deleteExpiredVerificationCodes(): Promise<void> {
  await VerificationCode.destroy({
    where: { createdAt: { [Op.lte]: new Date(Date.now() - RETENTION_MS) } },
  });
}

/** A slow hash, because a million possible codes are trivial to brute-force with a fast one. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return deriveKey(code, salt, 32);
}

function getAgeMs(record: VerificationCode): number {
  return Date.now() - record.createdAt.getTime();
}

/** The address's codes, newest first, under a lock that makes its limits hold for concurrent requests. */
async function lockRecentCodes(
  address: string,
  transaction: Transaction,
): Promise<VerificationCode[]> {
  const addressHash = hashToken(address);
  await acquireAdvisoryLock(`verification-codes:${addressHash}`, transaction);
  return VerificationCode.findAll({
    where: {
      addressHash,
      createdAt: { [Op.gt]: new Date(Date.now() - RETENTION_MS) },
    },
    order: [['issueOrder', 'DESC']],
    transaction,
  });
}

async function deliverCode(
  record: VerificationCode,
  send: () => Promise<void>,
): Promise<void> {
  try {
    await send();
  } catch (error) {
    await record.destroy();
    throwProviderError(error);
  }
  await record.update({ status: 'sent' });
}

function assertGuessesRemain(recentCodes: VerificationCode[]): void {
  const wrongGuessCount = recentCodes.reduce(
    (sum, recent) => sum + recent.wrongGuessCount,
    0,
  );
  if (wrongGuessCount >= MAX_WRONG_GUESSES_PER_DAY) {
    throw new ApiError(
      429,
      'address_locked',
      `The address has had ${wrongGuessCount} wrong guesses in 24 hours`,
    );
  }
}

function assertAttemptsRemain(record: VerificationCode): void {
  if (record.wrongGuessCount >= MAX_GUESSES_PER_CODE) {
    throw new ApiError(
      429,
      'too_many_attempts',
      `The code has had ${MAX_GUESSES_PER_CODE} wrong guesses; request a new one`,
    );
  }
}
