import type { Viewer } from '../../http/authentication.js';

/** Limits an ISO time from a phone's clock to between the account's creation and now. Without one, it is now. */
export function clampClientTime(
  time: string | undefined,
  viewer: Viewer,
): Date {
  const claimedTime = time === undefined ? Infinity : Date.parse(time);
  return new Date(
    Math.min(Math.max(claimedTime, viewer.createdAt.getTime()), Date.now()),
  );
}
