import {
  appleGrantSchema,
  REVOKE_APPLE_GRANT_JOB,
} from '../modules/auth/identities.js';
import { deleteExpiredTokens } from '../modules/auth/one-time-tokens.js';
import { requireProvider } from '../modules/auth/providers.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.js';
import { deleteExpiredVerificationCodes } from '../modules/auth/verification-codes.js';
import type { Job } from './job.js';

export const accountJobs: Job[] = [
  {
    // A job, so that an outage at Apple delays the revocation and not the account's deletion.
    name: REVOKE_APPLE_GRANT_JOB,
    run: (payload, { signIn }) =>
      requireProvider(signIn, 'apple').revokeGrant(
        appleGrantSchema.parse(payload),
      ),
  },
  {
    name: 'delete_expired_sign_ins',
    schedule: '17 * * * *',
    run: () =>
      Promise.all([deleteExpiredTokens(), deleteExpiredVerificationCodes()]),
  },
  {
    name: 'delete_expired_sessions',
    schedule: '40 3 * * *',
    isBatch: true,
    run: deleteExpiredSessions,
  },
];
