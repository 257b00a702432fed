import { createHash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Request } from 'express';
import { Op } from 'sequelize';
import { z } from 'zod';
import { ApiError } from '../../../http/api-error.js';
import {
  ConsoleSubmission,
  type FormOutcome,
} from '../../../models/console-submission.js';
import { HOUR_MS } from '../../../time.js';
import { listUploadedFiles } from '../uploads.js';

const RETENTION_MS = HOUR_MS;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 600;

const bodySchema = z.object({ submissionId: z.string() });

/** Covers the values too, so that two buttons of one form, or a corrected form, are different submissions. */
function getSubmissionKey(request: Request): string {
  const hash = createHash('sha256').update(
    JSON.stringify([request.path, request.body]),
  );
  for (const { buffer } of listUploadedFiles(request)) {
    hash.update(buffer);
  }
  return hash.digest('base64url');
}

async function runFirstSubmission(
  submission: ConsoleSubmission,
  submit: () => Promise<FormOutcome>,
): Promise<FormOutcome> {
  const outcome = await submit().catch(async (error: unknown) => {
    await submission.destroy();
    throw error;
  });
  await submission.update({ outcome });
  return outcome;
}

/**
 * Runs `submit` once for a rendered form and its values. A repeat waits for the first request and returns its outcome,
 * since the browser shows only the last response. A failed submission is not stored, so it can be retried.
 */
export async function submitOnce(
  request: Request,
  submit: () => Promise<FormOutcome>,
): Promise<FormOutcome> {
  if (!bodySchema.safeParse(request.body).success) {
    return submit();
  }
  await ConsoleSubmission.destroy({
    where: { createdAt: { [Op.lt]: new Date(Date.now() - RETENTION_MS) } },
  });
  const key = getSubmissionKey(request);
  // Polling holds no connection, whereas requests that waited on a lock could exhaust the pool.
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const [submission, isFirst] = await ConsoleSubmission.findCreateFind({
      where: { key },
    });
    if (isFirst) return runFirstSubmission(submission, submit);
    // The row is absent if the first request failed between the insert and the second read.
    if (submission?.outcome) return submission.outcome;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new ApiError(
    409,
    'submission_in_progress',
    `Submission "${key}" has no outcome after ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`,
  );
}
