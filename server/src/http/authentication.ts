import type { Request } from 'express';
import { ApiError } from './api-error.js';

/** The user who makes a request. */
export interface Viewer {
  id: string;
  username: string;
  createdAt: Date;
  sessionId: string;
  /** Users whose profiles and content are hidden from this one. */
  blockedUserIds: string[];
  /** Users who block this one. */
  blockerUserIds: string[];
}

/** Resolves a session token to its user, or to null if the session is not valid. */
export type FindViewer = (token: string) => Promise<Viewer | null>;

/** The user whose bearer token the request carries, or null for a guest. A token that is not valid is a 401. */
export async function authenticateRequest(
  request: Request,
  findViewer: FindViewer,
): Promise<Viewer | null> {
  const { authorization } = request.headers;
  if (authorization === undefined) {
    return null;
  }
  const viewer = await findViewer(authorization.replace(/^Bearer /i, ''));
  if (!viewer) {
    throw new ApiError(
      401,
      'unauthorized',
      'The bearer token in the Authorization header is not a valid session',
    );
  }
  return viewer;
}
