import type { Viewer } from '../../http/authentication.js';

/** Two users with a block between them, in either direction, are unnamed to each other. */
export function isAnonymousTo(userId: string, viewer: Viewer | null): boolean {
  return (
    viewer !== null &&
    (viewer.blockedUserIds.includes(userId) ||
      viewer.blockerUserIds.includes(userId))
  );
}
