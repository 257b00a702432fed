import { z } from 'zod';
import type { Viewer } from '../../http/authentication.js';

export const clientTimeSchema = z.iso.datetime({ offset: true }).optional();

export const sentAtSchema = clientTimeSchema.meta({
  description:
    "The phone's time at this attempt to send. The server corrects the body's other time by the difference to its own clock.",
});

/**
 * Converts an ISO `time` from a phone's clock, which read `sentAt` when the request left, to the server's clock. The
 * result lies between the account's creation and now. Without a `time`, it is now.
 */
export function convertClientTime(
  time: string | undefined,
  sentAt: string | undefined,
  viewer: Viewer,
): Date {
  const now = Date.now();
  const clockOffset = sentAt === undefined ? 0 : now - Date.parse(sentAt);
  const serverTime = time === undefined ? now : Date.parse(time) + clockOffset;
  return new Date(
    Math.min(Math.max(serverTime, viewer.createdAt.getTime()), now),
  );
}
